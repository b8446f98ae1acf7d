import { findUser, findUserByEmail, requireEmail } from '../accounts/users.js';
import { iso } from '../platform/clock.js';
import { Refusal } from '../platform/refusal.js';
import { earlierActions, record } from './audit.js';
import { carryOut, order } from './effects.js';
import { readPage } from './paging.js';

const APPLIES_TO = { suspend: 'active', reinstate: 'suspended' };

/** Records and orders 'suspend' or 'reinstate', under the user's lock. Resolves to the order, if it changes anything. */
export async function orderStanding(hena, tx, moderator, action, userId) {
  if (userId === moderator.id) throw new Refusal('own_target');
  const ordered =
    (await findUser(tx, userId))?.status === APPLIES_TO[action] && (await order(hena, tx, action, userId));
  if (ordered) await record(hena, tx, { moderatorId: moderator.id, action, subjectId: userId });
  return ordered;
}

export async function changeStanding(hena, moderator, action, userId) {
  const ordered = await hena.db.transaction([userId], (tx) => orderStanding(hena, tx, moderator, action, userId));
  if (ordered) await carryOut(hena, ordered);
  return { changed: Boolean(ordered) };
}

/** By the whole address only, so that the console is no directory of users. */
export async function findAccount(hena, typed) {
  const user = await findUserByEmail(hena, hena.db, requireEmail(typed));
  if (!user) return { account: null };
  const { id, email, first_name, status } = user;
  return { account: { id, email, first_name, status, earlier: await earlierActions(hena.db, id) } };
}

export async function listDeletions({ db }, after) {
  const { rows, next } = await readPage(
    db.query
      .selectFrom('deletion_requests')
      .leftJoin('users', 'users.id', 'deletion_requests.user_id')
      .select(['deletion_requests.id', 'email', 'state', 'requested_at', 'erase_at']),
    { table: 'deletion_requests', time: 'requested_at' },
    after,
  );
  const requests = rows.map((row) => ({ ...row, requested_at: iso(row.requested_at), erase_at: iso(row.erase_at) }));
  return { requests, next };
}
