import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { metresBetween, offsetBy } from '../../../rules/geo.js';
import { HOUR, MINUTE } from '../../../rules/limits.js';
import { dumpTables, tracesOf } from '../../testing/traces.js';
import { createWorld } from '../../testing/world.js';
import { checkIn } from '../checkIn.js';
import { indexVenues } from '../venueIndex.js';

test('the index picks the nearest centre whose radius holds the fix', () => {
  const point = fc
    .tuple(fc.integer({ min: -200, max: 200 }), fc.integer({ min: -200, max: 200 }))
    .map((step) => offsetBy({ lat: 30, lng: 31 }, ...step));
  const venue = fc
    .tuple(point, fc.integer({ min: 30, max: 150 }))
    .map(([centre, radius]) => ({ ...centre, radius_m: radius }));
  const property = fc.property(fc.array(venue), point, (venues, fix) => {
    const holding = venues
      .filter((each) => metresBetween(each, fix) <= each.radius_m)
      .map((each) => metresBetween(each, fix));
    const found = indexVenues(venues).venueAt(fix);
    assert.equal(found ? metresBetween(found, fix) : Infinity, Math.min(...holding));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('leaving closes every wall route and the socket at once; a rough fix changes nothing', async (t) => {
  const world = await createWorld(t);
  const [stays, leaves] = await world.visitors('Stays', 'Leaves');
  const post = await stays.pin('first');
  const socket = await leaves.listen();
  assert.equal((await leaves.post('/here', { lat: 0, lng: 0, accuracy: 101 })).status, 'locating');
  await leaves.wall();

  assert.deepEqual(await leaves.goTo(world.cafe, 51), { status: 'none', venue: null });
  await stays.pin('second');
  assert.deepEqual(
    (await socket.heard()).map(({ name }) => name),
    ['wall:left'],
  );
  assert.equal((await socket.join(world.cafe.id)).ok, false);
  for (const request of [
    ...['wall', 'faces', 'people', 'match-deck'].map((page) => ['GET', `/venues/${world.cafe.id}/${page}`]),
    ['GET', `/posts/${post.id}`],
    ['POST', '/posts', { venue_id: world.cafe.id, text: 'x', anonymous: false }],
    ['POST', `/posts/${post.id}/comments`, { text: 'x', anonymous: false }],
    ['PUT', `/posts/${post.id}/reaction`, { emoji: '👍' }],
    ['POST', '/openers', { to_id: stays.id, venue_id: world.cafe.id, text: 'x' }],
  ]) {
    await leaves.refused('403 not_present', ...request);
  }
  await leaves.goTo(await world.venue());
  await leaves.refused('404 not_found', 'GET', `/posts/${post.id}`);
});

test('a silent phone loses its badge at 10 minutes, its wall at 20 and its card at 3 hours', async (t) => {
  const world = await createWorld(t);
  const [watcher, silent] = await world.visitors('Watcher', 'Silent');
  const socket = await silent.listen();
  const badgesAfter = async (ms) => {
    await world.advance(ms);
    await watcher.goTo(world.cafe);
    return (await watcher.deck()).map((card) => card.here_now);
  };
  assert.deepEqual(await badgesAfter(10 * MINUTE - 1), [true]);
  assert.deepEqual(await badgesAfter(1), [false]);
  await badgesAfter(10 * MINUTE - 1);
  await silent.wall();
  await badgesAfter(1);
  await watcher.pin('unheard');
  assert.deepEqual(await socket.heard('post:new'), []);
  await silent.refused('403 not_present', 'GET', `/venues/${world.cafe.id}/wall`);
  assert.deepEqual(await badgesAfter(3 * HOUR - 20 * MINUTE - 1), [false]);
  assert.deepEqual(await badgesAfter(1), []);
  assert.equal((await dumpTables(world.hena.db)).presences.length, 1);
});

test('the deck goes by distance from the centre, wherever the viewer claims to be', async (t) => {
  const world = await createWorld(t);
  const [viewer, edge, centre] = await world.visitors('Viewer', 'Edge', 'Centre');
  await edge.goTo(world.cafe, 45);
  for (const east of [0, 45]) {
    await viewer.goTo(world.cafe, east);
    assert.deepEqual(
      (await viewer.deck()).map(({ id }) => id),
      [centre.id, edge.id],
    );
  }
});

test('outside the demo, mocked fixes and impossible jumps are refused', async (t) => {
  const world = await createWorld(t);
  const traveller = await world.visitor('Traveller');
  const far = await world.venue(offsetBy(world.cafe, 0, 180_000));
  const fix = (more) =>
    checkIn({ ...world.hena, config: { demo: false } }, traveller, { ...far, accuracy: 5, ...more });
  await assert.rejects(fix(), /location_jumped/);
  await world.advance(13 * MINUTE);
  await assert.rejects(fix({ mocked: true }), /location_mocked/);
  assert.equal((await fix()).venue.id, far.id);
});

test('after a full visit no submitted coordinate is in the database, the data folder or the log', async (t) => {
  const world = await createWorld(t);
  const [me, other] = await world.visitors('Me', 'Other');
  const inside = offsetBy(world.cafe, 12.3, -7.7);
  const outside = offsetBy(world.cafe, 412.3, 97.7);
  await me.post('/here', { ...inside, accuracy: 9 });
  await me.comment(await me.pin('hello'), 'again');
  await me.chatWith(other);
  await me.refused('400 invalid_field', 'POST', '/here', inside);
  await me.post('/here', { ...outside, accuracy: 9 });

  assert.ok((await tracesOf(world, String(world.cafe.lng))).includes('venues'));
  for (const degrees of [inside, outside].flatMap(Object.values)) {
    const stored = Buffer.alloc(8);
    stored.writeDoubleBE(degrees);
    for (const needle of [String(degrees).slice(0, 8), stored]) assert.deepEqual(await tracesOf(world, needle), []);
  }
});
