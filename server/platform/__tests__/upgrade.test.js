import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createPostgresDatabase, POSTGRES_URL } from '../../testing/databases.js';
import { openDatabase } from '../database/index.js';
import { openPostgres } from '../database/postgres.js';
import { openSqlite } from '../database/sqlite.js';
import { MIGRATIONS } from '../migrations/index.js';

const FIRST_RELEASE = 3;
const user = (id) => ({ id, email_hash: id, status: 'active', first_name: id, created_at: 1 });
const item = { anonymous: 0, text: 'أهلًا', created_at: 2 };
const STORED = {
  migrations: [{ number: 1 }, { number: 2 }, { number: 3 }],
  users: [user('author'), user('commenter')],
  venues: [{ id: 'cafe', name: 'Café', lat: 30.5, lng: 31.25, radius_m: 50 }],
  posts: [{ ...item, id: 'post', venue_id: 'cafe', author_id: 'author', state: 'shown' }],
  comments: [{ ...item, id: 'comment', post_id: 'post', author_id: 'commenter' }],
  reactions: [{ post_id: 'post', user_id: 'commenter', emoji: '👍' }],
};

test('a database of the first release opens whole, and its walls notice changes', async (t) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'hena-'));
  const postgres = POSTGRES_URL ? await createPostgresDatabase() : null;
  const old = postgres ? openPostgres(postgres.url, console) : openSqlite(join(dataDir, 'hena.sqlite'));
  await sql`create table migrations (number integer primary key)`.execute(old.query);
  for (const migration of MIGRATIONS.slice(0, FIRST_RELEASE)) await migration(old.query, old.kind);
  for (const [table, rows] of Object.entries(STORED)) await old.query.insertInto(table).values(rows).execute();
  await old.close();

  const { query, close } = await openDatabase({ dataDir, databaseUrl: postgres?.url }, console);
  t.after(async () => {
    await close();
    await postgres?.drop();
    await rm(dataDir, { recursive: true });
  });
  const { migrations, ...tables } = STORED;
  for (const [table, rows] of Object.entries(tables)) {
    const columns = Object.keys(rows[0]);
    assert.deepEqual(await query.selectFrom(table).select(columns).orderBy(columns[0]).execute(), rows);
  }

  await query.updateTable('users').set({ status: 'suspended' }).where('id', '=', 'commenter').execute();
  const revised = await query.selectFrom('revisions').select('venue_id').where('topic', '=', 'posts').execute();
  assert.deepEqual(revised, [{ venue_id: 'cafe' }]);
});
