import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { HOUR, POSTS_PER_HOUR } from '../../rules/limits.js';
import { attachPhoto, discardPhoto } from '../photos/photos.js';
import { iso } from '../platform/clock.js';
import { slots, statement } from '../platform/database/statement.js';
import { optionalText, Refusal } from '../platform/refusal.js';
import { requirePresence } from '../presence/access.js';
import { announce, announceNew } from './announce.js';
import { presentPost } from './present.js';
import { isPromptOf } from './prompts.js';
import { requirePost } from './items.js';

const findRepeat = statement((q, $) =>
  q.selectFrom('posts').select('id').where('author_id', '=', $.author_id).where('client_id', '=', $.client_id),
);
const findLastAllowed = statement((q, $) =>
  q
    .selectFrom('posts')
    .select('created_at')
    .where('author_id', '=', $.author_id)
    .where('venue_id', '=', $.venue_id)
    .orderBy('created_at', 'desc')
    .limit(sql.lit(1))
    .offset(sql.lit(POSTS_PER_HOUR - 1)),
);
const findNewest = statement((q, $) =>
  q
    .selectFrom('posts')
    .select('created_at')
    .where('venue_id', '=', $.venue_id)
    .orderBy('created_at', 'desc')
    .limit(sql.lit(1)),
);
const insertPost = statement((q, $) =>
  q.insertInto('posts').values({
    state: 'shown',
    ...slots($, 'id', 'venue_id', 'author_id', 'client_id', 'anonymous', 'text', 'photo', 'prompt_id', 'created_at'),
  }),
);
const findPost = statement((q, $) =>
  q.selectFrom('posts').select(['id', 'venue_id', 'author_id', 'anonymous', 'photo', 'state']).where('id', '=', $.id),
);
// The emptied row stays, so that deleting neither resets the hourly limit nor lets a late retry post again.
const emptyPost = statement((q, $) =>
  q.updateTable('posts').set({ state: 'removed', text: null, photo: null, reactions: null }).where('id', '=', $.id),
);
const deleteUnder = ['comments', 'reactions'].map((table) =>
  statement((q, $) => q.deleteFrom(table).where('post_id', '=', $.id)),
);
const changeState = statement((q, $) =>
  q
    .updateTable('posts')
    .set({ state: $.to })
    .where('id', '=', $.id)
    .where('state', '=', $.from)
    .returning(['id', 'venue_id', 'author_id', 'anonymous']),
);

async function insertWithinLimit(tx, draft, now) {
  const freeAt = (await tx.one(findLastAllowed, draft))?.created_at + HOUR;
  if (freeAt > now) throw new Refusal('post_limit', { retry_at: iso(freeAt) });
  if (draft.prompt_id && !(await isPromptOf(tx, draft.venue_id, draft.prompt_id))) {
    throw new Refusal('invalid_field', { field: 'prompt_id' });
  }
  const photo = await attachPhoto(tx, draft.author_id, draft.photo_id, now);
  // No two posts on a wall share a time, so the time alone orders and pages them.
  const createdAt = Math.max(now, ((await tx.one(findNewest, draft))?.created_at ?? 0) + 1);
  await tx.run(insertPost, { ...draft, photo, created_at: createdAt });
}

export async function createPost(hena, viewer, body) {
  const venue = requirePresence(hena, viewer, body.venue_id);
  const text = optionalText('post', body.text);
  if (!text && !body.photo_id) throw new Refusal('post_empty', { field: 'text' });
  const draft = { ...body, id: randomUUID(), author_id: viewer.id, anonymous: Number(body.anonymous), text };

  const row = await hena.db.transaction([venue.id, viewer.id], async (tx) => {
    const repeat = await tx.one(findRepeat, draft);
    if (!repeat) await insertWithinLimit(tx, draft, hena.clock.now());
    return requirePost(hena, tx, viewer, (repeat ?? draft).id);
  });
  const post = presentPost(hena, row);
  if (row.id === draft.id) await announceNew(hena, 'post', post, row);
  return { post };
}

const announceRemoval = (hena, post) => announce(hena, post, 'post:removed', { post_id: post.id });

/** Removes a post for good, with its photo, comments and reactions. */
export async function removePost(hena, id) {
  const post = await hena.db.transaction([id], async (tx) => {
    const row = await tx.one(findPost, { id });
    await discardPhoto(tx, row?.photo, hena.clock.now());
    for (const step of [emptyPost, ...deleteUnder]) await tx.run(step, { id });
    return row;
  });
  if (post?.state === 'shown') await announceRemoval(hena, post);
}

export async function deleteOwnPost(hena, viewer, id) {
  if ((await hena.db.one(findPost, { id }))?.author_id !== viewer.id) throw new Refusal('not_found');
  await removePost(hena, id);
}

/** Takes a post off its wall until a moderator has looked. */
export async function hidePost(hena, id) {
  const post = await hena.db.one(changeState, { id, from: 'shown', to: 'hidden' });
  if (post) await announceRemoval(hena, post);
}

export async function restorePost(hena, id) {
  const post = await hena.db.one(changeState, { id, from: 'hidden', to: 'shown' });
  if (post) await announce(hena, post, 'wall:changed', {});
}
