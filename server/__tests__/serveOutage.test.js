import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { SECOND } from '../../rules/limits.js';
import { createPostgresDatabase, POSTGRES_URL } from '../testing/databases.js';
import { eventually } from '../testing/programs.js';
import { createWorld } from '../testing/world.js';

/** A line to the database that can be cut, or left open and silent. */
async function lineTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const open = new Set();
  let state = 'up';
  const server = createServer((near) => {
    if (state === 'cut') return near.destroy();
    const far = connect(target);
    open.add(near);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => state === 'silent' || to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  function set(next) {
    state = next;
    if (state === 'cut') open.forEach((socket) => socket.destroy());
  }
  return { url: url.href, set };
}

const skip = !POSTGRES_URL && 'needs TEST_DATABASE_URL';

test('PostgreSQL going away or falling silent gives 503, and Hena recovers by itself', { skip }, async (t) => {
  const database = await createPostgresDatabase();
  const line = await lineTo(database.url);
  const world = await createWorld(t, { databaseUrl: line.url, queryTimeout: 5 * SECOND });
  t.after(database.drop);
  const nour = await world.visitor('Nour');
  await nour.pin('Before');

  for (const trouble of ['cut', 'silent']) {
    line.set(trouble);
    await Promise.all([
      nour.refused('503 unavailable', 'GET', '/health'),
      nour.refused('503 unavailable', 'POST', '/posts', { venue_id: world.cafe.id, text: 'Lost', anonymous: false }),
    ]);
    line.set('up');
    const { posts } = await eventually(() => nour.wall());
    assert.deepEqual(
      posts.map(({ text }) => text),
      ['Before'],
    );
  }
});
