import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { killApp, pass, startApp, tap, USER, VENUE } from '../testing/app';
import { phone, tapLink } from '../testing/phone';
import { answer, connectionLost, refusal, requestsTo } from '../testing/server';
import { currentSocket } from '../testing/socket';

const routes = { 'POST /auth/verify': { token: 'fresh-secret', user: USER } };

test.each(['hena://sign-in?token=abc', 'https://hena.test/sign-in?token=abc'])(
  '%s signs in from a cold start',
  async (link) => {
    phone.openingLink = link;
    await startApp({ signedIn: false, routes });
    expect(requestsTo('POST /auth/verify')).toMatchObject([{ body: { token: 'abc' } }]);
    expect(screen.getByText(VENUE.name)).toBeVisible();
  },
);

test('the token goes to the keychain alone, travels as a bearer header, and survives a restart', async () => {
  await startApp({ signedIn: false, routes });
  act(() => tapLink('hena://sign-in?token=abc'));
  await pass(100);
  expect([...phone.keychain.values()].join()).toContain('fresh-secret');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('fresh-secret');

  killApp();
  await startApp({ signedIn: false });
  expect(requestsTo('POST /here').at(-1).headers.Authorization).toBe('Bearer fresh-secret');
  expect(currentSocket().options.extraHeaders.Authorization).toBe('Bearer fresh-secret');
});

test('a keystore that refuses costs only the next start its sign-in', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  Object.assign(phone, { keystoreBroken: true, openingLink: 'hena://sign-in?token=abc' });
  await startApp({ signedIn: false, routes });
  expect(screen.getByText(VENUE.name)).toBeVisible();
  expect(warn.mock.calls).toEqual([[expect.stringContaining('keystore')]]);
  warn.mockRestore();
});

test('a link that starts the app while the stored account is still being fetched is not lost', async () => {
  phone.openingLink = 'hena://sign-in?token=abc';
  let deliver;
  await startApp({ routes: { 'GET /me': () => new Promise((resolve) => (deliver = resolve)) } });
  deliver({ user: USER });
  await pass(100);
  expect(screen.getByText(/Continuing signs that account out/)).toBeVisible();
});

test("someone else's link does not replace a signed-in account without a tap", async () => {
  await startApp({ routes });
  act(() => tapLink('hena://sign-in?token=abc'));
  await pass(100);
  expect(screen.getByText(/Continuing signs that account out/)).toBeVisible();
  expect(requestsTo('POST /auth/verify')).toEqual([]);
});

test('a link that could not reach the server can be tried again', async () => {
  phone.openingLink = 'hena://sign-in?token=abc';
  await startApp({ signedIn: false, routes: { 'POST /auth/verify': connectionLost } });
  answer(routes);
  await tap('Try again');
  await pass(100);
  expect(screen.getByText(VENUE.name)).toBeVisible();
});

test('a 401 goes back to Sign-in, empties the keychain and closes the socket', async () => {
  await startApp({ routes: { 'GET /venues/v1/wall': refusal('signed_out') } });
  expect(screen.getByRole('button', { name: 'Send the link' })).toBeVisible();
  expect(phone.keychain.size).toBe(0);
  expect(currentSocket().connected).toBe(false);
});

test('suspension takes the wall away at once and still offers deletion', async () => {
  await startApp({ routes: { 'POST /deletion': {} } });
  answer({ 'GET /me': { user: { ...USER, status: 'suspended' } } });
  currentSocket().receive('account:changed');
  await pass(100);
  expect(screen.queryByText(VENUE.name)).toBeNull();
  await tap('Delete my account and data');
  await tap('Delete everything');
  expect(requestsTo('POST /deletion')).toHaveLength(1);
  expect(phone.keychain.size).toBe(0);
});
