import { createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { photoFiles } from '../photos/photos.js';
import { SetupError } from '../platform/setupError.js';
import { countRows, freshTables, manifestPath, openPhotos, tablePath, tablesPath } from './layout.js';

// Who is where must not outlive the visit. Phones check in again by themselves, and loading rows makes revisions.
const LEFT_OUT = new Set(['presences', 'revisions']);

const ENGINES = {
  sqlite: {
    begin: sql`begin deferred`,
    rowsOf: (query, table) => query.selectFrom(table).selectAll().stream(),
  },
  postgres: {
    begin: sql`begin isolation level repeatable read read only`,
    async *rowsOf(query, table) {
      await sql`declare backup_rows cursor for select * from ${sql.table(table)}`.execute(query);
      for (;;) {
        const { rows } = await sql`fetch 1000 from backup_rows`.execute(query);
        if (rows.length === 0) break;
        yield* rows;
      }
      await sql`close backup_rows`.execute(query);
    },
  },
};

/** Runs `work` on the database as it is at one moment. Unlike `db.transaction`, it holds up no writer. */
const withSnapshot = (db, work) =>
  db.query.connection().execute(async (query) => {
    await ENGINES[db.kind].begin.execute(query);
    try {
      return await work(query, (table) => ENGINES[db.kind].rowsOf(query, table));
    } finally {
      await sql`rollback`.execute(query);
    }
  });

async function writeRows(path, rows) {
  let count = 0;
  async function* lines() {
    for await (const row of rows) {
      count += 1;
      yield `${JSON.stringify(row)}\n`;
    }
  }
  await pipeline(lines, createWriteStream(path, { mode: 0o600, flush: true }));
  return count;
}

async function copyPhotos(ids, from, to) {
  const files = { photo_files: 0, missing_photo_files: 0 };
  for (const name of ids.flatMap(photoFiles)) {
    const bytes = await from.get(name);
    if (bytes) await to.put(name, bytes);
    files[bytes ? 'photo_files' : 'missing_photo_files'] += 1;
  }
  return files;
}

/** Writes the database and the photos, and no chat key, into a new or empty folder. Resolves to the manifest. */
export async function backUp({ db, clock, photoStore }, dir) {
  await mkdir(dir, { recursive: true, mode: 0o700 });
  if ((await readdir(dir)).length > 0) throw new SetupError(`${dir} is not empty. Give each backup its own folder.`);
  await mkdir(tablesPath(dir), { mode: 0o700 });
  const tables = [...(await freshTables()).keys()].filter((table) => !LEFT_OUT.has(table));
  const manifest = { made_at: new Date(clock.now()).toISOString(), rows: {} };

  const photos = await withSnapshot(db, async (query, rowsOf) => {
    manifest.migrations = await countRows(query, 'migrations');
    for (const table of tables) manifest.rows[table] = await writeRows(tablePath(dir, table), rowsOf(table));
    return query.selectFrom('photos').select('id').execute();
  });
  const photoIds = photos.map(({ id }) => id);
  Object.assign(manifest, await copyPhotos(photoIds, photoStore, openPhotos(dir)));
  await writeFile(manifestPath(dir), `${JSON.stringify(manifest, null, 2)}\n`, { mode: 0o600, flush: true });
  return manifest;
}
