import { reinstate, suspend } from '../accounts/standing.js';
import { findUserByEmail, requireEmail } from '../accounts/users.js';
import { iso } from '../platform/clock.js';
import { Refusal } from '../platform/refusal.js';
import { earlierActions, record } from './audit.js';
import { readPage } from './paging.js';

const recorded = (action, change) => async (hena, moderator, userId) => {
  if (userId === moderator.id) throw new Refusal('own_target');
  const changed = await change(hena, userId);
  if (changed) await record(hena, hena.db, { moderatorId: moderator.id, action, subjectId: userId });
  return { changed };
};

export const suspendAccount = recorded('suspend', suspend);
export const reinstateAccount = recorded('reinstate', reinstate);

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
