import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWorld } from '../../testing/world.js';

const textsOn = async (person) => (await person.wall()).posts.map(({ text }) => text);

test('blocking a person hides both named sides, ends what they shared, and leaves anonymous posts', async (t) => {
  const world = await createWorld(t);
  const [a, b] = await world.visitors('A', 'B');
  await a.pin('by a');
  const named = await b.pin('by b');
  await b.pin('unsigned', { anonymous: true });
  const chat = await a.chatWith(b);
  const socket = await b.listen();
  const { block } = await a.post('/blocks', { post_id: named.id });
  assert.equal((await a.post('/blocks', { user_id: b.id })).block.id, block.id);
  assert.deepEqual(await socket.heard('chat:ended'), [{ chat_id: chat.id }]);

  await a.pin('later');
  assert.deepEqual(await socket.heard('post:new'), []);
  assert.deepEqual(
    [await textsOn(a), await textsOn(b)],
    [
      ['later', 'unsigned', 'by a'],
      ['unsigned', 'by b'],
    ],
  );
  assert.deepEqual([await a.deck(), await b.deck(), (await b.wall()).faces], [[], [], []]);
  await b.refused('404 person_unavailable', 'POST', '/likes', { to_id: a.id, kind: 'like' });
  await a.refused('400 own_target', 'POST', '/blocks', { user_id: a.id });

  await a.delete(`/blocks/${block.id}`);
  assert.deepEqual([(await b.deck()).length, (await a.inbox()).chats], [1, []]);
});

test('a reporter sees only "reported", and three different reporters hide a post', async (t) => {
  const world = await createWorld(t);
  const [author, first, second, third, bystander] = await world.visitors(...'ABCDE');
  const post = await author.pin('rude');
  await Promise.all([first, first, first, second].map((each) => each.report('post', post)));
  const [covered] = (await first.wall()).posts;
  assert.deepEqual([covered.reported, covered.text, covered.author], [true, null, null]);
  assert.deepEqual(await textsOn(bystander), ['rude']);

  const socket = await bystander.listen();
  await third.report('post', post);
  assert.deepEqual([await textsOn(bystander), await socket.heard('post:removed')], [[], [{ post_id: post.id }]]);
});
