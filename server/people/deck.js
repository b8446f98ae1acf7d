import { sql } from 'kysely';
import { cairoYear } from '../../rules/calendar.js';
import { DAY } from '../../rules/limits.js';
import { iso } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { isHereNow, isInDeck, isPresent, requirePresence } from '../presence/access.js';
import { maySeePerson, reportedBy } from '../safety/visibility.js';
import { AUTHOR_COLUMNS, personColumns, presentAuthor, presentPerson } from './present.js';
import { follows, likeBetween } from './relation.js';

const FACES = 12;
const CARDS = 200;
const POSTS_PER_CARD = 3;
const THEM = sql.ref('users.id');

/** Keeps a time from PostgreSQL's planner, which on seeing it would plan the statement anew at every run. */
export const unplannedTime = (time) => sql`(select cast(${time} as bigint))`;

const deck = (q, $) =>
  q
    .selectFrom('presences')
    .innerJoin('users', 'users.id', 'presences.user_id')
    .where('presences.venue_id', '=', $.venueId)
    .where('presences.user_id', '<>', $.viewerId)
    .where(isInDeck('presences', $.now))
    .where(maySeePerson($.viewerId, 'users'));

const nearestFirst = (q, $) =>
  deck(q, $)
    .select(isHereNow('presences', $.now).as('here_now'))
    .orderBy('here_now', 'desc')
    .orderBy('distance_bucket')
    .orderBy('shuffle');

const cards = (q, $) =>
  nearestFirst(q, $)
    .select(personColumns($.viewerId))
    .select([
      follows($.viewerId, THEM).as('following'),
      follows(THEM, $.viewerId).as('follows_you'),
      likeBetween($.viewerId, THEM, $.now).as('my_like'),
    ])
    .limit(sql.lit(CARDS));

const findFaces = statement((q, $) =>
  nearestFirst(q, $)
    .select(AUTHOR_COLUMNS)
    .select(reportedBy($.viewerId, 'users.id').as('person_reported'))
    .limit(sql.lit(FACES)),
);
const countPeople = statement((q, $) =>
  deck(q, $).select([
    sql`count(*)`.as('people_count'),
    sql`count(*) filter (where ${isHereNow('presences', $.now)})`.as('here_count'),
  ]),
);
const findCards = statement(cards);
const findUndecidedCards = statement((q, $) =>
  cards(q, $)
    .where(isPresent('presences', $.now))
    .where(likeBetween($.viewerId, THEM, $.now), 'is', null),
);
// One range of the wall's index. Asking for each person's newest with `id in (… limit 3)` costs SQLite three times
// as much, and makes PostgreSQL read every post of every wall.
const findNamedPosts = statement((q, $) =>
  q
    .selectFrom('posts')
    .select(['id', 'author_id', 'text', 'photo', 'created_at', reportedBy($.viewerId, 'posts.id').as('reported')])
    .where('venue_id', '=', $.venueId)
    .where('created_at', '>', unplannedTime($.since))
    .where(sql`anonymous = 0 and state = 'shown'`)
    .orderBy('created_at', 'desc'),
);

function aboutDeck(hena, viewer, venueId) {
  requirePresence(hena, viewer, venueId);
  const now = hena.clock.now();
  return { viewerId: viewer.id, venueId, now, since: now - DAY };
}

export async function readFaces(hena, viewer, venueId) {
  const about = aboutDeck(hena, viewer, venueId);
  const rows = await hena.db.all(findFaces, about);
  const faces = rows.map((row) => Object.assign(presentAuthor(hena, row), { here_now: Boolean(row.here_now) }));
  return { faces, ...(await hena.db.one(countPeople, about)) };
}

async function newestPostsByAuthor(db, about) {
  const byAuthor = new Map();
  for (const post of await db.all(findNamedPosts, about)) {
    const posts = byAuthor.get(post.author_id);
    if (!posts) byAuthor.set(post.author_id, [post]);
    else if (posts.length < POSTS_PER_CARD) posts.push(post);
  }
  return byAuthor;
}

const presentCardPosts = (hena, rows = []) =>
  rows
    .filter((row) => !row.reported)
    .map((row) => ({
      id: row.id,
      text: row.text,
      photo: hena.photoLinks.present(row.photo),
      created_at: iso(row.created_at),
    }));

async function readCards(hena, viewer, venueId, find) {
  const about = aboutDeck(hena, viewer, venueId);
  const year = cairoYear(about.now);
  const rows = await hena.db.all(find, about);
  const posts = await newestPostsByAuthor(hena.db, about);
  const people = rows.map((row) =>
    Object.assign(presentPerson(hena, row, year), {
      here_now: Boolean(row.here_now),
      following: Boolean(row.following),
      follows_you: Boolean(row.follows_you),
      my_like: row.my_like,
      posts: row.person_reported ? [] : presentCardPosts(hena, posts.get(row.person_id)),
    }),
  );
  return { people };
}

export const readDeck = (hena, viewer, venueId) => readCards(hena, viewer, venueId, findCards);

/** Those still present whom the viewer has neither liked nor passed. */
export const readUndecided = (hena, viewer, venueId) => readCards(hena, viewer, venueId, findUndecidedCards);
