import { Refusal } from './refusal.js';

/** Returns the check behind `GET /health`. Callers who arrive together share one, so a flood costs storage little. */
export function createHealthCheck({ db, photoStore, live, log }) {
  let running;

  async function check() {
    try {
      await Promise.all([db.query.selectFrom('migrations').select('number').limit(1).execute(), photoStore.check()]);
    } catch (error) {
      log.warn({ err: error }, 'health check failed');
      throw new Refusal('unavailable');
    }
    if (!live.isLinked()) throw new Refusal('unavailable');
    return { ok: true };
  }

  return () => (running ??= check().finally(() => (running = undefined)));
}
