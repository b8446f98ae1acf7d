import assert from 'node:assert/strict';
import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import autocannon from 'autocannon';
import sharp from 'sharp';
import { PHOTO_MAX_BYTES, SECOND } from '../../rules/limits.js';
import { RATE_LIMITS } from '../../server/platform/rateLimits.js';
import { tryEveryEvent, tryEveryRoute } from '../../server/testing/badInput.js';
import { connectSocket, upload } from '../../server/testing/client.js';
import { refusedQuickly, together } from './checks.js';
import { MODERATOR } from './production.js';

const QUICK = 2 * SECOND;
const FLOOD = 20_000;

/** Needs the rate limits lifted, or they would answer in the routes' place. */
export async function generatedInput({ url, venue, member }) {
  const [me, friend, other] = [await member(MODERATOR), await member(), await member()];
  const line = (from, to) => from.post('/openers', { to_id: to.id, venue_id: venue.id, text: 'line' });
  const { post } = await friend.post('/posts', { venue_id: venue.id, text: 'post', anonymous: false });
  const { comment } = await me.post(`/posts/${post.id}/comments`, { text: 'comment', anonymous: false });
  const { chat } = await friend.post(`/openers/${(await line(me, friend)).opener.id}/answer`, { text: 'answer' });
  const { opener } = await line(other, me);
  const ids = [venue, me, friend, other, post, comment, chat, opener].map(({ id }) => id);

  const sampling = { seed: Number(process.env.SEED ?? randomInt(2 ** 31)), numRuns: 150 };
  console.log(`  SEED=${sampling.seed}`);
  const socket = await connectSocket(url, (await member()).token);
  await tryEveryEvent(socket, sampling).finally(() => socket.close());
  const sent = await tryEveryRoute({ me, stranger: member, ids }, sampling);
  return `${sent} generated requests and ${2 * sampling.numRuns} socket events got no 5xx`;
}

/** Sends `start`, then with `endless` goes on sending until the server answers. Resolves to `{ status }`. */
async function sendRaw(url, { token }, type, start, endless) {
  const sending = request(url, { method: 'POST', headers: { authorization: `Bearer ${token}`, 'content-type': type } });
  const answered = once(sending, 'response');
  sending.write(start);
  // Paced, because a client that is still writing when the server closes may never read the answer.
  const feeding = endless ? setInterval(() => sending.write(Buffer.alloc(128 * 1024, 'x')), 5) : void sending.end();
  const [response] = await answered.finally(() => clearInterval(feeding));
  sending.on('error', () => {}).destroy();
  return { status: response.statusCode };
}

export async function oversizedInput({ url, member }) {
  const me = await member();
  const json = (start, endless) => () => sendRaw(`${url}/posts`, me, 'application/json', start, endless);
  const filePart = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  await refusedQuickly(413, json('{"text":"', true), QUICK);
  await refusedQuickly(400, json(`{"text":${'['.repeat(60_000)}${']'.repeat(60_000)}}`), QUICK);
  await refusedQuickly(400, json(`${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`), QUICK);
  await refusedQuickly(
    413,
    () => sendRaw(`${url}/photos`, me, 'multipart/form-data; boundary=b', filePart, true),
    QUICK,
  );

  const socket = await connectSocket(url, me.token);
  const nested = JSON.parse('['.repeat(1500) + ']'.repeat(1500));
  assert.equal((await socket.emitWithAck('wall:join', nested)).error, 'invalid_field');
  await Promise.all([socket.next('disconnect'), socket.emit('wall:join', 'x'.repeat(1_000_000))]);
  return 'endless and deeply nested bodies and socket messages were refused';
}

const blank = (side) => sharp({ create: { width: side, height: side, channels: 4, background: '#0888' } });

export async function hugeImages({ member }) {
  const people = await together(4, () => member());
  const send = (index, bytes) => people[index % people.length].call('POST', '/photos', upload(bytes));
  const bomb = await blank(12_000).png().toBuffer();
  await together(8, (index) => refusedQuickly(413, () => send(index, bomb), QUICK));

  const readInStrips = (side) => [
    blank(side).jpeg(),
    blank(side).toColourspace('rgb16').png(),
    blank(side).webp({ lossless: true, effort: 0 }),
  ];
  const readWhole = (side) => [
    blank(side).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
    blank(side).toColourspace('rgb16').png({ progressive: true }),
    blank(side).gif({ effort: 1 }),
  ];
  // The sides are just inside the two limits of pixels.
  for (const [status, pictures] of [
    [200, [...readInStrips(7200), ...readWhole(3600)]],
    [413, readWhole(7200)],
  ]) {
    for (const picture of pictures) {
      const bytes = await picture.toBuffer();
      await together(4, async (index) => assert.equal((await send(index, bytes)).status, status));
    }
  }

  // More at once than the server will hold: those that do not fit are told to come back.
  const noise = randomBytes(PHOTO_MAX_BYTES);
  await together(60, async (index) => assert.match((await send(index, noise)).body.error, /unreadable|unavailable/));
  return 'pictures of 144 megapixels were refused, and the heaviest within the limit and 60 uploads at once withstood';
}

export async function floods({ url, venue, member }) {
  const [pest, bystander] = [await member(), await member()];
  const wall = `/venues/${venue.id}/wall`;

  async function flood(path, token) {
    const running = autocannon({
      url: url + path,
      amount: FLOOD,
      connections: 100,
      headers: { authorization: `Bearer ${token}` },
    });
    await once(running, 'response');
    const [result] = await Promise.all([running, bystander.get(wall)]);
    assert.deepEqual([result.errors, result['5xx']], [0, 0]);
    return result;
  }
  const signedIn = await flood(wall, pest.token);
  assert.ok(signedIn['2xx'] <= RATE_LIMITS.requests[0] * (Math.ceil(signedIn.duration / 60) + 1));
  assert.equal((await flood(wall, 'forged'))['4xx'], FLOOD);
  assert.equal((await flood('/socket.io/?EIO=4&transport=polling'))['2xx'], FLOOD);

  const socket = await connectSocket(url, pest.token);
  const joins = await together(FLOOD, () => socket.join(venue.id));
  socket.close();
  const connecting = await together(1000, () =>
    connectSocket(url, pest.token).then(
      (own) => own.close(),
      () => null,
    ),
  );
  const admitted = joins.filter(({ ok }) => ok).length + connecting.filter(Boolean).length;
  assert.ok(admitted <= 2 * RATE_LIMITS.joins[0], `${admitted} joins and connections were let in`);
  await bystander.get(wall);
  return `of ${FLOOD} reads by one account ${signedIn['2xx']} were served, and of ${FLOOD + 1000} joins and connections ${admitted}`;
}
