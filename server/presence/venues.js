import { randomUUID } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import { readSetting, writeSetting } from '../platform/settings.js';
import { announceLeaving } from './announce.js';
import { fadePresences } from './fading.js';
import { indexVenues } from './venueIndex.js';

const REVISION = 'venues_revision';
const ROWS_PER_READ = 5000;

/** Hands every venue to `take`, a page at a time, so that a long list does not hold up the visitors' requests. */
export async function readAllVenues(db, take) {
  let page = [];
  do {
    const after = page.at(-1)?.id ?? '';
    page = await db.query
      .selectFrom('venues')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(ROWS_PER_READ)
      .execute();
    page.forEach(take);
    await breathe();
  } while (page.length === ROWS_PER_READ);
}

/** Loads the active venues into `hena.venues`. Of two loads that overlap, the one that began later counts. */
export async function loadVenues(hena) {
  const begunAt = performance.now();
  const revision = await readSetting(hena.db, REVISION);
  const venues = [];
  await readAllVenues(hena.db, (venue) => venue.active && venues.push(venue));
  if (hena.venues?.begunAt > begunAt) return;
  hena.venues = { ...indexVenues(venues), revision, begunAt };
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
