import notifee, { EventType } from '@notifee/react-native';
import { CHAT_LIFE, HOUR, MINUTE, OPENER_LIFE } from '../../../rules/limits';
import { Push } from '../../services/push';
import { lineFromOmar, pass, serveChat, serveInbox, startConversations } from '../../testing/conversations';
import { setAppState } from '../../testing/phone';
import { currentSocket } from '../../testing/socket';

jest.useFakeTimers();

const heard = jest.fn();
const shown = () => notifee.displayNotification.mock.calls.map(([notification]) => notification);
async function receive(name, payload) {
  currentSocket().receive(name, payload);
  await pass();
}

let signOut;
let startedBy;

beforeAll(async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data: { kind: 'reminder', id: 'old' } } });
  Push.onReceive(heard);
  await pass();
  startedBy = heard.mock.calls[0];
});
beforeEach(async () => {
  serveInbox({});
  signOut = await startConversations();
  [heard, notifee.displayNotification, notifee.createTriggerNotification].forEach((mock) => mock.mockClear());
  [notifee.cancelNotification, notifee.cancelAllNotifications].forEach((mock) => mock.mockClear());
});
afterEach(() => signOut());

test('the permission is asked for once', async () => {
  await Promise.all([Push.register(), Push.register()]);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test('in the foreground a line goes to the app and not to the system, once', async () => {
  await receive('opener:new', { opener: lineFromOmar() });
  await receive('opener:new', { opener: lineFromOmar() });
  expect(heard.mock.calls).toMatchObject([[{ kind: 'line', id: 'line', tapped: false }]]);
  expect(shown()).toEqual([]);
});

test('in the background a line, an answer and a message ring with no name and no text', async () => {
  setAppState('background');
  await receive('opener:new', { opener: lineFromOmar() });
  const server = serveChat();
  await receive('chat:opened', { chat: server.summary() });
  await receive('chat:message', { chat_id: 'chat', message: server.messages[0] });
  await receive('chat:message', server.write('By the window'));
  await receive('chat:message', server.write('From my other phone', 'elsewhere'));

  expect(shown().map(({ body }) => body)).toEqual([
    'Someone sent you a line',
    'Your line was answered',
    'You have a new message',
  ]);
  expect(JSON.stringify(shown())).not.toMatch(/Omar|Mahfouz|sketching|window/);
  expect(shown().map(({ android }) => android.timeoutAfter)).toEqual([OPENER_LIFE, CHAT_LIFE, CHAT_LIFE]);
});

test('a chat’s notification goes with the chat, and a late event does not ring', async () => {
  const server = serveChat();
  const chat = server.summary();
  await receive('chat:opened', { chat });
  setAppState('background');
  const late = server.write('Still there?');
  await pass(CHAT_LIFE);
  expect(notifee.cancelNotification).toHaveBeenCalledWith('chat');
  await receive('chat:message', late);
  await receive('chat:opened', { chat });
  expect(shown()).toEqual([]);
});

test('a waiting line is recalled once, five minutes before it lapses', async () => {
  await receive('opener:new', { opener: lineFromOmar() });
  heard.mockClear();
  await pass(25 * MINUTE - 1);
  expect(heard).not.toHaveBeenCalled();
  await pass(10 * MINUTE);
  expect(heard.mock.calls).toMatchObject([[{ kind: 'reminder', id: 'line' }]]);
});

test('an answered line is not recalled', async () => {
  await receive('opener:new', { opener: lineFromOmar() });
  await receive('chat:opened', { chat: serveChat().summary() });
  heard.mockClear();
  await pass(OPENER_LIFE);
  expect(heard).not.toHaveBeenCalled();
});

test('on leaving the app the system keeps the reminder, by the phone’s own clock, until the user returns', async () => {
  await receive('opener:new', { opener: lineFromOmar() });
  jest.setSystemTime(Date.now() - 3 * HOUR);
  setAppState('background');
  await pass();
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: 'line', body: 'A line is about to lapse' }, { timestamp: Date.now() + 25 * MINUTE }],
  ]);
  jest.setSystemTime(Date.now() + 3 * HOUR);
  setAppState('active');
  await pass();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});

test('a tap names its conversation, also when it started the app', async () => {
  expect(startedBy).toEqual([{ kind: 'reminder', id: 'old', tapped: true }]);
  const [[onEvent]] = notifee.onBackgroundEvent.mock.calls;
  const detail = { notification: { data: { kind: 'message', id: 'chat' } } };
  await onEvent({ type: EventType.DELIVERED, detail });
  await onEvent({ type: EventType.PRESS, detail });
  expect(heard.mock.calls).toEqual([[{ kind: 'message', id: 'chat', tapped: true }]]);
});
