import { Refusal } from '../platform/refusal.js';
import { requirePresence } from '../presence/access.js';
import { currentPrompt } from './prompts.js';

/** The `wall:join` event. `identify()` gives the socket's user as they stand at that moment. */
export async function joinWall(hena, socket, identify, payload) {
  const venueId = payload?.venue_id;
  if (typeof venueId !== 'string') throw new Refusal('invalid_field', { field: 'venue_id' });
  const viewer = await identify();
  requirePresence(hena, viewer, venueId);
  // Starts the venue's prompt timer if the wall has not been read yet.
  await currentPrompt(hena, venueId);

  hena.live.joinWall(socket, venueId, viewer.language);
  try {
    // A user who left since the first check was taken out of the wall before this socket was in it.
    requirePresence(hena, await identify(), venueId);
  } catch (error) {
    hena.live.leaveWall(viewer.id, venueId);
    throw error;
  }
}
