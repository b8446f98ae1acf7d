import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '../../rules/limits.js';
import { createPostgresDatabase } from '../testing/databases.js';
import { eventually } from '../testing/programs.js';
import { relayTo } from '../testing/relay.js';
import { createWorld } from '../testing/world.js';

test('PostgreSQL going away or falling silent gives 503, and Hena recovers by itself', async (t) => {
  const database = await createPostgresDatabase();
  const line = await relayTo(database.url);
  const world = await createWorld(t, { databaseUrl: line.url, queryTimeout: 5 * SECOND });
  t.after(database.drop);
  const nour = await world.visitor('Nour');
  await nour.pin('Before');

  for (const trouble of ['cut', 'silent']) {
    await line.during(trouble, () =>
      Promise.all([
        nour.refused('503 unavailable', 'GET', '/health'),
        nour.refused('503 unavailable', 'POST', '/posts', { venue_id: world.cafe.id, text: 'Lost', anonymous: false }),
      ]),
    );
    const { posts } = await eventually(() => nour.wall());
    assert.deepEqual(
      posts.map(({ text }) => text),
      ['Before'],
    );
  }
});
