import { RateLimiterMemory } from 'rate-limiter-flexible';
import { HOUR, MINUTE, SECOND } from '../../rules/limits.js';
import { iso } from './clock.js';
import { Refusal } from './refusal.js';

/** Abuse limits: so many in each window. Per address they are generous, because a café or a carrier shares one. */
export const RATE_LIMITS = {
  linksPerEmail: [5, 15 * MINUTE],
  linksPerAddress: [600, 15 * MINUTE],
  signInsPerAddress: [1200, 15 * MINUTE],
  requests: [600, MINUTE],
  joins: [60, MINUTE],
  messages: [120, MINUTE],
  comments: [20, MINUTE],
  taps: [120, MINUTE],
  edits: [30, HOUR],
  uploads: [60, HOUR],
  reports: [30, HOUR],
};

/** Returns `spend(name, who)`, which rejects with 429 past the limit. */
export function createRateLimits({ config, clock }) {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, [count, window]]) => [
      name,
      new RateLimiterMemory({ points: Math.ceil(count * config.rateLimitFactor), duration: window / SECOND }),
    ]),
  );

  return async function spend(name, who) {
    // The library reads the system's time, so the key names the window on our clock.
    const window = RATE_LIMITS[name][1];
    const windowEnd = (Math.floor(clock.now() / window) + 1) * window;
    try {
      await limiters[name].consume(`${who}:${windowEnd}`);
    } catch {
      throw new Refusal('too_often', { retry_at: iso(windowEnd) });
    }
  };
}
