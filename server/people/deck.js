import { sql } from 'kysely';
import { iso } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { encodeReply, encoderFor } from '../platform/encoding.js';
import { requirePresence } from '../presence/access.js';
import { sightOf } from '../safety/visibility.js';
import { crowdAt, crowdWithPostsAt } from './crowd.js';
import { presentAuthor, presentPerson } from './present.js';
import { isRemembered } from './relation.js';

const FACES = 12;
const CARDS = 200;

const findTies = statement((q, $) => {
  const tiesIn = (table, mine, theirs, tie) =>
    q
      .selectFrom(table)
      .innerJoin('presences', 'presences.user_id', theirs)
      .select(['presences.user_id', tie.as('tie')])
      .where(mine, '=', $.viewerId)
      .where('presences.venue_id', '=', $.venueId);
  return tiesIn('likes', 'from_id', 'to_id', sql.ref('kind'))
    .where(isRemembered($.now))
    .unionAll(tiesIn('follows', 'follower_id', 'followee_id', sql.lit('following')))
    .unionAll(tiesIn('follows', 'followee_id', 'follower_id', sql.lit('follows_you')));
});

/** Between the viewer and the people at a venue, each by the other's id. */
async function readTies({ db, clock }, viewerId, venueId) {
  const ties = { likes: new Map(), following: new Set(), follows_you: new Set() };
  for (const { user_id: id, tie } of await db.all(findTies, { viewerId, venueId, now: clock.now() })) {
    if (tie in ties) ties[tie].add(id);
    else ties.likes.set(id, tie);
  }
  return ties;
}

const othersIn = (sight, { rows }) => rows.filter((row) => row.person_id !== sight.viewerId && sight.sees(row.side));

const encodeFace = encoderFor((hena, row) =>
  Object.assign(presentAuthor(hena, row), { here_now: Boolean(row.here_now) }),
);

const encodeCard = encoderFor((hena, row) =>
  Object.assign(presentPerson(hena, row), {
    here_now: Boolean(row.here_now),
    following: row.following,
    follows_you: row.follows_you,
    my_like: row.my_like,
    posts: row.posts
      .filter((post, place) => !row.person_reported && !(row.reported_places & (1 << place)))
      .map((post) => ({
        id: post.id,
        text: post.text,
        photo: hena.photoLinks.present(post.photo),
        created_at: iso(post.created_at),
      })),
  }),
);

const cardFor = (sight, ties, { person_id: id, posts }) => ({
  person_reported: sight.hasReported(id),
  following: ties.following.has(id),
  follows_you: ties.follows_you.has(id),
  my_like: ties.likes.get(id) ?? null,
  reported_places: posts.reduce((bits, post, place) => bits | (sight.hasReported(post.id) << place), 0),
});

/** The head of a wall: its encoded `faces`, and how many others there are. */
export async function describeFaces(hena, sight, venueId) {
  const others = othersIn(sight, await crowdAt(hena, venueId));
  const encode = (row) => encodeFace(hena, row, { person_reported: sight.hasReported(row.person_id) });
  return {
    faces: others.slice(0, FACES).map(encode),
    people_count: others.length,
    here_count: others.filter((row) => row.here_now).length,
  };
}

export async function readFaces(hena, viewer, venueId) {
  requirePresence(hena, viewer, venueId);
  const { faces, ...counts } = await describeFaces(hena, await sightOf(hena.db, viewer.id), venueId);
  return encodeReply({ faces }, counts);
}

async function readCards(hena, viewer, venueId, belongs) {
  requirePresence(hena, viewer, venueId);
  const crowd = await crowdWithPostsAt(hena, venueId);
  const sight = await sightOf(hena.db, viewer.id);
  const ties = await readTies(hena, viewer.id, venueId);
  const dealt = othersIn(sight, crowd).filter((row) => belongs(row, ties));
  return dealt.slice(0, CARDS).map((row) => encodeCard(hena, row, cardFor(sight, ties, row)));
}

export const readDeck = async (hena, viewer, venueId) =>
  encodeReply({ people: await readCards(hena, viewer, venueId, () => true) });

/** The encoded cards of those still present whom the viewer has neither liked nor passed. */
export const readUndecided = (hena, viewer, venueId) =>
  readCards(hena, viewer, venueId, (row, ties) => row.present && !ties.likes.has(row.person_id));
