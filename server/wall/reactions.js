import { statement } from '../platform/database/statement.js';
import { announce } from './announce.js';
import { requirePost } from './items.js';

const clearReaction = statement((q, $) =>
  q.deleteFrom('reactions').where('post_id', '=', $.postId).where('user_id', '=', $.userId),
);
const insertReaction = statement((q, $) =>
  q.insertInto('reactions').values({ post_id: $.postId, user_id: $.userId, emoji: $.emoji }),
);
const countReactions = statement((q, $) =>
  q
    .selectFrom('reactions')
    .select(({ fn }) => ['emoji', fn.countAll().as('count')])
    .where('post_id', '=', $.postId)
    .groupBy('emoji'),
);
const storeCounts = statement((q, $) => q.updateTable('posts').set({ reactions: $.counts }).where('id', '=', $.postId));

/** Counts a post's reactions again and keeps the result on the post, where the wall reads it. */
export async function recountReactions(tx, postId) {
  const rows = await tx.all(countReactions, { postId });
  const reactions = Object.fromEntries(rows.map(({ emoji, count }) => [emoji, count]));
  await tx.run(storeCounts, { postId, counts: JSON.stringify(reactions) });
  return reactions;
}

export async function react(hena, viewer, postId, emoji) {
  const reaction = { postId, userId: viewer.id, emoji };
  const { post, reactions } = await hena.db.transaction([postId], async (tx) => {
    const row = await requirePost(hena, tx, viewer, postId);
    await tx.run(clearReaction, reaction);
    if (emoji) await tx.run(insertReaction, reaction);
    return { post: row, reactions: await recountReactions(tx, postId) };
  });
  await announce(hena, post, 'reaction:update', { post_id: postId, reactions });
  return { reactions, my_reaction: emoji };
}
