import { sql } from 'kysely';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/refusal.js';
import { isInDeck, requirePresence, venueOf } from '../presence/access.js';
import { maySeePerson } from '../safety/visibility.js';

const follows = (followerId, followeeId) =>
  sql`exists (select 1 from follows where follower_id = ${followerId} and followee_id = ${followeeId})`;

/** Whether a row of `likes` still counts: a pass is forgotten. */
export const isRemembered = (now) => sql`(forget_at is null or forget_at > ${now})`;

const likeBetween = (fromId, toId, now) =>
  sql`(select kind from likes where from_id = ${fromId} and to_id = ${toId} and ${isRemembered(now)})`;

const ME = sql.ref('me.id');
const THEM = sql.ref('them.id');
const linesBetween = sql`((openers.from_id = me.id and openers.to_id = them.id) or (openers.from_id = them.id and openers.to_id = me.id))`;

const pair = (q, $) =>
  q
    .selectFrom(['users as me', 'users as them'])
    .where('me.id', '=', $.viewerId)
    .where('them.id', '=', $.otherId)
    .where('me.status', '=', 'active')
    .where('them.status', '=', 'active');

const findPair = statement((q, $) =>
  pair(q, $).select([
    'me.gender as my_gender',
    'them.gender as their_gender',
    sql`(${maySeePerson(ME, 'them')} and exists (select 1 from presences
      where venue_id = ${$.venueId} and user_id = them.id and ${isInDeck('presences', $.now)}))`.as('in_deck'),
    sql`(${follows(ME, THEM)} and ${follows(THEM, ME)})`.as('mutual_follow'),
    likeBetween(ME, THEM, $.now).as('my_like'),
    likeBetween(THEM, ME, $.now).as('their_like'),
    sql`(select id from matches where user_id = me.id and other_id = them.id)`.as('match_id'),
    sql`(select id from chat_members join chats on chats.id = chat_id
      where user_id = me.id and other_id = them.id and state = 'active' and ends_at > ${$.now})`.as('chat_id'),
    sql`(select id from openers where ${linesBetween} and state = 'pending' and expires_at > ${$.now})`.as('opener_id'),
  ]),
);

const findEncounter = statement((q, $) =>
  pair(q, $)
    .select('them.id')
    .where(
      sql`(exists (select 1 from openers where ${linesBetween} and state <> 'ended') or (${maySeePerson(ME, 'them')} and (
        exists (select 1 from presences mine join presences theirs on theirs.venue_id = mine.venue_id
          where mine.user_id = me.id and theirs.user_id = them.id)
        or exists (select 1 from posts where author_id = them.id and venue_id = ${$.venueId} and anonymous = 0 and state = 'shown')
        or exists (select 1 from comments where author_id = them.id and anonymous = 0 and venue_id = ${$.venueId}))))`,
    ),
);

function aboutPair(hena, viewer, otherId) {
  if (otherId === viewer.id) throw new Refusal('own_target');
  return { viewerId: viewer.id, otherId, venueId: venueOf(hena, viewer)?.id, now: hena.clock.now() };
}

/** Everything between the viewer and another user; empty if either is not active. Lock both ids before acting on it. */
export const findRelation = async (hena, db, viewer, otherId) =>
  (await db.one(findPair, aboutPair(hena, viewer, otherId))) ?? {};

/** Starting anything new needs the other in the viewer's deck, or their super like. */
export function requireReach(hena, viewer, relation, venueId) {
  if (relation.their_like === 'super') return;
  requirePresence(hena, viewer, venueId);
  if (!relation.in_deck) throw new Refusal('person_unavailable');
}

/** Blocking and reporting need less, so that they still work after leaving: any way of having come across the other. */
export async function requireAcquaintance(hena, db, viewer, otherId) {
  const relation = await findRelation(hena, db, viewer, otherId);
  if (relation.match_id || relation.chat_id || relation.their_like === 'super') return;
  if (!(await db.one(findEncounter, aboutPair(hena, viewer, otherId)))) throw new Refusal('person_unavailable');
}
