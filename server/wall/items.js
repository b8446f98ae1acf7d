// The rows of posts and comments are the same for everyone. `postFor` and `commentFor` add what depends on the viewer.
import { sql } from 'kysely';
import { AUTHOR_COLUMNS } from '../people/present.js';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/refusal.js';
import { requirePresence } from '../presence/access.js';
import { isOnShow, sideOfItem, sightOf } from '../safety/visibility.js';

const onShow = (q, table, ...columns) =>
  q
    .selectFrom(table)
    .innerJoin('users', 'users.id', `${table}.author_id`)
    .select(['id', 'author_id', 'text', 'anonymous', 'created_at', ...columns].map((column) => `${table}.${column}`))
    .select([...AUTHOR_COLUMNS, sideOfItem(table).as('side')])
    .where(isOnShow(table, 'users'));

/** A venue's posts. Pass each row through `readPostRow`. */
export const postsAt = (q, $) =>
  onShow(q, 'posts', 'venue_id', 'photo', 'prompt_id', 'reactions')
    .select([
      sql`(select string_agg(user_id || '=' || emoji, ' ') from reactions where post_id = posts.id)`.as('reactors'),
      sql`(select string_agg(${sideOfItem('comments')} || '=' || comments.created_at, ' ') from comments
        join users commenter on commenter.id = comments.author_id
        where comments.post_id = posts.id and ${isOnShow('comments', 'commenter')})`.as('commenters'),
    ])
    .where('posts.venue_id', '=', $.venueId)
    .where('posts.state', '=', 'shown');

const pairs = (text) => text?.split(' ').map((pair) => pair.split('=')) ?? [];

export const readPostRow = (row) =>
  Object.assign(row, {
    reactors: new Map(pairs(row.reactors)),
    commenters: pairs(row.commenters).map(([side, at]) => ({ side, at: Number(at) })),
  });

const comments = (q) => onShow(q, 'comments', 'post_id', 'parent_id');

const findPost = statement((q, $) => postsAt(q, $).where('posts.id', '=', $.id));
const findComment = statement((q, $) => comments(q).where('comments.id', '=', $.id));
const findThread = statement((q, $) =>
  comments(q).where('comments.post_id', '=', $.postId).orderBy('comments.created_at'),
);

const commentFor = (sight, row) => ({ mine: row.author_id === sight.viewerId, reported: sight.hasReported(row.id) });

export function postFor(sight, row) {
  const commenters = row.commenters.filter(({ side }) => sight.sees(side));
  return Object.assign(commentFor(sight, row), {
    my_reaction: row.reactors.get(sight.viewerId) ?? null,
    comment_count: commenters.length,
    last_comment_at: commenters.reduce((last, { at }) => Math.max(last, at), null),
  });
}

/** A post as the viewer may see it now, with their `sight`. A post on another wall looks like one that does not exist. */
export async function requirePost(hena, db, viewer, id) {
  const row = await db.one(findPost, { id, venueId: requirePresence(hena, viewer).id });
  const sight = await sightOf(db, viewer.id);
  if (!row || !sight.sees(row.side)) throw new Refusal('not_found');
  return Object.assign(row, postFor(sight, readPostRow(row)), { sight });
}

/** A comment as the viewer may see it now, and its post. */
export async function requireComment(hena, db, viewer, id) {
  requirePresence(hena, viewer);
  const row = await db.one(findComment, { id });
  const post = row && (await requirePost(hena, db, viewer, row.post_id));
  if (!post?.sight.sees(row.side)) throw new Refusal('not_found');
  return { comment: Object.assign(row, commentFor(post.sight, row)), post };
}

/** The comments that the viewer may see under a post from `requirePost`, oldest first. */
export async function readThread(db, { id, sight }) {
  const rows = await db.all(findThread, { postId: id });
  return rows.filter((row) => sight.sees(row.side)).map((row) => Object.assign(row, commentFor(sight, row)));
}
