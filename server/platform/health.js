import { MINUTE, SECOND } from '../../rules/limits.js';
import { Refusal } from './refusal.js';
import { readSetting, writeSetting } from './settings.js';

const NOTE_EVERY = SECOND;
// Longer than the time between a load balancer's checks.
const NOTE_HOLDS_FOR = MINUTE;

/** Callers who arrive together share one run, so a flood costs storage little. */
function shared(work) {
  let running;
  return () => (running ??= work().finally(() => (running = undefined)));
}

/** `probe()` tells which services answer, as `{ database: true, … }`. `check()` is `GET /health`. */
export function createHealth({ db, photoStore, redis, clock, log }) {
  const services = {
    database: () => db.query.selectFrom('migrations').select('number').limit(1).execute(),
    files: photoStore.check,
    ...(redis && { redis: redis.check }),
  };
  const awaySince = {};
  let notedAt = -Infinity;

  async function answers(name) {
    try {
      await services[name]();
      delete awaySince[name];
      return [name, true];
    } catch (error) {
      if (!awaySince[name]) log.warn({ err: error, service: name }, 'health check failed');
      awaySince[name] ??= clock.now();
      return [name, false];
    }
  }
  const probe = shared(async () => Object.fromEntries(await Promise.all(Object.keys(services).map(answers))));

  /** Leaves word in the database of what this instance reaches, and reads the others' about what it does not. */
  async function othersDoBetter(reached, away, at) {
    if (at - notedAt >= NOTE_EVERY) {
      notedAt = at;
      for (const name of reached) await writeSetting(db, `reached_${name}`, String(at));
    }
    for (const name of away) {
      const reachedAt = Number(await readSetting(db, `reached_${name}`));
      if (reachedAt > Math.max(awaySince[name], at - NOTE_HOLDS_FOR)) return true;
    }
    return false;
  }

  // If a service that every instance lacks failed the check, a load balancer would take them all away.
  const check = shared(async () => {
    const at = clock.now();
    const { database, ...rest } = await probe();
    const [reached, away] = [true, false].map((up) => Object.keys(rest).filter((name) => rest[name] === up));
    if (!database || (redis ? await othersDoBetter(reached, away, at) : away.length > 0)) {
      throw new Refusal('unavailable');
    }
    return { ok: true, away };
  });

  return { probe, check };
}
