import { randomUUID } from 'node:crypto';
import { firstCharacters } from '../../rules/text.js';
import { announceEnded } from '../chat/ending.js';
import { separate } from '../match/matches.js';
import { AUTHOR_COLUMNS, presentAuthor } from '../people/present.js';
import { requireAcquaintance } from '../people/relation.js';
import { iso } from '../platform/clock.js';
import { slots, statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/refusal.js';
import { requireComment, requirePost } from '../wall/items.js';

const EXCERPT_LENGTH = 60;

const blocksOf = (q, $) =>
  q
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blocked_id')
    .select(['blocks.id', 'blocks.anonymous', 'blocks.excerpt', 'blocks.created_at', ...AUTHOR_COLUMNS])
    .where('blocker_id', '=', $.viewerId)
    .where((eb) => eb('blocks.anonymous', '=', 1).or('users.status', '=', 'active'));

const findAll = statement((q, $) => blocksOf(q, $).orderBy('blocks.created_at', 'desc').orderBy('blocks.excerpt'));
const findByItem = statement((q, $) => blocksOf(q, $).where('item_id', '=', $.itemId));
const findByTarget = statement((q, $) =>
  blocksOf(q, $).where('blocked_id', '=', $.authorId).where('blocks.anonymous', '=', $.anonymous),
);
const insertBlock = statement((q, $) =>
  q
    .insertInto('blocks')
    .values(slots($, 'id', 'blocker_id', 'blocked_id', 'anonymous', 'item_id', 'excerpt', 'created_at')),
);
// The blocker stops seeing the side that they blocked, named or anonymous. The blocked loses the blocker's named side.
const insertHidings = statement((q, $) =>
  q.insertInto('hidings').values([
    { block_id: $.id, viewer_id: $.blocker_id, subject_id: $.blocked_id, anonymous: $.anonymous },
    { block_id: $.id, viewer_id: $.blocked_id, subject_id: $.blocker_id, anonymous: 0 },
  ]),
);
const deleteBlock = statement((q, $) =>
  q.deleteFrom('blocks').where('id', '=', $.id).where('blocker_id', '=', $.viewerId).returning('blocked_id'),
);

const presentBlock = (hena, row) => ({
  id: row.id,
  anonymous: Boolean(row.anonymous),
  person: row.anonymous ? null : presentAuthor(hena, row),
  excerpt: row.excerpt,
  created_at: iso(row.created_at),
});

function announceChange({ live }, pair) {
  for (const userId of pair) {
    live.toUser(userId, 'wall:changed');
    live.toUser(userId, 'inbox:changed');
  }
}

async function blockAuthor(hena, viewer, { author_id: authorId, anonymous, id: itemId, text }) {
  if (authorId === viewer.id) throw new Refusal('own_target');
  const pair = [viewer.id, authorId];
  const target = { viewerId: viewer.id, authorId, anonymous };

  const { row, ended } = await hena.db.transaction(pair, async (tx) => {
    const existing = await tx.one(findByTarget, target);
    if (existing) return { row: existing };
    if (!itemId) await requireAcquaintance(hena, tx, viewer, authorId);

    const excerpt = anonymous && text ? firstCharacters(text, EXCERPT_LENGTH) : null;
    const values = {
      id: randomUUID(),
      blocker_id: viewer.id,
      blocked_id: authorId,
      anonymous,
      item_id: itemId,
      excerpt,
    };
    await tx.run(insertBlock, { ...values, created_at: hena.clock.now() });
    await tx.run(insertHidings, values);
    // Blocking an anonymous author ends nothing: a chat or match that vanished would say who they are.
    return { row: await tx.one(findByTarget, target), ended: anonymous ? null : await separate(tx, ...pair) };
  });
  if (ended) announceEnded(hena, ended);
  announceChange(hena, pair);
  return row;
}

async function blockByItem(hena, viewer, { post_id: postId, comment_id: commentId }) {
  const repeat = await hena.db.one(findByItem, { viewerId: viewer.id, itemId: postId ?? commentId });
  if (repeat) return repeat;
  const item = postId
    ? await requirePost(hena, hena.db, viewer, postId)
    : (await requireComment(hena, hena.db, viewer, commentId)).comment;
  return blockAuthor(hena, viewer, item);
}

export async function block(hena, viewer, body) {
  if (Object.values(body).filter(Boolean).length !== 1) throw new Refusal('invalid_field', { field: 'user_id' });
  const row = await (body.user_id
    ? blockAuthor(hena, viewer, { author_id: body.user_id, anonymous: 0 })
    : blockByItem(hena, viewer, body));
  return { block: presentBlock(hena, row) };
}

export async function listBlocks(hena, viewer) {
  return { blocks: (await hena.db.all(findAll, { viewerId: viewer.id })).map((row) => presentBlock(hena, row)) };
}

export async function unblock(hena, viewer, id) {
  const removed = await hena.db.one(deleteBlock, { id, viewerId: viewer.id });
  if (!removed) throw new Refusal('not_found');
  announceChange(hena, [viewer.id, removed.blocked_id]);
}
