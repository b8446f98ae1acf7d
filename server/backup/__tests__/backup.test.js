import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { readConfig } from '../../config.js';
import { openHena, withHena } from '../../context.js';
import { photoFiles } from '../../photos/photos.js';
import { MIGRATIONS } from '../../platform/migrations/index.js';
import { startServer } from '../../start.js';
import { createClient } from '../../testing/client.js';
import { createPostgresDatabase, POSTGRES_URL } from '../../testing/databases.js';
import { createWorld } from '../../testing/world.js';
import { backUp } from '../backup.js';
import { manifestPath, tablePath } from '../layout.js';
import { restore } from '../restore.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));
const KINDS = POSTGRES_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

/** Unused storage, opened, with a `dir` to keep a backup in. */
async function emptyStorage(t, kind) {
  const root = await mkdtemp(join(tmpdir(), 'hena-'));
  const database = kind === 'PostgreSQL' ? await createPostgresDatabase() : null;
  const config = readConfig(
    'demo',
    { data: join(root, 'data'), port: 0, empty: true },
    { DATABASE_URL: database?.url },
  );
  const hena = await openHena(config);
  t.after(async () => {
    await hena.close();
    await database?.drop();
    await rm(root, { recursive: true });
  });
  return { hena, config, dir: join(root, 'backup') };
}

const run = ({ dataDir, databaseUrl }, ...words) =>
  promisify(execFile)(process.execPath, [CLI, ...words, '--data', dataDir], {
    env: { PATH: process.env.PATH, DATABASE_URL: databaseUrl },
  });

async function busyWorld(t, kind) {
  const world = await createWorld(t, kind === 'SQLite' ? { databaseUrl: undefined } : {});
  const [mona, sara] = await world.visitors('Mona', 'Sara');
  const photo = await mona.photo();
  const post = await mona.pin('قهوة "مظبوط"\nيا جماعة\u2028هنا', { photo_id: photo.id });
  await mona.comment(post, 'Thanks', { parent_id: (await sara.comment(post, 'Nice')).id });
  return { world, mona, photo, chat: await mona.chatWith(sara) };
}

async function editManifest(dir, edit) {
  const manifest = JSON.parse(await readFile(manifestPath(dir)));
  await writeFile(manifestPath(dir), JSON.stringify({ ...manifest, ...edit(manifest) }));
}

const rowsOf = ({ db }, table) => db.query.selectFrom(table).selectAll().orderBy('id').execute();

for (const kind of KINDS) {
  const source = KINDS.find((other) => other !== kind) ?? kind;

  test(`a running server's backup of ${source} restores into ${kind}, without chats or presence`, async (t) => {
    const { world, mona, photo, chat } = await busyWorld(t, source);
    const { hena, config, dir } = await emptyStorage(t, kind);
    assert.match((await run(world.hena.config, 'backup', dir)).stdout, /2 photo files/);
    assert.deepEqual((await readdir(dir)).sort(), ['manifest.json', 'photos', 'tables']);
    await run(config, 'restore', dir);

    for (const table of ['users', 'venues', 'posts', 'comments', 'prompt_templates']) {
      assert.deepEqual(new Set(await rowsOf(hena, table)), new Set(await rowsOf(world.hena, table)));
    }
    for (const name of photoFiles(photo.id)) {
      assert.deepEqual(await hena.photoStore.get(name), await world.hena.photoStore.get(name));
    }
    const server = await startServer(config, { clock: world.clock });
    try {
      const back = createClient(server.url, mona.token, { connection: 'close' });
      assert.equal(server.hena.sign('email', 'a'), world.hena.sign('email', 'a'));
      await back.refused('404 chat_gone', 'GET', `/chats/${chat.id}/messages`);
      await back.refused('403 not_present', 'GET', `/venues/${world.cafe.id}/wall`);
      await back.post('/here', { lat: world.cafe.lat, lng: world.cafe.lng, accuracy: 10 });
      assert.match(JSON.stringify(await back.get(`/venues/${world.cafe.id}/wall`)), /مظبوط/);
    } finally {
      await server.http.close();
    }
    await assert.rejects(restore(hena, dir), /not empty/);
    await assert.rejects(backUp(world.hena, dir), /not empty/);
  });

  test(`a backup of ${kind} taken under writes is of one moment, and holds up no writer`, async (t) => {
    const { world, mona } = await busyWorld(t, kind);
    const { hena, dir } = await emptyStorage(t, kind);
    const tables = ['users', 'posts', 'comments'];
    const before = await Promise.all(tables.map((table) => rowsOf(world.hena, table)));

    // The backup stops at the first row that it reads, until the server has taken more writes.
    let meanwhile;
    async function write() {
      await mona.comment(await (await world.visitor('Late')).pin('Too late'), 'Much too late');
    }
    const pausing = {
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        if (result.rows.length > 0) await (meanwhile ??= write());
        return result;
      },
    };
    await withHena(world.hena.config, ({ db, ...rest }) =>
      backUp({ ...rest, db: { kind: db.kind, query: db.query.withPlugin(pausing) } }, dir),
    );

    await restore(hena, dir);
    assert.deepEqual(await Promise.all(tables.map((table) => rowsOf(hena, table))), before);
    assert.equal((await rowsOf(world.hena, 'comments')).length, before[2].length + 1);
  });

  test(`a damaged or newer backup leaves ${kind} empty, and an older one is migrated`, async (t) => {
    const { world, photo } = await busyWorld(t, kind);
    const { hena, dir } = await emptyStorage(t, kind);
    await assert.rejects(restore(hena, dir), /not a finished backup/);
    await backUp(world.hena, dir);
    const posts = await readFile(tablePath(dir, 'posts'), 'utf8');
    const damages = [
      ['', /posts has 0 rows of 1/],
      [posts.slice(0, 20), /cannot be read/],
      [posts.replace(world.cafe.id, 'nowhere'), /foreign key/i],
    ];
    for (const [text, message] of damages) {
      await writeFile(tablePath(dir, 'posts'), text);
      await assert.rejects(restore(hena, dir), message);
      assert.deepEqual(await rowsOf(hena, 'users'), []);
      assert.equal(await hena.photoStore.get(photoFiles(photo.id)[0]), null);
    }
    await writeFile(tablePath(dir, 'posts'), posts);
    await editManifest(dir, () => ({ migrations: MIGRATIONS.length + 1 }));
    await assert.rejects(restore(hena, dir), /newer release/);

    await editManifest(dir, ({ rows }) => ({ migrations: 1, rows: { venues: rows.venues } }));
    await restore(hena, dir);
    assert.equal((await rowsOf(hena, 'venues')).length, 1);
    assert.ok((await rowsOf(hena, 'prompt_templates')).length > 0);
  });

  test(`a ${kind} database from a newer release is refused`, async (t) => {
    const { hena, config } = await emptyStorage(t, kind);
    await hena.db.query
      .insertInto('migrations')
      .values({ number: MIGRATIONS.length + 1 })
      .execute();
    await assert.rejects(openHena(config), /newer release/);
  });
}

test('a data folder without a database is not backed up', async (t) => {
  const { dir } = await emptyStorage(t, 'SQLite');
  await assert.rejects(run({ dataDir: join(dir, 'mistyped') }, 'backup', dir), /There is no database/);
});
