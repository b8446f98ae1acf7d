import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { CHAT_LIFE, MINUTE } from '../../../rules/limits.js';
import { unseal } from '../../platform/cipher.js';
import { readEvidence } from '../../safety/evidence.js';
import { dumpTables, filesUnder, tracesOf } from '../../testing/traces.js';
import { createWorld } from '../../testing/world.js';

test('through sends, retries, drops, blocks and clock jumps, acknowledged messages stay whole until the end', async (t) => {
  const world = await createWorld(t);
  const step = fc.record({
    act: fc.oneof(
      { arbitrary: fc.constantFrom('send', 'burst', 'drop', 'retry'), weight: 12 },
      { arbitrary: fc.constant('jump'), weight: 3 },
      fc.constant('block'),
    ),
    side: fc.nat(1),
    amount: fc.nat(90),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 20 }), async (steps) => {
    const pair = await world.visitors('A', 'B');
    const chat = await pair[0].chatWith(pair[1]);
    const path = `/chats/${chat.id}/messages`;
    const sent = [];
    const acknowledged = new Map();
    let over = false;

    const draft = (side) => sent[sent.push({ side, text: `m${sent.length}`, client_id: randomUUID() }) - 1];
    async function send({ side, ...body }, mayRace) {
      const { status, body: reply } = await pair[side].call('POST', path, body);
      if (!mayRace || over) assert.equal(status, over ? 404 : 200);
      if (status !== 200) return;
      assert.equal(reply.message.seq, acknowledged.get(body.text) ?? reply.message.seq);
      acknowledged.set(body.text, reply.message.seq);
    }
    const acts = {
      send: ({ side }) => send(draft(side)),
      burst: () => Promise.all([draft(0), draft(1), draft(0)].flatMap((message) => [send(message), send(message)])),
      drop: ({ side }) => draft(side),
      retry: ({ amount }) => sent.length > 0 && send(sent[amount % sent.length]),
      async jump({ amount }) {
        await world.advance(amount * MINUTE);
        over ||= world.clock.now() >= Date.parse(chat.ends_at);
      },
      async block({ side }) {
        await Promise.all([
          send(draft(1 - side), true),
          pair[side].call('POST', '/blocks', { user_id: pair[1 - side].id }),
        ]);
        over = true;
      },
    };

    for (const each of steps) {
      await acts[each.act](each);
      const inOrder = [...acknowledged].sort((a, b) => a[1] - b[1]).map(([text]) => text);
      for (const person of pair) {
        if (over) await person.refused('404 chat_gone', 'GET', path);
        else assert.deepEqual(await person.texts(chat), ['Hello', 'Hi', ...inOrder]);
      }
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 12 });
});

for (const [when, pass] of [
  ['while the server runs', (world) => world.advance(CHAT_LIFE)],
  ['while the server is down', (world) => world.restart(CHAT_LIFE)],
]) {
  test(`a copy of the database is unreadable once the deadline passes ${when}`, async (t) => {
    const world = await createWorld(t);
    const [a, b] = await world.visitors('A', 'B');
    const chat = await a.chatWith(b, 'secret line', 'secret answer');
    await a.say(chat, 'secret message');
    const copy = await dumpTables(world.hena.db);
    const key = readFileSync(filesUnder(join(world.dataDir, 'keys'))[0]);
    assert.match(unseal(key, copy.messages[0].sealed), /^secret /);
    assert.deepEqual(await tracesOf(world, 'secret '), []);

    await pass(world);
    for (const needle of ['secret ', key, key.toString('base64'), key.toString('hex')])
      assert.deepEqual(await tracesOf(world, needle), []);
    assert.equal(await world.hena.keys.get(copy.chats[0].key_id), undefined);
    const { chats, messages, openers, chat_members: members } = await dumpTables(world.hena.db);
    assert.deepEqual([chats, messages, openers, members, (await b.inbox()).chats], [[], [], [], [], []]);
  });
}

test('reading changes nothing that the other side can observe, and strangers see no chat', async (t) => {
  const world = await createWorld(t);
  const [a, b, stranger] = await world.visitors('A', 'B', 'Stranger');
  const chat = await a.chatWith(b);
  const { seq } = await a.say(chat, 'read me');
  const socket = await a.listen(null);
  const view = () => Promise.all([a.inbox(), a.get(`/chats/${chat.id}/messages`)]);
  const before = await view();
  assert.equal((await b.inbox()).chats[0].unread, 1);
  await b.put(`/chats/${chat.id}/read`, { seq });
  assert.equal((await b.inbox()).chats[0].unread, 0);
  assert.deepEqual([await view(), await socket.heard()], [before, []]);
  await stranger.refused('404 chat_gone', 'GET', `/chats/${chat.id}/messages`);
  await stranger.refused('404 chat_gone', 'POST', '/reports', {
    target_type: 'message',
    target_id: before[1].messages[0].id,
    reason: 'spam',
  });
});

test('delete for me silences a chat, which returns without its past when I write', async (t) => {
  const world = await createWorld(t);
  const [a, b] = await world.visitors('A', 'B');
  const chat = await a.chatWith(b);
  await a.delete(`/chats/${chat.id}`);
  const socket = await a.listen(null);
  await b.say(chat, 'still there?');
  assert.deepEqual([await socket.heard(), (await a.inbox()).chats], [[], []]);
  await a.say(chat, 'back');
  assert.deepEqual([await a.texts(chat), (await b.texts(chat)).length], [['back'], 4]);
});

test('blocking first does not destroy the evidence: the last eleven messages outlive the chat', async (t) => {
  const world = await createWorld(t);
  const [pest, target] = await world.visitors('Pest', 'Target');
  const chat = await pest.chatWith(target);
  for (let n = 1; n <= 12; n += 1) await pest.say(chat, `m${n}`);
  await pest.post('/blocks', { user_id: target.id });
  assert.deepEqual((await target.inbox()).ended_chats, [{ id: chat.id, ends_at: chat.ends_at, reported: false }]);
  await target.post(`/chats/${chat.id}/report`, { reason: 'harassment' });

  await world.advance(CHAT_LIFE);
  const { messages } = await readEvidence(world.hena, (await dumpTables(world.hena.db)).reports[0]);
  assert.deepEqual(
    messages.map(({ text }) => text),
    Array.from({ length: 11 }, (_, n) => `m${n + 2}`),
  );
});
