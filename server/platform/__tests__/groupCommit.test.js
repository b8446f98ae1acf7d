import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { openDatabase } from '../database/index.js';

/** `stored()` reads through a connection of its own, so it sees only what has been committed. */
async function openNotes(t) {
  const dataDir = await mkdtemp(join(tmpdir(), 'hena-'));
  const db = await openDatabase({ dataDir });
  await sql`create table notes (body)`.execute(db.query);
  const reader = new Database(join(dataDir, 'hena.sqlite'), { readonly: true });
  t.after(async () => {
    reader.close();
    await db.close();
    await rm(dataDir, { recursive: true });
  });
  const note = (body, then) =>
    db.transaction([], (tx) => tx.query.insertInto('notes').values({ body }).execute().then(then));
  return { db, note, stored: () => reader.prepare('select body from notes').pluck().all() };
}

test('of transactions made at once, each is answered once committed, and a failed one takes nothing with it', async (t) => {
  const { note, stored } = await openNotes(t);
  const numbers = Array.from({ length: 150 }, (_, number) => number);
  const fails = (number) => number % 7 === 0;
  await Promise.all(
    numbers.map((number) =>
      fails(number)
        ? assert.rejects(
            note(number, () => Promise.reject(new Error(`No ${number}`))),
            { message: `No ${number}` },
          )
        : note(number).then(() => assert.ok(stored().includes(number))),
    ),
  );
  assert.deepEqual(
    stored(),
    numbers.filter((number) => !fails(number)),
  );
});

test('when the disk fills, exactly the acknowledged transactions are stored, and later ones work', async (t) => {
  const { db, note, stored } = await openNotes(t);
  await sql`pragma max_page_count = 1000`.execute(db.query);
  const bodies = ['before', Buffer.alloc(8_000_000), 'after'];
  const results = await Promise.allSettled(bodies.map((body) => note(body)));
  assert.equal(results[1].reason.code, 'SQLITE_FULL');
  await note('later');
  assert.deepEqual(stored(), [...bodies.filter((_, index) => results[index].status === 'fulfilled'), 'later']);
});
