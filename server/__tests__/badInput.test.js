import { test } from 'node:test';
import { ROUTES } from '../app.js';
import { tryEveryEvent, tryEveryRoute } from '../testing/badInput.js';
import { createWorld } from '../testing/world.js';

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
  const ids = things.map(({ id }) => id);
  const sampling = { seed: 5, numRuns: 40 };
  await tryEveryRoute({ me, stranger: () => world.visitor('Stranger'), ids }, sampling);
  await tryEveryEvent(await friend.listen(null), sampling);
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
