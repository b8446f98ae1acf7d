import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, SECOND } from '../../../rules/limits.js';
import { createClient } from '../../testing/client.js';
import { createWorld } from '../../testing/world.js';

test('a lone newcomer finds a sample wall, gets a line and a reply, and the samples stay', async (t) => {
  const world = await createWorld(t, { empty: false });
  const [place] = (await world.guest.get('/dev/places')).places;
  const me = await world.visitor('Newcomer', { at: place });
  await world.advance(SECOND);
  await world.advance(15 * SECOND);
  const [line] = (await me.inbox()).openers;
  assert.equal(line.person.sample, true);
  const { chat } = await me.post(`/openers/${line.id}/answer`, { text: 'Tea' });
  await world.advance(2 * SECOND);
  assert.equal((await me.texts(chat)).length, 3);

  await world.advance(4 * HOUR);
  await me.goTo(place);
  const { faces, posts } = await me.wall(place);
  assert.deepEqual([faces.filter((face) => face.here_now && face.sample).length, posts.length], [5, 5]);
});

test('with a key, the demo routes refuse callers who lack it', async (t) => {
  const world = await createWorld(t, { demoKey: 'key' });
  await world.guest.refused('403 not_allowed', 'GET', '/dev/outbox');
  assert.deepEqual(await createClient(world.url, null, { 'x-demo-key': 'key' }).get('/dev/outbox'), { messages: [] });
});
