import { randomUUID } from 'node:crypto';
import { COMMENTS_PER_POST } from '../../rules/limits.js';
import { slots, statement } from '../platform/database/statement.js';
import { Refusal, requireText } from '../platform/refusal.js';
import { announce, announceNew } from './announce.js';
import { presentComment } from './present.js';
import { requireComment, requirePost } from './items.js';

const findRepeat = statement((q, $) =>
  q.selectFrom('comments').select('id').where('author_id', '=', $.author_id).where('client_id', '=', $.client_id),
);
const measureThread = statement((q, $) =>
  q
    .selectFrom('comments')
    .select(({ fn }) => [fn.countAll().as('size'), fn.max('created_at').as('newest')])
    .where('post_id', '=', $.post_id),
);
const insertComment = statement((q, $) =>
  q.insertInto('comments').values({
    ...slots($, 'id', 'venue_id', 'post_id', 'parent_id'),
    ...slots($, 'author_id', 'client_id', 'anonymous', 'text', 'created_at'),
  }),
);
const findWithReplies = statement((q, $) =>
  q
    .selectFrom('comments')
    .select(['id', 'post_id', 'author_id', 'anonymous'])
    .where((eb) => eb('id', '=', $.id).or('parent_id', '=', $.id)),
);
const findPost = statement((q, $) =>
  q.selectFrom('posts').select(['venue_id', 'author_id', 'anonymous']).where('id', '=', $.id),
);
const deleteComment = statement((q, $) => q.deleteFrom('comments').where('id', '=', $.id));

async function insertUnderPost(hena, tx, viewer, draft) {
  await requirePost(hena, tx, viewer, draft.post_id);
  if (draft.parent_id) {
    const { comment: parent } = await requireComment(hena, tx, viewer, draft.parent_id);
    if (parent.post_id !== draft.post_id) throw new Refusal('invalid_field', { field: 'parent_id' });
    if (parent.parent_id) throw new Refusal('reply_too_deep', { field: 'parent_id' });
  }
  const { size, newest } = await tx.one(measureThread, draft);
  if (size >= COMMENTS_PER_POST) throw new Refusal('comments_full');
  await tx.run(insertComment, { ...draft, created_at: Math.max(hena.clock.now(), newest + 1) });
}

export async function createComment(hena, viewer, postId, body) {
  const text = requireText('comment', body.text);
  const draft = {
    ...body,
    id: randomUUID(),
    venue_id: viewer.venue_id,
    post_id: postId,
    author_id: viewer.id,
    anonymous: Number(body.anonymous),
    text,
  };

  const rows = await hena.db.transaction([postId, viewer.id], async (tx) => {
    const repeat = await tx.one(findRepeat, draft);
    if (!repeat) await insertUnderPost(hena, tx, viewer, draft);
    return requireComment(hena, tx, viewer, (repeat ?? draft).id);
  });
  const comment = presentComment(hena, rows.comment);
  if (comment.id === draft.id) await announceNew(hena, 'comment', comment, rows.post, rows.comment);
  return { comment };
}

/** Removes a comment with its replies. With `authorId`, only if it is theirs. */
export async function removeComment(hena, id, authorId) {
  const target = (await hena.db.all(findWithReplies, { id })).find((comment) => comment.id === id);
  if (authorId && target?.author_id !== authorId) throw new Refusal('not_found');
  if (!target) return;

  const { post, removed } = await hena.db.transaction([target.post_id], async (tx) => {
    const rows = await tx.all(findWithReplies, { id });
    await tx.run(deleteComment, { id });
    return { removed: rows, post: await tx.one(findPost, { id: target.post_id }) };
  });
  // One event each, because each has its own audience.
  for (const comment of removed) {
    await announce(hena, post, 'comment:removed', { post_id: comment.post_id, comment_ids: [comment.id] }, comment);
  }
}
