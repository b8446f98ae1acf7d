import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { SECOND } from '../../rules/limits.js';
import { connectSocket } from '../testing/client.js';
import { createWorld } from '../testing/world.js';

/** A request whose headers the server has read, and whose body is yet to be sent. */
async function unfinishedRequest({ url }) {
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${url}/auth/email`, { method: 'POST', headers });
  await once(slow, 'continue');
  return slow;
}

test('a request that is never finished gets 408', async (t) => {
  const world = await createWorld(t, { timeToSendRequest: 2 * SECOND });
  const [response] = await once(await unfinishedRequest(world), 'response');
  assert.equal(response.resume().statusCode, 408);
});

test('a request under way at shutdown is answered', async (t) => {
  const world = await createWorld(t);
  const socket = await (await world.visitor('Nour')).listen();
  const slow = await unfinishedRequest(world);
  const closed = world.http.close();
  await socket.next('disconnect');
  const [response] = await once(slow.end('{"email":"omar@example.com"}'), 'response');
  assert.equal(response.resume().statusCode, 202);
  await closed;
});

// Left to itself, the WebSocket library would wait 30 seconds for the silent one.
test(
  'shutdown cuts off a stalled request and a WebSocket that has gone silent',
  { timeout: 25 * SECOND },
  async (t) => {
    const world = await createWorld(t, { timeToFinishAtShutdown: 200 });
    const headers = {
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': 13,
      'sec-websocket-key': Buffer.alloc(16).toString('base64'),
    };
    const upgrading = request(`${world.url}/socket.io/?EIO=4&transport=websocket`, { headers }).end();
    const [, silent] = await once(upgrading, 'upgrade');
    const slow = await unfinishedRequest(world);
    const [[error]] = await Promise.all([once(slow, 'error'), once(silent.resume(), 'close'), world.http.close()]);
    assert.equal(error.code, 'ECONNRESET');
  },
);

test('a sign-out during the handshake still closes the socket', { timeout: 60 * SECOND }, async (t) => {
  const world = await createWorld(t);
  const nour = await world.visitor('Nour');
  // The limit on connections is spent after the session is checked, and before the socket is let in.
  t.mock.method(world.hena, 'spend', (limit) => limit === 'joins' && nour.post('/auth/sign-out'));
  const socket = await nour.listen(null);
  if (socket.connected) await socket.next('disconnect');
  assert.equal(world.hena.live.io.sockets.sockets.size, 0);
});

test('long polling works, and sessions that never sign in cannot pile up', async (t) => {
  const world = await createWorld(t, { mostUnknownPollers: 3 });
  const { token } = await world.visitor('Nour');
  const socket = await connectSocket(world.url, token, { transports: ['polling'] });
  for (let i = 0; i < 10; i += 1) await (await fetch(`${world.url}/socket.io/?EIO=4&transport=polling`)).text();
  assert.equal(world.hena.live.io.engine.clientsCount, 1 + 3);
  assert.equal((await socket.join(world.cafe.id)).ok, true);
  socket.close();
});
