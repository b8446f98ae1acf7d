import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { FADE_AFTER, MINUTE } from '../../rules/limits';
import { aPost, aWall, killApp, pass, returnToApp, startApp, VENUE } from '../testing/app';
import { CAFE_FIX, location, phone } from '../testing/phone';
import { answer, connectionLost, refusal, requestsTo } from '../testing/server';
import { currentSocket } from '../testing/socket';

const OFFLINE = {
  'GET /config': connectionLost,
  'GET /me': connectionLost,
  'POST /here': connectionLost,
  'GET /inbox': connectionLost,
  'GET /venues/v1/wall': connectionLost,
};

test("a mocked fix is declared, and the server's refusal closes the wall", async () => {
  await startApp();
  answer({ 'POST /here': ({ body }) => (body.mocked ? refusal('location_mocked') : {}) });
  await returnToApp(() => (phone.fix = { ...CAFE_FIX, mocked: true }));
  expect(screen.getByText(/fake location/)).toBeVisible();
  expect(screen.queryByText(VENUE.name)).toBeNull();
});

test('it checks every two minutes in the foreground, never in the background, and at once on return', async () => {
  await startApp();
  await pass(4.5 * MINUTE);
  expect(requestsTo('POST /here')).toHaveLength(3);
  location.getCurrentPositionAsync.mockClear();
  await returnToApp(() => pass(5 * MINUTE));
  expect(location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  expect(requestsTo('POST /here')).toHaveLength(4);
});

test('offline, the cached wall is read-only after a restart, and goes 20 minutes after the last check', async () => {
  await startApp();
  await pass(MINUTE);
  killApp();
  await startApp({ routes: OFFLINE });
  expect(screen.getByText(VENUE.name)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  await pass(FADE_AFTER);
  expect(screen.getByText("You're offline")).toBeVisible();
  expect(await AsyncStorage.getItem('hena.wall')).toBeNull();
});

test('a cached wall that is too old is never shown', async () => {
  await startApp();
  await pass(MINUTE);
  killApp();
  await pass(FADE_AFTER);
  await startApp({ routes: OFFLINE });
  expect(screen.getByText("You're offline")).toBeVisible();
});

test('after the server closes the socket, the app connects, joins and fetches the wall again', async () => {
  await startApp();
  const socket = currentSocket();
  const fetched = requestsTo('GET /venues/v1/wall').length;
  socket.sent.length = 0;
  socket.drop('io server disconnect');
  await pass(1000);
  expect(socket.sent).toEqual([['wall:join', { venue_id: VENUE.id }]]);
  expect(requestsTo('GET /venues/v1/wall')).toHaveLength(fetched + 1);
});

test('an empty wall shows the first answer, though a later fetch has overtaken it', async () => {
  const replies = [];
  await startApp({ routes: { 'GET /venues/v1/wall': () => new Promise((resolve) => replies.push(resolve)) } });
  expect(replies).toHaveLength(2);
  replies[0](aWall([aPost({ text: 'Before joining' })]));
  await pass(50);
  expect(screen.getByText('Before joining')).toBeOnTheScreen();
  replies[1](aWall([aPost({ text: 'After joining' })]));
  await pass(50);
  expect(screen.getByText('After joining')).toBeOnTheScreen();
});
