import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWorld } from '../../testing/world.js';

test('someone hears of a follow only when it makes or breaks a mutual one', async (t) => {
  const world = await createWorld(t);
  const [him, her] = [await world.visitor('Him', { gender: 'man' }), await world.visitor('Her')];
  const socket = await him.listen(null);
  async function after(method) {
    await her.ok(method, `/follows/${him.id}`);
    return [(await socket.heard()).length, (await him.get(`/people/${her.id}/contact`)).state];
  }

  assert.deepEqual(await after('PUT'), [0, 'closed']);
  assert.deepEqual(await after('DELETE'), [0, 'closed']);
  await him.put(`/follows/${her.id}`);
  assert.deepEqual(await after('PUT'), [1, 'open']);
  assert.deepEqual(await after('PUT'), [0, 'open']);
  assert.deepEqual(await after('DELETE'), [1, 'closed']);
});
