import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHAT_LIFE, FADE_AFTER, MINUTE, PROMPT_LIFE } from '../../rules/limits.js';
import { openHena } from '../context.js';
import { createWorld } from '../testing/world.js';

const PAIRS = 4;

test('two instances that find the same work due do each piece once', async (t) => {
  const world = await createWorld(t);
  const people = await world.visitors(...Array(2 * PAIRS).fill('Nour'));
  for (let pair = 0; pair < PAIRS; pair += 1) await people[pair].chatWith(people[PAIRS + pair]);
  await people[0].wall();
  const instances = [world.hena, await openHena(world.hena.config, world.hena)];

  const said = [];
  for (const { live } of instances) {
    t.mock.method(live, 'toUser', (userId, event) => said.push([event, userId]));
    t.mock.method(live, 'leaveWall', (userId) => said.push(['wall:left', userId]));
    t.mock.method(live, 'toWallByLanguage', (venueId, event) => said.push([event, venueId]));
  }
  /** Who was sent `event` when both instances ran their jobs, `ms` from now. */
  async function toldAfter(ms, event) {
    said.length = 0;
    world.clock.offset += ms;
    await Promise.all(instances.map(({ jobs }) => jobs.runDue()));
    return said.flatMap(([name, to]) => (name === event ? to : [])).sort();
  }

  try {
    const everyone = people.map(({ id }) => id).sort();
    assert.deepEqual(await toldAfter(FADE_AFTER, 'wall:left'), everyone);
    await world.advance(PROMPT_LIFE - FADE_AFTER - MINUTE);
    await people[0].goTo(world.cafe);
    assert.deepEqual(await toldAfter(MINUTE, 'prompt:rotate'), [world.cafe.id]);
    assert.deepEqual(await toldAfter(CHAT_LIFE, 'chat:ended'), everyone);
    assert.doesNotMatch(world.logged.join(), /job failed/);
  } finally {
    await instances[1].close();
  }
});
