/*
 * Everything that the phone decides about presence, as pure functions over a track that lives in memory only.
 * The caller owns the clock, the location service and the network, and runs one step at a time:
 *
 *   let track = EMPTY_TRACK;
 *
 *   async function step() {                          // repeats while the app is in the foreground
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
 *   track = EMPTY_TRACK; step();                     // on opening, on returning to the foreground, on "Check again"
 */
import { metresBetween } from './geo.js';
import { MINUTE, PRESENCE_CHECK_EVERY, SECOND, WORST_ACCURACY_M } from './limits.js';
import { believedPlace, firstBelief, nextBelief } from './motion.js';

/** The pause between the end of one step and the start of the next. */
export const READ_FIX_EVERY = 15 * SECOND;

const FORGET_AFTER = 20 * MINUTE;
const UNKNOWN_ACCURACY_M = 1000;
const NEWS_BEYOND_M = 15;

/** The user may be anywhere, so the next fix is checked alone and at once. */
export const EMPTY_TRACK = Object.freeze({ belief: null, usable: null, latest: null, answered: null, owed: true });

// The phone's clock can be set back, which must not keep anything young.
const isWithin = (span, event, now) => Boolean(event) && event.at <= now && now - event.at < span;

export function addFix(track, { lat, lng, accuracy, mocked }, now) {
  // Android may give no accuracy, and iOS gives a negative one for an invalid fix.
  const known = Number.isFinite(accuracy) && accuracy >= 0;
  const latest = { lat, lng, accuracy: known ? accuracy : UNKNOWN_ACCURACY_M, mocked: Boolean(mocked), at: now };
  if (latest.mocked || latest.accuracy > WORST_ACCURACY_M) return { ...track, latest };

  const belief = isWithin(FORGET_AFTER, track.usable, now)
    ? nextBelief(track.belief, latest, { held: track.answered?.status !== 'none' })
    : firstBelief(latest);
  return { ...track, belief, usable: latest, latest };
}

/**
 * What to send to POST /here now, or null. A mocked fix goes as it is, at once, for the server to refuse. Old fixes
 * never keep a wall open: with no usable one since a check ago, the latest poor one goes and is answered `locating`.
 */
export function dueCheck({ belief, usable, latest, answered, owed }, now) {
  if (!isWithin(PRESENCE_CHECK_EVERY, latest, now)) return null;
  const { at, ...asRead } = latest;
  if (latest.mocked) return asRead;

  const due = owed || !isWithin(PRESENCE_CHECK_EVERY, answered, now);
  if (!isWithin(PRESENCE_CHECK_EVERY, usable, now)) return due ? asRead : null;
  const estimate = { ...believedPlace(belief), accuracy: usable.accuracy, mocked: false };
  const isNews = due || answered.status === 'locating' || metresBetween(estimate, answered.estimate) > NEWS_BEYOND_M;
  return isNews ? estimate : null;
}

/** `answer` is the server's `{ status }` for the `estimate` that was sent. */
export function checkAnswered(track, estimate, answer, now) {
  // A check was forced while this one was in flight, and is still owed.
  if (!track.latest) return track;
  return { ...track, answered: { estimate, status: answer.status, at: now }, owed: false };
}

export const checkFailed = (track) => ({ ...track, owed: true });
