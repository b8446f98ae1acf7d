import { statement } from '../platform/database/statement.js';
import { findRelation, requireReach } from './relation.js';

const insertFollow = statement((q, $) =>
  q
    .insertInto('follows')
    .values({ follower_id: $.followerId, followee_id: $.followeeId })
    .onConflict((conflict) => conflict.doNothing()),
);
const deleteFollow = statement((q, $) =>
  q.deleteFrom('follows').where('follower_id', '=', $.followerId).where('followee_id', '=', $.followeeId),
);
const findFollowBack = statement((q, $) =>
  q
    .selectFrom('follows')
    .select('follower_id')
    .where('follower_id', '=', $.followeeId)
    .where('followee_id', '=', $.followerId),
);

export const removeFollow = (db, followerId, followeeId) => db.run(deleteFollow, { followerId, followeeId });

/** A mutual follow lets either write first, so the other hears when one is made or broken. */
async function announceIfMutual({ db, live }, followerId, followeeId) {
  if (await db.one(findFollowBack, { followerId, followeeId })) live.toUser(followeeId, 'inbox:changed');
}

export async function follow(hena, viewer, followeeId) {
  const added = await hena.db.transaction([viewer.id, followeeId], async (tx) => {
    requireReach(hena, viewer, await findRelation(hena, tx, viewer, followeeId));
    return tx.run(insertFollow, { followerId: viewer.id, followeeId });
  });
  if (added) await announceIfMutual(hena, viewer.id, followeeId);
}

export async function unfollow(hena, viewer, followeeId) {
  if (await removeFollow(hena.db, viewer.id, followeeId)) await announceIfMutual(hena, viewer.id, followeeId);
}
