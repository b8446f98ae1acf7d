// Who has been at a venue, nearest first, read once for everyone there.
import { sql } from 'kysely';
import { DAY } from '../../rules/limits.js';
import { sharedCopy } from '../platform/copies.js';
import { statement, unplanned } from '../platform/database/statement.js';
import { isHereNow, isInDeck, isPresent } from '../presence/access.js';
import { sideOfPerson } from '../safety/visibility.js';
import { PERSON_COLUMNS } from './present.js';

const POSTS_PER_CARD = 3;
const POST_ON_CARD_FOR = DAY;

const findCrowd = statement((q, $) =>
  q
    .selectFrom('presences')
    .innerJoin('users', 'users.id', 'presences.user_id')
    .select([...PERSON_COLUMNS, sideOfPerson('users').as('side'), 'presences.due_at'])
    .select([
      isHereNow('presences', $.now).as('here_now'),
      isPresent('presences', $.now).as('present'),
      isInDeck('presences', $.now).as('in_deck'),
    ])
    .where('presences.venue_id', '=', $.venueId)
    .where('users.status', '=', 'active')
    .orderBy('here_now', 'desc')
    .orderBy('distance_bucket')
    .orderBy('shuffle'),
);

// Each database's own way to take each person and then their newest few, without reading the rest of the wall.
const findNewestPosts = statement((q, $, kind) => {
  const newest = sql`select id from posts theirs
    where theirs.author_id = presences.user_id and theirs.venue_id = presences.venue_id
      and theirs.anonymous = 0 and theirs.state = 'shown' and theirs.created_at > ${unplanned($.since)}
    order by theirs.created_at desc limit ${sql.lit(POSTS_PER_CARD)}`;
  return q
    .selectFrom('presences')
    .crossJoin('posts')
    .select(['posts.id', 'author_id', 'text', 'photo', 'created_at'])
    .where('presences.venue_id', '=', $.venueId)
    .where(kind === 'postgres' ? sql`posts.id = any (array(${newest}))` : sql`posts.id in (${newest})`)
    .orderBy('created_at', 'desc');
});

const earliest = (times) => times.reduce((least, time) => Math.min(least, time), Infinity);

async function loadCrowd({ db }, venueId, now) {
  const rows = await db.all(findCrowd, { venueId, now });
  // A refresh makes no revision, as it only puts `due_at` off.
  return { rows: rows.filter((row) => row.in_deck), until: earliest(rows.map((row) => row.due_at)) };
}

export const crowdAt = sharedCopy('people', loadCrowd);

/** The same, each with their newest named `posts` on this wall. */
export const crowdWithPostsAt = sharedCopy('people', async (hena, venueId, now) => {
  const { rows, until } = await loadCrowd(hena, venueId, now);
  const posts = await hena.db.all(findNewestPosts, { venueId, since: now - POST_ON_CARD_FOR });
  const byId = new Map(rows.map((row) => [row.person_id, Object.assign(row, { posts: [] })]));
  for (const post of posts) byId.get(post.author_id)?.posts.push(post);
  return { rows, until: earliest([until, ...posts.map((post) => post.created_at + POST_ON_CARD_FOR)]) };
});
