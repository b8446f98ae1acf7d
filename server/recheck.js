import { sql } from 'kysely';
import { SECOND } from '../rules/limits.js';
import { liveSessions } from './accounts/sessions.js';
import { statement } from './platform/database/statement.js';
import { sessionRoom, wallsOf } from './platform/realtime.js';
import { venueOf } from './presence/access.js';

const RECHECK_EVERY = 2 * SECOND;
const LONGEST_UNCHECKED = 10 * SECOND;

const findAdmitted = statement((q, $) =>
  liveSessions(q, $)
    .select('token_hash')
    .where('token_hash', '=', sql`any(${$.sessions})`)
    .where('users.status', '=', 'active'),
);

async function recheckSockets(hena) {
  const { db, clock, live } = hena;
  // Noted before the query, so that a wall joined meanwhile is not judged by an older answer.
  const listeners = Array.from(live.io.sockets.sockets.values(), (socket) => [socket.data.viewer, wallsOf(socket)]);
  if (listeners.length === 0) return;
  const rows = await db.all(findAdmitted, { sessions: listeners.map(([viewer]) => viewer.session), now: clock.now() });
  const admitted = new Map(rows.map((row) => [row.token_hash, row]));

  for (const [{ id, session }, walls] of listeners) {
    const standing = admitted.get(session);
    if (!standing) live.local.disconnect(sessionRoom(session));
    else for (const wall of walls) if (wall !== venueOf(hena, standing)?.id) live.local.leaveWall(id, wall);
  }
}

/**
 * Among several instances an announcement can be lost: its sender may be cut off from Redis, or die just after its
 * commit. So each instance keeps comparing its sockets and remembered keys with the database. Returns how to stop.
 */
export function keepRechecking(hena) {
  let running, uncheckedSince;

  async function recheck() {
    uncheckedSince ??= performance.now();
    try {
      await recheckSockets(hena);
      await hena.keys.forgetDestroyed();
      uncheckedSince = undefined;
    } catch (error) {
      hena.log.warn({ err: error }, 'recheck failed');
    }
  }

  const timer = setInterval(() => {
    // Sockets that cannot be vouched for go to an instance that can.
    if (performance.now() - uncheckedSince > LONGEST_UNCHECKED) hena.live.local.dropSockets();
    running ??= recheck().finally(() => (running = undefined));
  }, RECHECK_EVERY).unref();

  return async () => {
    clearInterval(timer);
    await running;
  };
}
