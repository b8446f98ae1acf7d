import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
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

/** One IPv6 subscriber holds a whole /64, and could otherwise count as a new address at every request. */
function subscriberAt(address) {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv6' ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

function createLimiter(name, factor, redis) {
  const [count, window] = RATE_LIMITS[name];
  const limit = { points: Math.ceil(count * factor), duration: window / SECOND };
  const inProcess = new RateLimiterMemory(limit);
  // A trip to Redis on every request would cost more than that limit saves.
  if (!redis || name === 'requests') return inProcess;
  return new RateLimiterRedis({
    ...limit,
    storeClient: redis.client,
    keyPrefix: `hena:${name}`,
    insuranceLimiter: inProcess,
    rejectIfRedisNotReady: true,
  });
}

/** Returns `spend(name, who)`, which rejects with 429 past the limit. */
export function createRateLimits({ config, clock, redis }) {
  const limiters = Object.fromEntries(
    Object.keys(RATE_LIMITS).map((name) => [name, createLimiter(name, config.rateLimitFactor, redis)]),
  );

  return async function spend(name, who) {
    // The library reads the system's time, so the key names the window on our clock.
    const window = RATE_LIMITS[name][1];
    const windowEnd = (Math.floor(clock.now() / window) + 1) * window;
    const spender = name.endsWith('PerAddress') ? subscriberAt(who) : who;
    try {
      await limiters[name].consume(`${spender}:${windowEnd}`);
    } catch {
      throw new Refusal('too_often', { retry_at: iso(windowEnd) });
    }
  };
}
