import { SECOND } from '../../rules/limits';
import { createSignal } from '../../rules/signal';
import { onForegroundChange } from './foreground';

const moved = createSignal();

// The server's time at one moment of the monotonic clock, which setting the phone's time does not touch.
let anchor = { server: Date.now(), at: performance.now(), told: false };
let left = null;

/** Milliseconds since 1970 by the server's clock. Every deadline is compared with this, never with Date.now(). */
export const serverNow = () => anchor.server + (performance.now() - anchor.at);

/** Calls back when serverNow jumps, so that timers can be aimed again. Returns how to stop. */
export const onClockMoved = moved.listen;

function setClock(server, told) {
  const jump = Math.abs(server - serverNow());
  anchor = { server, at: performance.now(), told };
  left &&= { phone: Date.now(), at: anchor.at };
  if (jump > SECOND / 2) moved.announce();
}

/** Takes a time that the server stamped no earlier than the monotonic moment `askedAt`. */
export function syncClock(stamp, askedAt = performance.now() - 2 * SECOND) {
  const server = Date.parse(stamp);
  if (Number.isNaN(server)) return;
  // A stamp ages on its way here, so it sets the clock back only if it is newer than the anchor and the journey
  // cannot explain the difference.
  const wrong = askedAt >= anchor.at && serverNow() - server > performance.now() - askedAt + SECOND;
  if (!anchor.told || server > serverNow() || wrong) setClock(server, true);
}

/** A remembered estimate, used only until the server has told the time. */
export function guessClock(server) {
  if (!anchor.told) setClock(server, false);
}

// The monotonic clock stops while a phone sleeps. The phone's own clock covers that gap until the server next speaks.
onForegroundChange((shown) => {
  const slept = shown && left ? Date.now() - left.phone - (performance.now() - left.at) : 0;
  left = shown ? null : { phone: Date.now(), at: performance.now() };
  if (slept > SECOND) setClock(serverNow() + slept, false);
});

/** Runs `action` once when the server's clock reaches `time`, even across jumps. Returns how to cancel. */
export function atServerTime(time, action) {
  let timer;
  const cancel = () => {
    clearTimeout(timer);
    stopListening();
  };
  const aim = () => {
    clearTimeout(timer);
    timer = setTimeout(fire, Math.max(0, time - serverNow()));
  };
  const fire = () => {
    if (serverNow() < time) return aim();
    cancel();
    action();
  };
  const stopListening = onClockMoved(aim);
  aim();
  return cancel;
}
