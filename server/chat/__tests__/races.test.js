import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createWorld } from '../../testing/world.js';

const newIds = (count) => Array.from({ length: count }, () => randomUUID());

test('messages sent at once by both sides, each twice, are stored once and numbered without a gap', async (t) => {
  const world = await createWorld(t);
  const pair = await world.visitors('Mona', 'Salma');
  const chat = await pair[0].chatWith(pair[1]);
  const ids = newIds(30);
  const sendAll = () => Promise.all(ids.map((id, index) => pair[index % 2].say(chat, id, { client_id: id })));
  const [sent, repeated] = await Promise.all([sendAll(), sendAll()]);

  assert.deepEqual(repeated, sent);
  sent.sort((a, b) => a.seq - b.seq);
  assert.deepEqual(
    sent.map(({ seq }) => seq),
    ids.map((_, index) => index + 3),
  );
  assert.deepEqual(
    (await pair[1].texts(chat)).slice(2),
    sent.map(({ text }) => text),
  );
});

test('a block amid a stream of messages keeps the acknowledged ones as evidence, and lets no other in', async (t) => {
  const world = await createWorld(t);
  const [mona, salma] = await world.visitors('Mona', 'Salma');
  const chat = await mona.chatWith(salma);
  const send = (text) => salma.call('POST', `/chats/${chat.id}/messages`, { text });
  const early = newIds(20).map(send);
  await early[0];
  await mona.post('/blocks', { user_id: salma.id });
  const messages = world.hena.db.query.selectFrom('messages').select('id');
  const atBlock = (await messages.execute()).length;
  const replies = await Promise.all([...early, send('Too late')]);

  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200, 404]));
  assert.equal(replies.filter(({ status }) => status === 200).length + 2, atBlock);
  assert.equal((await messages.execute()).length, atBlock);
});
