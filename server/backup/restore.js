import { open, readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { MIGRATIONS } from '../platform/migrations/index.js';
import { SetupError } from '../platform/setupError.js';
import { countRows, freshTables, manifestPath, openPhotos, photosPath, tablePath } from './layout.js';

const ROWS_PER_INSERT = 500;

const damaged = (what) => new SetupError(`The backup is damaged, and nothing was restored: ${what}`);

async function readManifest(dir) {
  const manifest = await readFile(manifestPath(dir), 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  if (!manifest?.rows || !(manifest.migrations >= 1)) {
    throw new SetupError(`${dir} is not a finished backup of Hena: it has no readable manifest.json.`);
  }
  if (manifest.migrations > MIGRATIONS.length) {
    throw new SetupError('This backup was made by a newer release of Hena. Upgrade Hena to restore it.');
  }
  return manifest;
}

async function requireUnused(query, fresh) {
  for (const [table, count] of fresh) {
    if (table === 'settings' || (await countRows(query, table)) === count) continue;
    throw new SetupError(`This storage is not empty: it holds ${table}. Restore into a new data folder or database.`);
  }
}

/** Runs `work` with references checked only afterwards, so that rows can arrive in any order. */
async function checkingReferencesLast({ kind, query }, work) {
  if (kind === 'sqlite') return sql`pragma defer_foreign_keys = on`.execute(query).then(work);
  const { rows: references } = await sql`
    select format('alter table %s alter constraint %I', conrelid::regclass, conname) as altering from pg_constraint
    where contype = 'f' and not condeferrable and connamespace = to_regnamespace(quote_ident(current_schema()))
  `.execute(query);
  async function alterAll(timing) {
    for (const { altering } of references) await sql.raw(`${altering} ${timing}`).execute(query);
  }
  await alterAll('deferrable initially deferred');
  await work();
  await sql`set constraints all immediate`.execute(query);
  await alterAll('not deferrable');
}

async function* batchesOf(path) {
  let batch = [];
  try {
    for await (const line of (await open(path)).readLines()) {
      if (batch.push(JSON.parse(line)) < ROWS_PER_INSERT) continue;
      yield batch;
      batch = [];
    }
  } catch {
    throw damaged(`${path} cannot be read.`);
  }
  if (batch.length > 0) yield batch;
}

async function loadTables(query, dir, rowCounts) {
  const tables = Object.keys(rowCounts);
  // The rows that migrations add give way to the backup's own.
  for (const table of tables) await query.deleteFrom(table).execute();
  for (const table of tables) {
    for await (const rows of batchesOf(tablePath(dir, table))) await query.insertInto(table).values(rows).execute();
    const count = await countRows(query, table);
    if (count !== rowCounts[table]) throw damaged(`${table} has ${count} rows of ${rowCounts[table]}.`);
  }
}

/** Rebuilds the schema as the backup knew it, loads the rows, and migrates them as any upgrade would. */
async function rebuild(tx, dir, manifest, fresh) {
  const { query } = tx;
  await requireUnused(query, fresh);
  for (const table of fresh.keys()) {
    const dropping = query.schema.dropTable(table);
    await (tx.kind === 'postgres' ? dropping.cascade() : dropping).execute();
  }
  for (const migration of MIGRATIONS.slice(0, manifest.migrations)) await migration(query, tx.kind);
  await checkingReferencesLast(tx, () => loadTables(query, dir, manifest.rows));
  for (const migration of MIGRATIONS.slice(manifest.migrations)) await migration(query, tx.kind);
}

/** Loads a backup into unused storage, all of it or none. No server may be running on that storage. */
export async function restore({ db, photoStore }, dir) {
  const manifest = await readManifest(dir);
  const fresh = await freshTables();
  await requireUnused(db.query, fresh);
  const names = (await readdir(photosPath(dir)).catch(() => [])).filter((name) => !name.startsWith('.'));
  if (names.length < manifest.photo_files) throw damaged(`${names.length} photo files of ${manifest.photo_files}.`);

  const photos = openPhotos(dir);
  // When only the database moves, the photo store is the live one, and a failure must not empty it.
  const added = [];
  try {
    for (const name of names) {
      if (!(await photoStore.get(name))) added.push(name);
      await photoStore.put(name, await photos.get(name));
    }
    await db.transaction(['migrations'], (tx) => rebuild(tx, dir, manifest, fresh));
  } catch (error) {
    await photoStore.remove(added);
    throw error;
  }
  return manifest;
}
