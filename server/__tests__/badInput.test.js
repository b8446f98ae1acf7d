import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ROUTES } from '../app.js';
import { createWorld } from '../testing/world.js';

const CLOSE_THE_ACCOUNT = ['/deletion', '/auth/sign-out', '/mod/accounts/:id/suspend'];

test('generated bad input gets no 5xx on any route or on the socket', async (t) => {
  const world = await createWorld(t);
  const [me, friend, other] = await world.visitors('Me', 'Friend', 'Other');
  await world.hena.db.query.insertInto('moderators').values({ user_id: me.id }).execute();
  const post = await friend.pin('post');
  const things = [
    world.cafe,
    me,
    friend,
    other,
    post,
    await me.comment(post, 'c'),
    await me.chatWith(friend),
    await other.sendLine(me),
  ];
  const id = fc.constantFrom(...things.map((thing) => thing.id));
  const nasty = fc.constantFrom(
    '\0',
    'a\ud800',
    "' or 1=1 --",
    '%',
    '9'.repeat(15),
    'x'.repeat(5000),
    2 ** 53,
    -1,
    1e308,
    null,
  );
  const fitting = (schema) =>
    schema.enum ? fc.constantFrom(...schema.enum) : schema.type === 'boolean' ? fc.boolean() : fc.oneof(id, nasty);
  const object = ({ properties = {}, required = [] } = {}) =>
    fc.record(Object.fromEntries(Object.entries(properties).map(([name, schema]) => [name, fitting(schema)])), {
      requiredKeys: required,
    });

  for (const { method, url, schema } of ROUTES.filter((route) => !CLOSE_THE_ACCOUNT.includes(route.url))) {
    const request = fc.record({
      param: fc.oneof(id, id, fc.constant('nonsense')),
      query: object(schema.querystring),
      body: fc.oneof(object(schema.body), object(schema.body), fc.jsonValue()),
    });
    for (const { param, query, body } of fc.sample(request, { seed: 5, numRuns: 40 })) {
      const path = `${url.replace(/:\w+/g, param)}?${new URLSearchParams(query)}`;
      const { status } = await me.call(method, path, method === 'GET' ? undefined : body);
      assert.ok(status < 500, `${method} ${path.slice(0, 200)} ${JSON.stringify(body).slice(0, 200)} gave ${status}`);
    }
  }
  const socket = await friend.listen(null);
  for (const payload of fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 5, numRuns: 40 })) {
    assert.equal((await socket.emitWithAck('wall:join', payload)).error, 'invalid_field');
  }
});

test('oversized, deeply nested and out-of-range input is refused, and every route needs a token unless open', async (t) => {
  const world = await createWorld(t);
  const me = await world.visitor('Me');
  await me.refused('413 too_large', 'PATCH', '/me', { line: 'x'.repeat(140_000) });
  await me.refused('400 invalid_field', 'PATCH', '/me', { line: JSON.parse('['.repeat(2000) + ']'.repeat(2000)) });
  for (const lat of [91, null, '30'])
    await me.refused('400 invalid_field', 'POST', '/here', { lat, lng: 31, accuracy: 5 });
  for (const { method, url } of ROUTES.filter(({ access }) => access !== 'open')) {
    await world.guest.refused('401 signed_out', method, url.replace(/:\w+/g, me.id));
  }
});
