import { act, fireEvent, screen } from '@testing-library/react-native';
import { CHAT_LIFE, SECOND } from '../../rules/limits';
import { chatRoute, INBOX, lineRoute } from '../navigation/conversationRoutes';
import { navigationRef } from '../navigation/navigationRef';
import { go, pass, returnToApp, startApp, tap } from '../testing/app';
import { serveChat } from '../testing/conversations';
import { phone, pressBack } from '../testing/phone';
import { answer, connectionLost } from '../testing/server';
import { currentSocket } from '../testing/socket';

const shownScreen = () => navigationRef.getCurrentRoute().name;

async function back() {
  let handled;
  await act(async () => (handled = pressBack()));
  return handled;
}

async function openChat() {
  const server = serveChat();
  await startApp({ routes: server.routes });
  await go(INBOX);
  await go(chatRoute('chat'));
  return server;
}

test('the app switcher gets no picture of a screen with a line or a message on it', async () => {
  await startApp({ routes: serveChat().routes });
  for (const route of [INBOX, chatRoute('chat'), lineRoute('line')]) {
    expect(phone.concealed).toBeFalsy();
    await go(route);
    expect(phone.concealed).toBe(true);
    await go(['Tabs', { screen: 'Here' }]);
  }
});

test('a chat that ran out while the phone slept is gone on waking, with no word from the server', async () => {
  await openChat();
  answer({ 'GET /config': connectionLost, 'GET /me': connectionLost, 'GET /inbox': connectionLost });
  answer({ 'GET /chats/chat/messages': connectionLost, 'POST /here': connectionLost });
  // Asleep, neither timers nor the monotonic clock run.
  await returnToApp(() => jest.setSystemTime(Date.now() + CHAT_LIFE));
  expect(screen.queryByText(/sketching/, { includeHiddenElements: true })).toBeNull();
});

test('coming back fetches what a suspended socket missed, and connects without waiting', async () => {
  const server = await openChat();
  await returnToApp(() => {
    currentSocket().drop();
    server.write('By the window');
  });
  await pass(SECOND);
  expect(currentSocket().connected).toBe(true);
  expect(screen.getByText('By the window')).toBeOnTheScreen();
});

test('the back button goes from a chat to the inbox to Here and out, and keeps what was typed', async () => {
  await openChat();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  await back();
  expect(shownScreen()).toBe('Inbox');
  await back();
  expect(shownScreen()).toBe('Here');
  expect(await back()).toBe(false);
  await go(chatRoute('chat'));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('the back button closes a sheet before it leaves the screen', async () => {
  await startApp();
  await tap('Settings', 'tab');
  await tap('Sign out');
  await back();
  expect(screen.queryByText('Sign out?')).toBeNull();
  expect(shownScreen()).toBe('Settings');
});
