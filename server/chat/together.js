import { sql } from 'kysely';
import { statement } from '../platform/database/statement.js';
import { isHereNow, notFaded } from '../presence/access.js';
import { maySeePerson } from '../safety/visibility.js';

/** Whether the viewer and the user in `users` are both here now at one venue: no more than the deck would show. */
export const areTogether = (viewerId, now) =>
  sql`(${maySeePerson(viewerId, 'users')} and exists (
    select 1 from presences mine join presences theirs on theirs.venue_id = mine.venue_id
    where mine.user_id = ${viewerId} and theirs.user_id = users.id and ${isHereNow('mine', now)} and ${isHereNow('theirs', now)}))`;

const findPartnersAt = statement((q, $) =>
  q
    .selectFrom('chat_members')
    .innerJoin('chats', 'chats.id', 'chat_members.chat_id')
    .innerJoin('presences', 'presences.user_id', 'chat_members.other_id')
    .innerJoin('users', 'users.id', 'chat_members.user_id')
    .select(['chat_members.other_id', maySeePerson(sql.ref('chat_members.other_id'), 'users').as('sees_them')])
    .where('chat_members.user_id', '=', $.userId)
    .where('chats.state', '=', 'active')
    .where('presences.venue_id', '=', $.venueId)
    .where(notFaded('presences')),
);

/** After a user's presence at a venue changed. Partners elsewhere hear nothing, or they could time the user's movements. */
export async function announceTogether({ db, live }, userId, venueId) {
  const partners = await db.all(findPartnersAt, { userId, venueId });
  if (partners.length > 0) live.toUser(userId, 'inbox:changed');
  for (const partner of partners) if (partner.sees_them) live.toUser(partner.other_id, 'inbox:changed');
}
