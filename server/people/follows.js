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

export const follow = (hena, viewer, followeeId) =>
  hena.db.transaction([viewer.id, followeeId], async (tx) => {
    requireReach(hena, viewer, await findRelation(hena, tx, viewer, followeeId));
    await tx.run(insertFollow, { followerId: viewer.id, followeeId });
  });

export async function unfollow(db, followerId, followeeId) {
  await db.run(deleteFollow, { followerId, followeeId });
}
