import notifee from '@notifee/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { CHAT_LIFE, SECOND } from '../../../rules/limits';
import { INBOX, lineRoute } from '../../navigation/conversationRoutes';
import { navigationRef } from '../../navigation/navigationRef';
import { go, pass, startApp, tap } from '../../testing/app';
import { lineFromOmar, OMAR, serveChat } from '../../testing/conversations';
import { requestsTo } from '../../testing/server';
import { currentSocket } from '../../testing/socket';
import { EMPTY_INBOX } from '../../utils/inboxChanges';

async function open(route, routes) {
  await startApp({ routes });
  await go(route);
}

// First, because the app asks what started it only once.
test('a notification starts the app in its chat, which takes a message and is erased on time', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data: { kind: 'message', id: 'chat' } } });
  const server = serveChat();
  await startApp({ routes: server.routes });
  await pass(SECOND);
  expect(screen.getByLabelText('Omar: Which building are you sketching?')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Message'), '  The green one ');
  await tap('Send');
  await pass(SECOND);
  expect(server.messages.at(-1).text).toBe('The green one');
  expect(screen.getByLabelText('You: The green one')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  await act(async () => jest.advanceTimersByTime(CHAT_LIFE));
  expect(screen.getByText('This chat has ended')).toBeOnTheScreen();
  expect(screen.queryByText(/sketching|green one|Omar/, { includeHiddenElements: true })).toBeNull();
});

test('answering a line puts the chat in its place', async () => {
  await open(lineRoute('line'), {
    'GET /inbox': { ...EMPTY_INBOX, openers: [lineFromOmar()] },
    'POST /openers/line/answer': () => ({ chat: serveChat().summary() }),
  });
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'It is');
  await tap('Send');
  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Chat', params: { chatId: 'chat' } },
  ]);
});

test('a banner names nobody, and leaves once the inbox is opened', async () => {
  await startApp();
  await act(async () => currentSocket().receive('opener:new', { opener: lineFromOmar() }));
  expect(screen.getByText('Someone sent you a line')).toBeOnTheScreen();
  expect(screen.queryByText(/Omar|Mahfouz/)).toBeNull();
  await tap('Inbox, 1 waiting', 'tab');
  expect(screen.queryByText('Someone sent you a line')).toBeNull();
});

test('a screen reader reaches Delete for me without a swipe', async () => {
  await open(INBOX, { ...serveChat().routes, 'DELETE /chats/chat': {} });
  const action = { nativeEvent: { actionName: 'Delete for me' } };
  fireEvent(screen.getByRole('button', { name: /Omar/ }), 'accessibilityAction', action);
  await pass();
  expect(requestsTo('DELETE /chats/chat')).toHaveLength(1);
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

test.each([
  ['people', ['People']],
  ['match-deck', ['Tabs', { screen: 'Match' }]],
])('%s draws its card, and Like reaches the server', async (deck, route) => {
  await open(route, {
    [`GET /venues/v1/${deck}`]: { people: [{ ...OMAR, line: 'Architect', here_now: true, posts: [] }] },
    'POST /likes': { match: null, super_like_at: null },
  });
  expect(screen.getByText('Architect')).toBeOnTheScreen();
  await tap('Like');
  await pass(SECOND);
  expect(requestsTo('POST /likes')).toMatchObject([{ body: { to_id: OMAR.id, kind: 'like' } }]);
});

test('a double tap on Block spares the next person in the deck', async () => {
  let people = [OMAR, { ...OMAR, id: 'b2b2', first_name: 'Nour' }].map((person) => ({ ...person, posts: [] }));
  await open(['People'], {
    'GET /venues/v1/people': () => ({ people }),
    'POST /blocks': () => {
      people = people.slice(1);
      return {};
    },
  });
  await tap('Block');
  await tap('Block');
  expect(requestsTo('POST /blocks')).toHaveLength(1);
  await pass(SECOND);
  await tap('Block');
  expect(requestsTo('POST /blocks').map(({ body }) => body.user_id)).toEqual([OMAR.id, 'b2b2']);
});
