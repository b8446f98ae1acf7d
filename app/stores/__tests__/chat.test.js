import AsyncStorage from '@react-native-async-storage/async-storage';
import { CHAT_LIFE, HOUR, MINUTE } from '../../../rules/limits';
import { pass, serveChat, serveInbox, startConversations } from '../../testing/conversations';
import { answer, connectionLost, refusal, requestsTo } from '../../testing/server';
import { currentSocket } from '../../testing/socket';
import { discardUnsent, retryUnsent, sendMessage, syncThread, useThreads } from '../chat';
import { setDraft, useDrafts } from '../drafts';
import { refreshInbox, useInbox } from '../inbox';

jest.useFakeTimers();

const SEND = 'POST /chats/chat/messages';
const thread = () => useThreads.getState().chat;
const texts = () => thread().messages.map(({ text }) => text);
const unsent = () => thread().outbox.map(({ text, status }) => `${text}: ${status}`);
const everythingHeld = () => JSON.stringify([useThreads.getState(), useInbox.getState(), useDrafts.getState()]);

let server;
let signOut;

beforeEach(async () => {
  server = serveChat({ pageSize: 3 });
  signOut = await startConversations();
  await syncThread('chat');
});
afterEach(() => signOut());

test('a message shows at once as sending, and then as the server stored it', async () => {
  const sent = sendMessage('chat', 'Hello');
  expect(unsent()).toEqual(['Hello: sending']);
  await sent;
  expect(unsent()).toEqual([]);
  expect(thread().messages).toEqual(server.messages);
  expect(useInbox.getState().chats[0].last_message.text).toBe('Hello');
});

test('a lost reply is retried under the same client id, so the message is stored once', async () => {
  let losses = 2;
  answer({
    [SEND]: (request) => {
      const reply = server.routes[SEND](request);
      return losses-- > 0 ? connectionLost() : reply;
    },
  });
  sendMessage('chat', 'Hello');
  await pass(MINUTE);
  expect(requestsTo(SEND)).toHaveLength(3);
  expect(texts().slice(1)).toEqual(['Hello']);
  expect(unsent()).toEqual([]);
});

test('a failure holds back what was typed after it, and a retry keeps the order', async () => {
  answer({ [SEND]: connectionLost });
  ['one', 'two', 'three'].forEach((text) => sendMessage('chat', text));
  await pass(MINUTE);
  expect(unsent()).toEqual(['one: failed', 'two: failed', 'three: failed']);

  discardUnsent('chat', thread().outbox[1].client_id);
  answer(server.routes);
  await retryUnsent('chat');
  expect(texts().slice(1)).toEqual(['one', 'three']);
});

test('a refused message keeps its words and says why, without being repeated', async () => {
  answer({ [SEND]: refusal('too_often') });
  await sendMessage('chat', 'Hello');
  expect(thread().outbox).toMatchObject([{ text: 'Hello', status: 'failed', reason: refusal('too_often').message }]);
  expect(requestsTo(SEND)).toHaveLength(1);
});

test('an event that skips ahead fetches what was missed, over several pages', async () => {
  const events = [...'abcdefgh'].map((text) => server.write(text));
  currentSocket().receive('chat:message', events.at(-1));
  await pass();
  expect(texts().slice(1).join('')).toBe('abcdefgh');
});

test('an inbox reply that was overtaken by the end of the chat does not bring it back', async () => {
  const stale = server.routes['GET /inbox']();
  answer({ 'GET /inbox': () => new Promise((resolve) => setTimeout(resolve, 1000, stale)) });
  refreshInbox();
  await pass();
  answer({ 'GET /inbox': connectionLost });
  currentSocket().receive('chat:ended', { chat_id: 'chat' });
  await pass(MINUTE);
  expect(useInbox.getState()).toMatchObject({ chats: [], ended_chats: [{ id: 'chat' }] });
  expect(everythingHeld()).not.toMatch(/sketching|Omar/);
});

test('a block during a send erases the chat along with the unsent message', async () => {
  serveInbox({});
  answer({ [SEND]: refusal('chat_gone') });
  await sendMessage('chat', 'Too late');
  expect(everythingHeld()).not.toMatch(/sketching|Too late/);
});

test('offline, with the phone’s clock set back, everything goes at the deadline and not before', async () => {
  currentSocket().drop('io server disconnect');
  answer({ 'GET /inbox': connectionLost, 'GET /config': connectionLost, [SEND]: connectionLost });
  answer({ 'GET /chats/chat/messages': connectionLost });
  sendMessage('chat', 'never sent');
  setDraft('chat', 'half a thought');
  jest.setSystemTime(Date.now() - 5 * HOUR);

  await pass(CHAT_LIFE - 1);
  expect(everythingHeld()).toMatch(/sketching.*never sent.*half a thought/);
  await pass(1);
  expect(everythingHeld()).not.toMatch(/sketching|never sent|half a thought|Omar/);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  jest.setSystemTime(Date.now() + 5 * HOUR);
});

test('signing out leaves no text behind', () => {
  setDraft('chat', 'half a thought');
  signOut();
  expect(everythingHeld()).not.toMatch(/sketching|half a thought/);
});
