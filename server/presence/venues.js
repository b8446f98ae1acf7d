import { randomUUID } from 'node:crypto';
import { readSetting, writeSetting } from '../platform/settings.js';
import { announceLeaving } from './announce.js';
import { fadePresences } from './fading.js';
import { indexVenues } from './venueIndex.js';

const REVISION = 'venues_revision';

/** Loads the active venues into `hena.venues`. */
export async function loadVenues(hena) {
  const revision = await readSetting(hena.db, REVISION);
  const venues = await hena.db.query
    .selectFrom('venues')
    .select(['id', 'name', 'lat', 'lng', 'radius_m'])
    .where('active', '=', 1)
    .execute();
  hena.venues = { ...indexVenues(venues), revision };
}

/** Call after changing the `venues` table: every instance reloads it, and a closed venue is emptied. */
export async function publishVenues(hena) {
  const { db } = hena;
  await writeSetting(db, REVISION, randomUUID());
  await loadVenues(hena);
  hena.live.announce('venues:changed');
  const closed = db.query.selectFrom('venues').select('id').where('active', '=', 0);
  await announceLeaving(hena, await fadePresences(db.query).where('venue_id', 'in', closed).execute());
}

export const reloadChangedVenues = {
  name: 'reload changed venues',
  dueAt: async (hena) => ((await readSetting(hena.db, REVISION)) === hena.venues.revision ? undefined : 0),
  run: loadVenues,
};
