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
    .limit(CARDS);

const findFaces = statement((q, $) =>
  nearestFirst(q, $)
    .select(AUTHOR_COLUMNS)
    .select(reportedBy($.viewerId, 'users.id').as('person_reported'))
    .limit(FACES),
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
const findCardPosts = statement((q, $) =>
  q
    .selectFrom('presences')
    .innerJoin('posts', (join) =>
      join.on(sql`posts.id in (select recent.id from posts recent
        where recent.author_id = presences.user_id and recent.venue_id = presences.venue_id
          and recent.created_at > ${$.since} and recent.anonymous = 0 and recent.state = 'shown'
        order by recent.created_at desc limit ${sql.lit(POSTS_PER_CARD)})`),
    )
    .select(['posts.id', 'posts.author_id', 'posts.text', 'posts.photo', 'posts.created_at'])
    .where('presences.venue_id', '=', $.venueId)
    .where(sql`not ${reportedBy($.viewerId, 'posts.id')}`)
    .orderBy('posts.created_at', 'desc'),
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

async function readCards(hena, viewer, venueId, find) {
  const about = aboutDeck(hena, viewer, venueId);
  const year = cairoYear(about.now);
  const people = new Map();
  for (const row of await hena.db.all(find, about)) {
    const card = Object.assign(presentPerson(hena, row, year), {
      here_now: Boolean(row.here_now),
      following: Boolean(row.following),
      follows_you: Boolean(row.follows_you),
      my_like: row.my_like,
      posts: [],
    });
    people.set(card.id, card);
  }
  for (const { id, author_id: authorId, text, photo, created_at: createdAt } of await hena.db.all(
    findCardPosts,
    about,
  )) {
    const card = people.get(authorId);
    if (card && !card.reported)
      card.posts.push({ id, text, photo: hena.photoLinks.present(photo), created_at: iso(createdAt) });
  }
  return { people: [...people.values()] };
}

export const readDeck = (hena, viewer, venueId) => readCards(hena, viewer, venueId, findCards);

/** Those still present whom the viewer has neither liked nor passed. */
export const readUndecided = (hena, viewer, venueId) => readCards(hena, viewer, venueId, findUndecidedCards);
