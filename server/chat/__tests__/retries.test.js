import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createWorld } from '../../testing/world.js';

const names = async (socket) => (await socket.heard()).map(({ name }) => name);

/** Sends twice. `listener` connects in between, and so has heard nothing of the first, as if its server had died. */
async function retried(send, listener) {
  const once = { client_id: randomUUID() };
  const first = await send(once);
  const socket = await listener.listen(null);
  assert.equal((await send(once)).id, first.id);
  return { first, socket, again: () => send(once) };
}

test('a retried line, answer or first message has the other side fetch its inbox, and rings nothing', async (t) => {
  const world = await createWorld(t);
  const [writer, reader, match] = await world.visitors('Writer', 'Reader', 'Match');
  const line = await retried((once) => writer.sendLine(reader, 'Hello', once), reader);
  assert.deepEqual(await names(line.socket), ['inbox:changed']);

  const answer = async (once) => (await reader.post(`/openers/${line.first.id}/answer`, { text: 'Hi', ...once })).chat;
  assert.deepEqual(await names((await retried(answer, writer)).socket), ['inbox:changed']);

  await match.like(writer);
  const { id } = (await writer.like(match)).match;
  const write = async (once) => (await writer.post(`/matches/${id}/messages`, { text: 'Hi', ...once })).chat;
  assert.deepEqual(await names((await retried(write, match)).socket), ['chat:message', 'inbox:changed']);
});

test('a retried message is delivered again, unless its reader has reported it or moved on', async (t) => {
  const world = await createWorld(t);
  const [writer, reader] = await world.visitors('Writer', 'Reader');
  const chat = await writer.chatWith(reader);
  const afterwards = {
    report: (message) => reader.report('message', message),
    reply: () => reader.say(chat, 'Later'),
    deleteForMe: () => reader.delete(`/chats/${chat.id}`),
  };

  for (const [name, act] of Object.entries(afterwards)) {
    const { first, socket, again } = await retried((once) => writer.say(chat, name, once), reader);
    const heard = (await socket.heard('chat:message')).map(({ message }) => [message.id, message.text, message.mine]);
    assert.deepEqual(heard, [[first.id, name, false]]);
    await act(first);
    await socket.heard();
    await again();
    assert.deepEqual(await names(socket), [], name);
  }
});
