import { join } from 'node:path';
import { openDatabase } from '../platform/database/index.js';
import { openFiles } from '../platform/files.js';

// A backup is a folder: one JSON line per row, the photos, and a manifest that is written last.
export const manifestPath = (dir) => join(dir, 'manifest.json');
export const tablesPath = (dir) => join(dir, 'tables');
export const tablePath = (dir, table) => join(tablesPath(dir), `${table}.jsonl`);
export const photosPath = (dir) => join(dir, 'photos');
export const openPhotos = (dir) => openFiles({ dataDir: dir }, 'photos');

export async function countRows(query, table) {
  const counting = query.selectFrom(table).select((eb) => eb.fn.countAll().as('count'));
  return (await counting.executeTakeFirst()).count;
}

/** Hena's tables, each with the number of rows that a new database holds. Read from one, so it follows the migrations. */
export async function freshTables() {
  const db = await openDatabase({ memory: true });
  try {
    const counts = new Map();
    for (const { name } of await db.query.introspection.getTables()) counts.set(name, await countRows(db.query, name));
    counts.delete('migrations');
    return counts;
  } finally {
    await db.close();
  }
}
