import { sql } from 'kysely';
import { POSTS_PER_PAGE } from '../../rules/limits.js';
import { readFaces, unplannedTime } from '../people/deck.js';
import { AUTHOR_COLUMNS } from '../people/present.js';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/refusal.js';
import { presentVenue, requirePresence } from '../presence/access.js';
import { maySeeItem, reportedBy } from '../safety/visibility.js';
import { presentComment, presentPost, presentPrompt } from './present.js';
import { currentPrompt } from './prompts.js';

const visible = (q, $, table, ...columns) =>
  q
    .selectFrom(table)
    .innerJoin('users', 'users.id', `${table}.author_id`)
    .select(['id', 'text', 'anonymous', 'created_at', ...columns].map((column) => `${table}.${column}`))
    .select([...AUTHOR_COLUMNS, reportedBy($.viewerId, `${table}.id`).as('reported')])
    .where(maySeeItem($.viewerId, table, 'users'));

const visiblePosts = (q, $) =>
  visible(q, $, 'posts', 'venue_id', 'photo', 'prompt_id', 'reactions')
    .select([
      sql`(select emoji from reactions where post_id = posts.id and user_id = ${$.viewerId})`.as('my_reaction'),
      sql`(select count(*) from comments join users commenter on commenter.id = comments.author_id
        where comments.post_id = posts.id and ${maySeeItem($.viewerId, 'comments', 'commenter')})`.as('comment_count'),
    ])
    .where('posts.venue_id', '=', $.venueId)
    .where('posts.state', '=', 'shown');

const visibleComments = (q, $) => visible(q, $, 'comments', 'post_id', 'parent_id');

const findPage = statement((q, $) =>
  visiblePosts(q, $)
    .where('posts.created_at', '<', unplannedTime($.before))
    .orderBy('posts.created_at', 'desc')
    .limit(sql.lit(POSTS_PER_PAGE + 1)),
);
const findPost = statement((q, $) => visiblePosts(q, $).select('posts.author_id').where('posts.id', '=', $.id));
const findComment = statement((q, $) =>
  visibleComments(q, $).select('comments.author_id').where('comments.id', '=', $.id),
);
const findThread = statement((q, $) =>
  visibleComments(q, $).where('comments.post_id', '=', $.postId).orderBy('comments.created_at'),
);

/** The row of a post that the viewer may see now. A post on another wall looks like one that does not exist. */
export async function requirePost(hena, db, viewer, id) {
  const post = await db.one(findPost, { id, viewerId: viewer.id, venueId: requirePresence(hena, viewer).id });
  if (!post) throw new Refusal('not_found');
  return post;
}

/** The rows of a comment that the viewer may see now, and of its post. */
export async function requireComment(hena, db, viewer, id) {
  requirePresence(hena, viewer);
  const comment = await db.one(findComment, { id, viewerId: viewer.id });
  if (!comment) throw new Refusal('not_found');
  return { comment, post: await requirePost(hena, db, viewer, comment.post_id) };
}

export async function readWall(hena, viewer, venueId, before = Number.MAX_SAFE_INTEGER) {
  const venue = requirePresence(hena, viewer, venueId);
  const rows = await hena.db.all(findPage, { viewerId: viewer.id, venueId, before: Number(before) });
  const page = rows.slice(0, POSTS_PER_PAGE);
  return {
    venue: presentVenue(venue),
    prompt: presentPrompt(await currentPrompt(hena, venueId), viewer.language),
    ...(await readFaces(hena, viewer, venueId)),
    posts: page.map((row) => presentPost(hena, row, viewer.id)),
    next: rows.length > page.length ? String(page.at(-1).created_at) : null,
  };
}

export async function readPost(hena, viewer, id) {
  const post = await requirePost(hena, hena.db, viewer, id);
  const comments = await hena.db.all(findThread, { viewerId: viewer.id, postId: id });
  return {
    post: presentPost(hena, post, viewer.id),
    comments: comments.map((row) => presentComment(hena, row, viewer.id)),
  };
}
