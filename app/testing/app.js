import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HOUR, SECOND } from '../../rules/limits';
import App from '../App';
import { navigationRef } from '../navigation/navigationRef';
import { setBearer } from '../services/api';
import { serverAnswered } from '../services/network';
import { clearAccountStores } from '../stores/accountStore';
import { dismissNotice } from '../stores/notice';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { phone, setAppState } from './phone';
import { answer } from './server';

export const USER = {
  id: 'a1',
  email: 'salma@example.com',
  first_name: 'Salma',
  birth_year: 1998,
  age_range: '25–34',
  status: 'active',
};
export const VENUE = { id: 'v1', name: 'Nile Corner Café' };

export const aPost = (fields) => ({
  id: 'p1',
  venue_id: VENUE.id,
  text: 'Hello, room',
  author: { id: 'b2', first_name: 'Omar' },
  created_at: new Date().toISOString(),
  reactions: {},
  comment_count: 0,
  ...fields,
});

export const aWall = (posts = []) => ({
  venue: VENUE,
  prompt: {
    id: 'q1',
    text: 'Tea?',
    texts: { en: 'Tea?', ar: 'شاي؟' },
    ends_at: new Date(Date.now() + HOUR).toISOString(),
  },
  faces: [],
  here_count: 0,
  people_count: 0,
  posts,
  next: null,
});

/** Lets promises and due timers run, after moving the fake clock on by this much. */
export const pass = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await pass();
}

export async function go(route) {
  await act(async () => navigationRef.navigate(...route));
  await pass(SECOND);
}

export async function returnToApp(whileAway = () => {}) {
  act(() => setAppState('background'));
  await whileAway();
  act(() => setAppState('active'));
  await pass(50);
}

let running = null;

/** Ends the app's process: what was in memory goes, and what is on the device stays. */
export function killApp() {
  running?.unmount();
  running = null;
  setBearer(null);
  useSession.setState(useSession.getInitialState());
  clearAccountStores();
  dismissNotice();
  serverAnswered();
}

/** Renders the whole app, by default signed in at a venue. `routes` replace the usual answers. */
export async function startApp({ signedIn = true, routes } = {}) {
  if (signedIn) phone.keychain.set('hena.sign-in', JSON.stringify({ token: 'secret', userId: USER.id }));
  answer({
    'GET /me': { user: USER },
    'POST /here': { status: 'venue', venue: VENUE },
    'GET /venues/v1/wall': aWall(),
    'GET /inbox': { super_likes: [], openers: [], chats: [], ended_chats: [], matches: [] },
    ...routes,
  });
  running = render(<App />);
  for (let round = 0; round < 3; round++) await pass(50);
}

jest.useFakeTimers();
notifee.getInitialNotification.mockResolvedValue(null);

afterEach(async () => {
  killApp();
  await usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
  jest.clearAllMocks();
});
