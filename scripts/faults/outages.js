import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { launchHena } from '../../e2e/support/server.js';
import { CHAT_LIFE, REQUEST_TIMEOUT } from '../../rules/limits.js';
import { bucketStore } from '../../server/platform/bucket.js';
import { openDatabase } from '../../server/platform/database/index.js';
import { connectSocket } from '../../server/testing/client.js';
import { eventually } from '../../server/testing/programs.js';
import { seatPair } from './cast.js';

/** Stands between Hena and a local service. While cut, it drops every connection. */
async function relay(serviceUrl) {
  const url = new URL(serviceUrl);
  const service = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isCut = false;
  const server = createServer((near) => {
    if (isCut) return near.destroy();
    const far = connect(service);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from
        .on('error', () => to.destroy())
        .on('close', () => to.destroy())
        .pipe(to);
    }
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  async function without(work) {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
    await work().finally(() => (isCut = false));
  }
  return { url: url.href, without };
}

async function refusedQuickly(request) {
  const started = Date.now();
  assert.equal((await request()).status, 503);
  assert.ok(Date.now() - started < REQUEST_TIMEOUT, 'the refusal came after the app would have given up');
}

/** Takes PostgreSQL, Redis and the file store away from one running server in turn, and gives each back. */
export async function loseEachService(dataDir, env) {
  const [postgres, redis, files] = await Promise.all([env.DATABASE_URL, env.REDIS_URL, env.S3_URL].map(relay));
  const relayed = { DATABASE_URL: postgres.url, REDIS_URL: redis.url, S3_URL: files.url, LOG_LEVEL: 'silent' };
  const server = await launchHena(['demo', '--empty', '--data', dataDir, '--port', '0'], relayed);
  const keys = bucketStore(env.S3_URL, 'keys');
  const db = await openDatabase({ databaseUrl: env.DATABASE_URL }, console);
  try {
    const { hena, first, second, messages } = await seatPair(server.url);
    const say = () => first.attempt('POST', messages, { text: 'still here' });
    const sent = async () => assert.equal((await say()).status, 200);

    await postgres.without(() => refusedQuickly(say));
    await eventually(sent);

    const dropped = (await connectSocket(server.url, second.token)).next('disconnect');
    await redis.without(() => dropped.then(sent));
    const socket = await eventually(() => connectSocket(server.url, second.token));
    await Promise.all([socket.next('chat:message'), sent()]);
    socket.close();

    const { key_id: keyId } = await db.query.selectFrom('chats').select('key_id').executeTakeFirst();
    const third = await hena.member({ name: 'Third' });
    await files.without(async () => {
      await refusedQuickly(() => third.attempt('POST', '/openers', { to_id: first.id, text: 'hello' }));
      await hena.advance(CHAT_LIFE);
      assert.equal((await first.attempt('GET', messages)).status, 404);
      assert.ok(await keys.get(keyId));
    });
    await eventually(async () => assert.equal(await keys.get(keyId), null));
    return 'PostgreSQL, Redis and the file store each went and came back with no restart; the overdue key was destroyed';
  } finally {
    await db.close();
    await server.stop();
  }
}
