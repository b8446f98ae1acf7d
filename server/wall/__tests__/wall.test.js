import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { HOUR } from '../../../rules/limits.js';
import { createWorld } from '../../testing/world.js';
import { pickTemplate } from '../prompts.js';

test('posts reach their own wall live, once, and page newest first', async (t) => {
  const world = await createWorld(t);
  const [a, b] = await world.visitors('A', 'B');
  const elsewhere = await world.venue();
  const [near, far] = [await b.listen(), await (await world.visitor('C', { at: elsewhere })).listen(elsewhere)];
  const retry = { client_id: randomUUID() };
  const [first, again] = await Promise.all([a.pin('0', retry), a.pin('0', retry)]);
  assert.equal(again.id, first.id);
  assert.deepEqual(await near.heard('post:new'), [{ post: { ...first, mine: false } }]);
  assert.deepEqual(await far.heard(), []);

  for (let n = 1; n < 35; n += 1) await [a, b][n % 2].pin(String(n));
  const top = await a.wall();
  const rest = await a.get(`/venues/${world.cafe.id}/wall?before=${top.next}`);
  assert.deepEqual([top.posts.length, rest.next], [30, null]);
  assert.deepEqual(
    [...top.posts, ...rest.posts].map(({ text }) => Number(text)),
    [...Array(35).keys()].reverse(),
  );
});

test('20 posts an hour holds against simultaneous posts and against deleting', async (t) => {
  const world = await createWorld(t);
  const me = await world.visitor('Me');
  const body = { venue_id: world.cafe.id, text: 'x', anonymous: false };
  const replies = await Promise.all(Array.from({ length: 25 }, () => me.call('POST', '/posts', body)));
  const made = replies.filter(({ status }) => status === 200);
  assert.equal(made.length, 20);
  await me.delete(`/posts/${made[0].body.post.id}`);
  await me.refused('429 post_limit', 'POST', '/posts', body);
  await world.advance(HOUR);
  await me.goTo(world.cafe);
  await me.post('/posts', body);
});

test('comments have one level of replies, reactions are counts, and only authors delete', async (t) => {
  const world = await createWorld(t);
  const [a, b] = await world.visitors('A', 'B');
  const post = await a.pin('👨‍👩‍👧'.repeat(500));
  const comment = await b.comment(post, 'top');
  const reply = await a.comment(post, 'under', { parent_id: comment.id });
  const path = `/posts/${post.id}`;
  await b.refused('400 reply_too_deep', 'POST', `${path}/comments`, {
    text: 'x',
    anonymous: false,
    parent_id: reply.id,
  });
  await b.refused('400 text_too_long', 'POST', `${path}/comments`, { text: 'x'.repeat(301), anonymous: false });
  await b.refused('400 text_empty', 'POST', `${path}/comments`, { text: ' \u200b\0', anonymous: false });

  await b.put(`${path}/reaction`, { emoji: '😂' });
  await Promise.all([a, b].map((each) => each.put(`${path}/reaction`, { emoji: '❤️' })));
  const [seen] = (await b.wall()).posts;
  assert.deepEqual([seen.reactions, seen.my_reaction, seen.comment_count], [{ '❤️': 2 }, '❤️', 2]);
  assert.equal(seen.last_comment_at, reply.created_at);

  await b.refused('404 not_found', 'DELETE', path);
  await a.refused('404 not_found', 'DELETE', `/comments/${comment.id}`);
  await b.delete(`/comments/${comment.id}`);
  assert.deepEqual((await a.get(path)).comments, []);
});

test('the prompt rotates hourly, live, and repeats none of the last ten', async (t) => {
  const world = await createWorld(t);
  const me = await world.visitor('Me');
  const socket = await me.listen();
  const texts = [(await me.wall()).prompt.text];
  for (let quarter = 0; quarter < 4 * 15; quarter += 1) {
    await world.advance(HOUR / 4);
    await me.goTo(world.cafe);
    for (const { prompt } of await socket.heard('prompt:rotate')) {
      assert.equal(Date.parse(prompt.ends_at), world.clock.now() + HOUR);
      assert.ok(!texts.slice(-10).includes(prompt.text));
      texts.push(prompt.text);
    }
  }
  assert.equal(texts.length, 16);
});

test('a small pool of prompts uses the least recent', () => {
  const pool = ['a', 'b', 'c'].map((id) => ({ id, active: 1 }));
  assert.equal(pickTemplate(pool, ['c', 'a']).id, 'b');
  assert.equal(pickTemplate(pool, ['c', 'a', 'b', 'c']).id, 'b');
});
