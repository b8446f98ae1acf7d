import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { suspend } from '../../accounts/standing.js';
import { HOUR } from '../../../rules/limits.js';
import { createWorld } from '../../testing/world.js';

/** Replaces what is random in any run (ids, the prompt, the clock's start) and keeps every other difference. */
function comparable(value, start) {
  const ids = new Map();
  return JSON.stringify(value, (key, inner) => (key === 'prompt' ? undefined : inner))
    .replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, (id) => ids.get(id) ?? ids.set(id, `#${ids.size}`).get(id))
    .replace(/\d{4}-\d\d-\d\dT[\d:.]+Z/g, (time) => Date.parse(time) - start);
}

/** Plays the steps with `authorOf(n)` writing each anonymous item, and gives all that the observer received. */
async function observe(world, steps, authorOf) {
  await world.advance(4 * HOUR);
  const start = world.clock.now();
  world.cafe = await world.venue({ radius_m: 150 });
  const [observer, ghost, ...suspects] = await world.visitors('Observer', 'Ghost', 'X', 'Y');
  for (const [n, person] of [ghost, ...suspects].entries()) await person.goTo(world.cafe, 30 * n);
  const socket = await observer.listen();
  const posts = [await ghost.pin('first')];
  const seen = [];
  const attempt = async (...request) => seen.push((await observer.call(...request)).body);

  for (const [n, { act, who, pick }] of steps.entries()) {
    const [named, post, author] = [suspects[who], posts[pick % posts.length], suspects[authorOf(n)]];
    const acts = {
      post: async () => posts.push(await author.pin(`p${n}`, { anonymous: true })),
      comment: () => author.comment(post, `c${n}`, { anonymous: true }),
      namedPost: () => named.pin(`n${n}`),
      block: () => attempt('POST', '/blocks', { user_id: named.id }),
      beBlocked: () => named.call('POST', '/blocks', { user_id: observer.id }),
      report: () => attempt('POST', '/reports', { target_type: 'post', target_id: post.id, reason: 'spam' }),
      reportPerson: () => attempt('POST', '/reports', { target_type: 'user', target_id: named.id, reason: 'spam' }),
      react: () => attempt('PUT', `/posts/${post.id}/reaction`, { emoji: '👍' }),
      line: () => attempt('POST', '/openers', { to_id: named.id, text: 'Was it you?' }),
    };
    await acts[act]();
    seen.push(await socket.heard());
  }
  await suspend(world.hena, suspects[0].id);
  for (const page of ['wall', 'people', 'match-deck']) await attempt('GET', `/venues/${world.cafe.id}/${page}`);
  for (const path of ['/inbox', ...posts.map(({ id }) => `/posts/${id}`)]) await attempt('GET', path);
  seen.push(await socket.heard());
  socket.close();
  return comparable(seen, start);
}

test('what another user receives does not depend on who wrote the anonymous items', async (t) => {
  const world = await createWorld(t);
  const act = fc.constantFrom(
    'post',
    'comment',
    'namedPost',
    'block',
    'beBlocked',
    'report',
    'reportPerson',
    'react',
    'line',
  );
  const step = fc.record({ act, who: fc.nat(1), pick: fc.nat(9), author: fc.nat(1) });
  const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 16 }), async (steps) => {
    assert.equal(
      await observe(world, steps, (n) => steps[n].author),
      await observe(world, steps, (n) => 1 - steps[n].author),
    );
  });
  await fc.assert(property, { seed: 3, numRuns: 10, endOnFailure: true });
});

test('blocking an anonymous author changes nothing named in the blocker’s view', async (t) => {
  const world = await createWorld(t);
  const [blocker, author] = await world.visitors('Blocker', 'Author');
  await author.pin('named');
  const unsigned = await author.pin('unsigned', { anonymous: true });
  await author.put(`/follows/${blocker.id}`);
  await Promise.all([author.like(blocker), blocker.like(author)]);
  const chat = await blocker.chatWith(author);
  async function namedView() {
    const { posts, ...header } = await blocker.wall();
    return [
      header,
      posts.filter((post) => post.author),
      await blocker.deck(),
      await blocker.inbox(),
      await blocker.get(`/people/${author.id}/contact`),
    ];
  }

  const before = await namedView();
  const { block } = await blocker.post('/blocks', { post_id: unsigned.id });
  assert.deepEqual([block.person, block.excerpt], [null, 'unsigned']);
  assert.deepEqual(await namedView(), before);
  assert.deepEqual([(await blocker.wall()).posts.length, await author.deck()], [1, []]);
  await author.say(chat, 'the chat goes on');
});
