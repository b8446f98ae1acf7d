import { sql } from 'kysely';
import { announceEnded, endConversations } from '../chat/ending.js';
import { statement } from '../platform/database/statement.js';
import { userRoom } from '../platform/realtime.js';
import { hiddenFrom } from '../safety/visibility.js';

// Anonymous items are left out: an event on a wall where the user wrote only those would point at them.
const findWallsWithName = statement((q, $) =>
  q
    .selectFrom(
      sql`(select venue_id from presences where user_id = ${$.userId}
    union select venue_id from posts where author_id = ${$.userId} and anonymous = 0
    union select venue_id from comments where author_id = ${$.userId} and anonymous = 0)`.as('walls'),
    )
    .select('venue_id'),
);
const findInboxesWithName = statement((q, $) =>
  q
    .selectFrom(
      sql`(select other_id as id from matches where user_id = ${$.userId}
    union select to_id from likes where from_id = ${$.userId} and kind = 'super')`.as('holders'),
    )
    .select('id'),
);
const changeStatus = statement((q, $) =>
  q.updateTable('users').set({ status: $.to }).where('id', '=', $.userId).where('status', '=', $.from),
);
const deletePresences = statement((q, $) => q.deleteFrom('presences').where('user_id', '=', $.userId));

const findAudience = async (db, userId) => ({
  walls: await db.all(findWallsWithName, { userId }),
  inboxes: await db.all(findInboxesWithName, { userId }),
  except: await hiddenFrom(db, { author_id: userId, anonymous: 0 }),
});

function tell({ live }, { walls, inboxes, except }) {
  for (const wall of walls) live.toWall(wall.venue_id, 'wall:changed', {}, except);
  for (const holder of inboxes) live.toUser(holder.id, 'inbox:changed');
}

/** Refreshes the open screens that show this user's name, photo or line. */
export const announceProfile = async (hena, userId) => tell(hena, await findAudience(hena.db, userId));

/** Takes a user out of sight, inside a transaction that locks their id. Call the result once it has committed. */
export async function withdraw(hena, tx, userId) {
  const audience = await findAudience(tx, userId);
  const ended = await endConversations(tx, userId);
  await tx.run(deletePresences, { userId });
  return () => {
    announceEnded(hena, ended);
    hena.live.disconnect(userRoom(userId));
    tell(hena, audience);
  };
}

/** False if the account was not active. Matches and follows are kept, out of sight, in case it is reinstated. */
export async function suspend(hena, userId) {
  const announce = await hena.db.transaction([userId], async (tx) =>
    (await tx.run(changeStatus, { userId, from: 'active', to: 'suspended' })) ? withdraw(hena, tx, userId) : null,
  );
  announce?.();
  return Boolean(announce);
}

/** False if the account was not suspended. */
export async function reinstate(hena, userId) {
  if (!(await hena.db.run(changeStatus, { userId, from: 'suspended', to: 'active' }))) return false;
  await announceProfile(hena, userId);
  return true;
}
