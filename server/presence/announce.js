import { announceTogether } from '../chat/together.js';
import { hiddenFrom } from '../safety/visibility.js';

/** Tells a wall that someone's face there has changed. */
export async function announceFace(hena, userId, venueId) {
  const except = [userId, ...(await hiddenFrom(hena.db, { author_id: userId, anonymous: 0 }))];
  hena.live.toWall(venueId, 'faces:changed', { venue_id: venueId }, except);
  await announceTogether(hena, userId, venueId);
}

/** Takes the users of these presence rows out of their walls, before anything else can fail, then tells the others. */
export async function announceLeaving(hena, presences) {
  for (const { user_id: userId, venue_id: venueId } of presences) hena.live.leaveWall(userId, venueId);
  for (const { user_id: userId, venue_id: venueId } of presences) await announceFace(hena, userId, venueId);
}
