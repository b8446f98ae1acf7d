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

// An indoor error can last minutes, so the median has to look back further than that.
const REMEMBER_FOR = 10 * MINUTE;
// Phones overstate their best fixes, and browsers may claim an accuracy of 0.
const BEST_BELIEVED_ACCURACY_M = 5;
const UNKNOWN_ACCURACY_M = 1000;

// A fix strays when it is further from the estimate than 99 in 100 fixes of its kind fall from a phone at rest.
const GOOD_ACCURACY_M = 20;
const GOOD_STRAYS_M = 40;
const ROUGH_STRAYS_M = 170;

export const EMPTY_TRACK = Object.freeze({
  fixes: [],
  centre: null,
  strayed: false,
  latest: null,
  answered: null,
  owed: true,
});

const isUsable = (fix) => fix.accuracy <= WORST_ACCURACY_M;
// The phone's clock can be set back, which must not keep anything young.
const isWithin = (span, { at }, now) => at <= now && now - at < span;
const weightOf = (fix) => 1 / Math.max(fix.accuracy, BEST_BELIEVED_ACCURACY_M);

function weightedMedian(fixes, key) {
  let rest = fixes.reduce((sum, fix) => sum + weightOf(fix), 0) / 2;
  return [...fixes].sort((a, b) => a[key] - b[key]).find((fix) => (rest -= weightOf(fix)) <= 0)[key];
}

const centreOf = (fixes) => ({
  lat: weightedMedian(fixes, 'lat'),
  lng: weightedMedian(fixes, 'lng'),
  accuracy: weightedMedian(fixes, 'accuracy'),
  mocked: false,
});

/** A clear move is two strays in a row, or one good fix at twice the straying distance. */
function judgeMove(track, fix) {
  const metres = metresBetween(fix, track.centre);
  const good = fix.accuracy <= GOOD_ACCURACY_M;
  // With no wall to lose, a rough fix is followed as readily as a good one, so that a wall opens soon after walking in.
  const strays = metres > (good || track.answered?.status === 'none' ? GOOD_STRAYS_M : ROUGH_STRAYS_M);
  const moved = strays && (track.strayed || (good && metres > 2 * GOOD_STRAYS_M));
  return { moved, strayed: strays && !moved };
}

/** The user asked, or the app was away: they may be anywhere, so the next fix is checked alone and at once. */
export const forceCheck = () => EMPTY_TRACK;

export function addFix(track, { lat, lng, accuracy, mocked }, now) {
  // Android may give no accuracy, and iOS gives a negative one for an invalid fix.
  const known = Number.isFinite(accuracy) && accuracy >= 0;
  const latest = { lat, lng, accuracy: known ? accuracy : UNKNOWN_ACCURACY_M, mocked: Boolean(mocked), at: now };
  if (latest.mocked || !isUsable(latest)) return { ...track, latest };

  const earlier = track.fixes.filter((fix) => isWithin(REMEMBER_FOR, fix, now));
  const { moved, strayed } = earlier.length > 0 ? judgeMove(track, latest) : { moved: true, strayed: false };
  const fixes = moved ? [latest] : [...earlier, latest];
  return { ...track, fixes, centre: centreOf(fixes), strayed, latest };
}

/**
 * What to send to POST /here now, or null. A mocked fix goes as it is, at once, for the server to refuse. Old fixes
 * never keep a wall open: with no usable one since a check ago, the latest poor one goes and is answered `locating`.
 */
export function dueCheck({ fixes, centre, latest, answered, owed }, now) {
  if (!latest || !isWithin(PRESENCE_CHECK_EVERY, latest, now)) return null;
  const { at, ...asRead } = latest;
  if (latest.mocked) return asRead;

  const located = fixes.length > 0 && isWithin(PRESENCE_CHECK_EVERY, fixes[fixes.length - 1], now);
  if (owed || !isWithin(PRESENCE_CHECK_EVERY, answered, now)) return located ? centre : asRead;
  if (!located) return null;
  const isNews = answered.status === 'locating' || metresBetween(centre, answered.estimate) > GOOD_ACCURACY_M;
  return isNews ? centre : null;
}

/** `answer` is the server's `{ status }` for the `estimate` that was sent. */
export function checkAnswered(track, estimate, answer, now) {
  // A check was forced while this one was in flight, and is still owed.
  if (!track.latest) return track;
  return { ...track, answered: { estimate, status: answer.status, at: now }, owed: false };
}

export const checkFailed = (track) => ({ ...track, owed: true });
