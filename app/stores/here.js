import { addFix, checkAnswered, checkFailed, dueCheck, EMPTY_TRACK, READ_FIX_EVERY } from '../../rules/estimator';
import { FADE_AFTER, PRESENCE_CHECK_EVERY } from '../../rules/limits';
import { api, ignoreRefusal, onRefusal } from '../services/api';
import { atServerTime, onClockMoved, serverNow } from '../services/clock';
import { inForeground, onForegroundChange } from '../services/foreground';
import { askForLocation, locationObstacle, readFix } from '../services/location';
import { onBackOnline } from '../services/network';
import { onServerEvent } from '../services/realtime';
import { createAccountStore } from './accountStore';
import { useDemo } from './demo';

const DEMO_ACCURACY_M = 5;
const QUICK_RECHECKS = 3;
const NO_PERMISSION = ['ask', 'denied'];

/**
 * Where the user is. `status` is 'locating', 'venue' or 'none'; one of locationObstacle's answers; 'noFix'; or
 * 'refused' with the server's `reason`. `weak` marks locating that is held up by coarse fixes. `seenAt` is the server's
 * time of the last check inside `venue`.
 */
export const useHere = createAccountStore(() => ({
  status: 'locating',
  venue: null,
  seenAt: 0,
  weak: false,
  reason: null,
  declined: false,
}));

// Fixes live in this variable only. Each step takes a turn, and a step whose turn has passed drops what it finds.
let track = EMPTY_TRACK;
let turn = 0;
let timer;
let watching = false;
let doubting = false;
let rechecks = [];

const leave = (status, more) => useHere.setState({ status, venue: null, weak: false, ...more });

/** For trouble that says nothing about where the user is, which leaves an open wall open. */
function stumble(status, more) {
  if (!useHere.getState().venue) leave(status, more);
}

async function locate() {
  const { place } = useDemo.getState();
  if (place) return { fix: { lat: place.lat, lng: place.lng, accuracy: DEMO_ACCURACY_M } };
  const obstacle = await locationObstacle();
  // A browser whose question was dismissed says that it has never asked.
  if (obstacle) return { obstacle: obstacle === 'ask' && useHere.getState().declined ? 'denied' : obstacle };
  if (NO_PERMISSION.includes(useHere.getState().status)) leave('locating');
  return { fix: await readFix() };
}

function settle({ status, venue }) {
  if (status === 'locating') return stumble('locating', { weak: true });
  if (status === 'none') return leave('none');
  const before = useHere.getState().venue;
  const same = before?.id === venue.id && before.name === venue.name;
  useHere.setState({ status, venue: same ? before : venue, seenAt: serverNow(), weak: false });
}

async function check(myTurn) {
  const { fix, obstacle } = await locate();
  if (myTurn !== turn) return;
  if (obstacle) {
    track = EMPTY_TRACK;
    return NO_PERMISSION.includes(obstacle) ? leave(obstacle) : stumble(obstacle);
  }
  if (fix) track = addFix(track, fix, performance.now());
  const estimate = dueCheck(track, performance.now());
  if (!estimate) return !fix && useHere.getState().status !== 'none' && stumble('noFix');
  try {
    const answer = await api.post('/here', estimate);
    if (myTurn !== turn) return;
    track = checkAnswered(track, estimate, answer, performance.now());
    settle(answer);
  } catch (refusal) {
    ignoreRefusal(refusal);
    if (myTurn !== turn) return;
    track = checkFailed(track);
    (refusal.status === 403 ? leave : stumble)('refused', { reason: refusal.message });
  }
}

function pause() {
  turn += 1;
  clearTimeout(timer);
}

async function step() {
  pause();
  if (!watching || !inForeground()) return;
  const myTurn = turn;
  try {
    await check(myTurn);
  } finally {
    if (myTurn === turn) timer = setTimeout(step, READ_FIX_EVERY);
  }
}

export function checkNow() {
  track = EMPTY_TRACK;
  return step();
}

/** Asks for the permission first if that is what is missing. */
export async function checkAgain() {
  if ([...NO_PERMISSION, 'approximate'].includes(useHere.getState().status)) {
    useHere.setState({ declined: !(await askForLocation()) });
  }
  await checkNow();
}

/** The server, or the clock, says that the user has faded from the open wall. */
function fade() {
  if (!useHere.getState().venue) return;
  leave('locating');
  track = EMPTY_TRACK;
  // One account on two devices in two places would otherwise take the presence from each other without pause.
  rechecks = [...rechecks.filter((at) => serverNow() - at < READ_FIX_EVERY), serverNow()];
  if (rechecks.length > QUICK_RECHECKS) return;
  step();
}

/** Keeps `useHere` true to the phone's location, in the foreground, until the returned function is called. */
export function watchPresence() {
  let cancelFade;
  const aimFade = ({ venue, seenAt }) => {
    cancelFade?.();
    cancelFade = venue ? atServerTime(seenAt + FADE_AFTER, fade) : null;
  };
  const overdue = ({ venue, seenAt }) => venue && serverNow() - seenAt >= PRESENCE_CHECK_EVERY;
  const stops = [
    useHere.subscribe(aimFade),
    onForegroundChange((shown) => (shown ? checkNow() : pause())),
    onBackOnline(checkNow),
    onClockMoved(() => overdue(useHere.getState()) && checkNow()),
    onServerEvent('wall:left', ({ venue_id }) => venue_id === useHere.getState().venue?.id && fade()),
    onRefusal(({ code }) => code === 'not_present' && doubtPresence()),
  ];
  watching = true;
  rechecks = [];
  aimFade(useHere.getState());
  checkNow();
  return () => {
    watching = false;
    track = EMPTY_TRACK;
    pause();
    cancelFade?.();
    stops.forEach((stop) => stop());
  };
}

/** A refusal may be about another venue, such as an old link's post, so this venue is asked about before leaving it. */
async function doubtPresence() {
  const { venue } = useHere.getState();
  if (!venue || doubting) return;
  doubting = true;
  await api.get(`/venues/${venue.id}/faces`).catch(({ code }) => {
    if (code === 'not_present' && useHere.getState().venue === venue) fade();
  });
  doubting = false;
}
