import { sql } from 'kysely';
import { POSTS_PER_PAGE } from '../../rules/limits.js';
import { describeFaces } from '../people/deck.js';
import { sharedCopy } from '../platform/copies.js';
import { statement, unplanned } from '../platform/database/statement.js';
import { encodeReply, encoderFor } from '../platform/encoding.js';
import { presentVenue, requirePresence } from '../presence/access.js';
import { sightOf } from '../safety/visibility.js';
import { postFor, postsAt, readPostRow, readThread, requirePost } from './items.js';
import { presentComment, presentPost, presentPrompt } from './present.js';
import { currentPrompt } from './prompts.js';

// More than a page, so that a viewer's blocks seldom call for a second query.
const STRETCH = POSTS_PER_PAGE + 6;

const findStretch = statement((q, $) =>
  postsAt(q, $)
    .where('posts.created_at', '<', unplanned($.before))
    .orderBy('posts.created_at', 'desc')
    .limit(sql.lit(STRETCH)),
);

const readStretch = async (db, venueId, before = Number.MAX_SAFE_INTEGER) =>
  (await db.all(findStretch, { venueId, before })).map(readPostRow);

const topOfWall = sharedCopy('posts', async (hena, venueId) => {
  const prompt = await currentPrompt(hena, venueId);
  return { rows: await readStretch(hena.db, venueId), prompt, until: prompt.ends_at };
});

/** A page of visible posts and at least one more, or all that are left, starting with those of `stretch`. */
async function fillPage(db, sight, venueId, stretch) {
  const visible = [];
  for (let rows = stretch; ; rows = await readStretch(db, venueId, rows.at(-1).created_at)) {
    visible.push(...rows.filter((row) => sight.sees(row.side)));
    if (visible.length > POSTS_PER_PAGE || rows.length < STRETCH) return visible;
  }
}

const encodePost = encoderFor(presentPost);

export async function readWall(hena, viewer, venueId, before) {
  const { db } = hena;
  const venue = requirePresence(hena, viewer, venueId);
  const top = await topOfWall(hena, venueId);
  const sight = await sightOf(db, viewer.id);
  const rows = await fillPage(db, sight, venueId, before ? await readStretch(db, venueId, Number(before)) : top.rows);
  const page = rows.slice(0, POSTS_PER_PAGE);
  const { faces, ...counts } = await describeFaces(hena, sight, venueId);
  return encodeReply(
    { faces, posts: page.map((row) => encodePost(hena, row, postFor(sight, row))) },
    {
      venue: presentVenue(venue),
      prompt: presentPrompt(top.prompt, viewer.language),
      ...counts,
      next: rows.length > page.length ? String(page.at(-1).created_at) : null,
    },
  );
}

export async function readPost(hena, viewer, id) {
  const post = await requirePost(hena, hena.db, viewer, id);
  const comments = await readThread(hena.db, post);
  return { post: presentPost(hena, post), comments: comments.map((row) => presentComment(hena, row)) };
}
