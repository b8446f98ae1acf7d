import { CHAT_LIFE, OPENER_LIFE } from '../../rules/limits';
import { stopAll } from '../../rules/signal';
import { connectRealtime } from '../services/realtime';
import { clearAccountStores } from '../stores/accountStore';
import { watchConversations } from '../stores/conversations';
import { EMPTY_INBOX } from '../utils/inboxChanges';
import { answer, refusal } from './server';

const fromNow = (milliseconds) => new Date(Date.now() + milliseconds).toISOString();

export const OMAR = { id: 'a1a1', first_name: 'Omar', photo: null, age_range: '25–34', line: null, reported: false };

export const lineFromOmar = (fields) => ({
  id: 'line',
  state: 'pending',
  text: 'Is that the new Mahfouz edition?',
  mine: false,
  person: OMAR,
  sent_at: fromNow(0),
  expires_at: fromNow(OPENER_LIFE),
  reported: false,
  ...fields,
});

export const serveInbox = (lists) => answer({ 'GET /inbox': { ...EMPTY_INBOX, ...lists } });

/** The server's side of one chat with Omar, as docs/api.md describes it. `write` stores a message and returns its event. */
export function serveChat({ pageSize = 500 } = {}) {
  const messages = [];
  const fixed = { id: 'chat', origin: 'opener', person: OMAR, opened_at: fromNow(0), ends_at: fromNow(CHAT_LIFE) };
  const isOver = () => Date.now() >= Date.parse(fixed.ends_at);
  const summary = () => ({ ...fixed, unread: 0, last_seq: messages.length, last_message: messages.at(-1) });

  function write(text, client_id = null) {
    const seq = messages.length + 1;
    const repeat = client_id && messages.find((message) => message.client_id === client_id);
    const message = repeat || { id: `m${seq}`, seq, text, mine: Boolean(client_id), client_id, sent_at: fromNow(0) };
    if (!repeat) messages.push(message);
    return { chat_id: fixed.id, message };
  }

  function page({ params: { after } }) {
    const found = messages.slice(after, after + pageSize);
    return { messages: found, next: after + pageSize < messages.length ? found.at(-1).seq : null };
  }

  const routes = {
    'GET /inbox': () => ({ ...EMPTY_INBOX, chats: isOver() ? [] : [summary()] }),
    'GET /chats/chat/messages': (request) => (isOver() ? refusal('chat_gone') : page(request)),
    'POST /chats/chat/messages': ({ body }) => (isOver() ? refusal('chat_gone') : write(body.text, body.client_id)),
    'PUT /chats/chat/read': {},
  };
  write('Which building are you sketching?');
  answer(routes);
  return { messages, routes, summary, write };
}

export const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

/** Connects the conversation stores as a sign-in does, under fake timers. Resolves to the sign-out. */
export async function startConversations() {
  const stops = [connectRealtime('token'), watchConversations(), clearAccountStores];
  await pass();
  return stopAll(stops);
}
