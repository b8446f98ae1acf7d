import { hash } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import { publishVenues, readAllVenues } from '../../presence/venues.js';
import { record } from '../audit.js';
import { createGrid } from './neighbours.js';
import { readSheet } from './sheet.js';

const ROWS_PER_INSERT = 1000;
const PROGRESS_FROM_ROWS = 5000;

/** Passes on each new whole percentage of a stage, unless the stage is over in a moment. */
function inPercent(onProgress) {
  let told;
  return (stage, done, total) => {
    const percent = Math.floor((100 * done) / total);
    if (total >= PROGRESS_FROM_ROWS && percent !== told) onProgress(stage, (told = percent));
  };
}

// The same row always gets the same id, so it is known again after an edit, or when two people import at once.
const idOf = ({ name, lat, lng }) =>
  hash('sha256', `${name}\n${lat}\n${lng}`).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

async function planImport(db, bytes, onProgress) {
  const ids = new Set();
  const namesakes = createGrid(({ name }) => name.toLowerCase());
  const open = createGrid();
  function remember(venue) {
    ids.add(venue.id);
    namesakes.add(venue);
    if (venue.active) open.add(venue);
  }
  await readAllVenues(db, remember);

  const plan = { venues: [], existing: 0, problems: [], neighbours: [] };
  for await (const { line, lineCount, venue: read, cause } of readSheet(bytes)) {
    onProgress('Reading', line, lineCount);
    const venue = read && { id: idOf(read), ...read, active: 1 };
    if (cause) plan.problems.push({ line, cause });
    else if (ids.has(venue.id) || namesakes.neighbourOf(venue)) plan.existing += 1;
    else {
      const other = open.neighbourOf(venue);
      if (other) plan.neighbours.push({ line, name: venue.name, other: other.name });
      plan.venues.push(venue);
      remember(venue);
    }
  }
  return plan;
}

// Batch by batch, so that visitors' writes get their turn. After an interruption the same file adds the rest.
async function insertVenues(db, venues, onProgress) {
  let added = 0;
  for (let start = 0; start < venues.length; start += ROWS_PER_INSERT) {
    const batch = venues.slice(start, start + ROWS_PER_INSERT);
    const result = await db.query
      .insertInto('venues')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    added += Number(result.numInsertedOrUpdatedRows);
    onProgress('Saving', start + batch.length, venues.length);
    await breathe();
  }
  return added;
}

/**
 * Adds the new venues of a CSV file, or with `preview` only tells what that would do. `existing` counts the rows
 * already there, and `onProgress(stage, percent)` hears how far a long file is.
 */
export async function importVenues(hena, bytes, { preview, moderatorId = null, onProgress = () => {} }) {
  const plan = await planImport(hena.db, bytes, inPercent(onProgress));
  if (preview) return { ...plan, added: plan.venues.length };
  const added = await insertVenues(hena.db, plan.venues, inPercent(onProgress));
  if (added > 0) {
    await record(hena, hena.db, { moderatorId, action: 'venues_imported', detail: `${added} added` });
  }
  await publishVenues(hena);
  return { ...plan, added, existing: plan.existing + plan.venues.length - added };
}
