import { MINUTE, SESSION_LIFE } from '../../rules/limits.js';
import { slots, statement } from '../platform/database/statement.js';
import { soonest } from '../platform/jobs.js';
import { sessionRoom } from '../platform/realtime.js';
import { Refusal } from '../platform/refusal.js';
import { hashToken, newToken } from '../platform/secrets.js';
import { isPresent } from '../presence/access.js';

// Extending a session on every request would turn each read into a write.
const EXTEND_EVERY = 10 * MINUTE;

/** The account states that each level of access lets in. */
const ADMITTED = {
  account: ['new', 'under_age', 'active', 'suspended'],
  newcomer: ['new', 'active'],
  moderator: ['new', 'active'],
  member: ['active'],
};
const WHY_NOT = { new: 'profile_needed', under_age: 'under_age', suspended: 'suspended', deleted: 'signed_out' };

/** Sessions that have not expired, each with its user and the `venue_id` where they are present. */
export const liveSessions = (q, $) =>
  q
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .leftJoin('presences', (join) => join.onRef('presences.user_id', '=', 'users.id').on(isPresent('presences', $.now)))
    .select('presences.venue_id')
    .where('expires_at', '>', $.now);

const findViewer = statement((q, $) =>
  liveSessions(q, $).select(['users.id', 'users.status', 'sessions.expires_at']).where('token_hash', '=', $.tokenHash),
);
const findModerator = statement((q, $) => q.selectFrom('moderators').select('user_id').where('user_id', '=', $.id));
const insertSession = statement((q, $) =>
  q.insertInto('sessions').values(slots($, 'token_hash', 'user_id', 'expires_at')),
);
const extend = statement((q, $) =>
  q.updateTable('sessions').set({ expires_at: $.expiresAt }).where('token_hash', '=', $.tokenHash),
);
const deleteSession = statement((q, $) => q.deleteFrom('sessions').where('token_hash', '=', $.tokenHash));
const deleteExpired = statement((q, $) =>
  q.deleteFrom('sessions').where('expires_at', '<=', $.now).returning('token_hash'),
);

export async function startSession(db, userId, now) {
  const token = newToken();
  await db.run(insertSession, { token_hash: hashToken(token), user_id: userId, expires_at: now + SESSION_LIFE });
  return token;
}

/** The viewer behind an Authorization header, `{ id, status, venue_id, session }`, if `access` lets them in. */
export async function admit({ db, clock }, authorization, access) {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw new Refusal('signed_out');
  const now = clock.now();
  const tokenHash = hashToken(token);
  const viewer = await db.one(findViewer, { tokenHash, now });
  if (!viewer) throw new Refusal('signed_out');
  if (!ADMITTED[access].includes(viewer.status)) throw new Refusal(WHY_NOT[viewer.status]);
  if (access === 'moderator' && !(await db.one(findModerator, viewer))) throw new Refusal('not_allowed');

  const expiresAt = now + SESSION_LIFE;
  if (expiresAt - viewer.expires_at >= EXTEND_EVERY) await db.runRelaxed(extend, { tokenHash, expiresAt });
  return { id: viewer.id, status: viewer.status, venue_id: viewer.venue_id, session: tokenHash, language: 'en' };
}

export async function signOut({ db, live }, viewer) {
  await db.run(deleteSession, { tokenHash: viewer.session });
  live.disconnect(sessionRoom(viewer.session));
}

export const expireSessions = {
  name: 'expire sessions',
  dueAt: soonest('sessions', 'expires_at'),
  async run({ db, live }, now) {
    for (const session of await db.all(deleteExpired, { now })) live.disconnect(sessionRoom(session.token_hash));
  },
};
