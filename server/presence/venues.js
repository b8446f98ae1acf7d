import { randomUUID } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import { readSetting, writeSetting } from '../platform/settings.js';
import { announceLeaving } from './announce.js';
import { fadePresences } from './fading.js';
import { indexVenues } from './venueIndex.js';

// A token that stands for the whole table, and then the id of each venue that has been edited since.
const REVISION = 'venues_revision';
export const MOST_EDITS = 200;
const ROWS_PER_READ = 5000;

const wordsOf = (revision = 'first') => revision.split(' ');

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

async function indexAll(db, token) {
  const venues = [];
  await readAllVenues(db, (venue) => venue.active && venues.push(venue));
  return { token, index: indexVenues(venues) };
}

/** Brings `hena.venues` up to date. Of two loads that overlap, the one that began later counts. */
export async function loadVenues(hena) {
  const { db, venues: before } = hena;
  const begunAt = performance.now();
  const revision = await readSetting(db, REVISION);
  const [token, ...ids] = wordsOf(revision);
  const whole = before?.whole?.token === token ? before.whole : await indexAll(db, token);
  const edits = ids.length > 0 ? await db.query.selectFrom('venues').selectAll().where('id', 'in', ids).execute() : [];
  if (hena.venues?.begunAt > begunAt) return;
  hena.venues = { ...whole.index.withEdits(edits), whole, revision, begunAt };
}

/** Updates every instance, and empties those of `venues`, a query, that are closed. */
async function spread(hena, venues) {
  await loadVenues(hena);
  hena.live.announce('venues:changed');
  const closed = venues.select('id').where('active', '=', 0);
  await announceLeaving(hena, await fadePresences(hena.db.query).where('venue_id', 'in', closed).execute());
}

/** Call after changing any rows of the `venues` table: every instance reads it all again. */
export async function publishVenues(hena) {
  await hena.db.transaction([REVISION], (tx) => writeSetting(tx, REVISION, randomUUID()));
  await spread(hena, hena.db.query.selectFrom('venues'));
}

/** Runs `write(tx)`, which adds or changes the one venue `id`, and publishes it at a cost that the others do not add to. */
export async function changeVenue(hena, id, write) {
  await hena.db.transaction([REVISION], async (tx) => {
    await write(tx);
    const words = wordsOf(await readSetting(tx, REVISION));
    await writeSetting(tx, REVISION, words.length > MOST_EDITS ? randomUUID() : [...words, id].join(' '));
  });
  await spread(hena, hena.db.query.selectFrom('venues').where('id', '=', id));
}

export const reloadChangedVenues = {
  name: 'reload changed venues',
  dueAt: async (hena) => ((await readSetting(hena.db, REVISION)) === hena.venues.revision ? undefined : 0),
  run: loadVenues,
};
