/*
 * Everything that the phone decides about presence, as pure functions over a track that lives in memory only.
 * The caller owns the clock, the location service and the network, and runs one step at a time:
 *
 *   let track = EMPTY_TRACK;
 *
 *   async function step() {                          // every READ_FIX_EVERY while in the foreground
 *     const fix = await readFix();                   // { lat, lng, accuracy, mocked }; skip addFix if none came
 *     track = addFix(track, fix, now());
 *     const estimate = dueCheck(track, now());       // the body of POST /here, or null: send nothing
 *     if (!estimate) return;
 *     try {
 *       track = checkAnswered(track, estimate, await postHere(estimate), now());
 *     } catch {
 *       track = checkFailed(track);                  // offline or refused: the next step tries again
 *     }
 *   }
 *
 *   track = forceCheck(track); step();               // on opening, on returning to the foreground, on "Check again"
 */
import { metresBetween } from './geo.js';
import { MINUTE, PRESENCE_CHECK_EVERY, SECOND, WORST_ACCURACY_M } from './limits.js';

export const READ_FIX_EVERY = 15 * SECOND;

const WINDOW = 2 * MINUTE;
const GOOD_ACCURACY_M = 20;
const CLEAR_MOVE_M = 50;

export const EMPTY_TRACK = Object.freeze({ fixes: [], latest: null, answered: null, owed: true });

const isUsable = (fix) => fix.accuracy <= WORST_ACCURACY_M;
const recent = (fixes, now) => fixes.filter(({ at }) => at <= now && now - at < WINDOW);

function weightedMedian(fixes, key) {
  const weightOf = (fix) => 1 / Math.max(fix.accuracy, 5);
  let rest = fixes.reduce((sum, fix) => sum + weightOf(fix), 0) / 2;
  return [...fixes].sort((a, b) => a[key] - b[key]).find((fix) => (rest -= weightOf(fix)) <= 0)[key];
}

const centreOf = (fixes) => ({
  lat: weightedMedian(fixes, 'lat'),
  lng: weightedMedian(fixes, 'lng'),
  accuracy: weightedMedian(fixes, 'accuracy'),
  mocked: fixes.some((fix) => fix.mocked),
});

/** The user asked, or the app was away: forget the old fixes and check with the next one. */
export const forceCheck = () => EMPTY_TRACK;

export function addFix(track, { lat, lng, accuracy, mocked }, now) {
  const fix = { lat, lng, accuracy: accuracy ?? 10 * WORST_ACCURACY_M, mocked: Boolean(mocked), at: now };
  const fixes = recent(track.fixes, now);
  if (!isUsable(fix)) return { ...track, fixes, latest: fix };
  const moved = fixes.length > 0 && accuracy <= GOOD_ACCURACY_M && metresBetween(fix, centreOf(fixes)) > CLEAR_MOVE_M;
  return { ...track, fixes: moved ? [fix] : [...fixes, fix], latest: fix, owed: track.owed || moved || fix.mocked };
}

/** What to send to POST /here now, or null. With no usable fix it is the latest one, which the server answers `locating`. */
export function dueCheck(track, now) {
  if (!track.latest) return null;
  const fixes = recent(track.fixes, now);
  const estimate = centreOf(fixes.length > 0 ? fixes : [track.latest]);
  if (fixes.length === 0 && isUsable(estimate)) return null;
  const { answered } = track;
  const firstUsable = isUsable(estimate) && answered?.status === 'locating';
  return track.owed || firstUsable || now - answered.at >= PRESENCE_CHECK_EVERY ? estimate : null;
}

/** `answer` is the server's `{ status, venue }` for the `estimate` that was sent. */
export const checkAnswered = (track, estimate, answer, now) => ({
  ...track,
  answered: { estimate, status: answer.status, at: now },
  owed: false,
});

export const checkFailed = (track) => ({ ...track, owed: true });
