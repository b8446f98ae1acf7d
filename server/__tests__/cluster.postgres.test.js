import assert from 'node:assert/strict';
import { once } from 'node:events';
import { join } from 'node:path';
import { test } from 'node:test';
import { CHAT_LIFE, FADE_AFTER, MINUTE, SECOND } from '../../rules/limits.js';
import { backUp } from '../backup/backup.js';
import { restore } from '../backup/restore.js';
import { readConfig } from '../config.js';
import { withHena } from '../context.js';
import { addModerator } from '../moderation/staff.js';
import { photoFiles } from '../photos/photos.js';
import { connectBucket } from '../platform/bucket.js';
import { openFiles } from '../platform/files.js';
import { RATE_LIMITS } from '../platform/rateLimits.js';
import { connectSocket, createClient, onboard, sessionFor, upload } from '../testing/client.js';
import { MISSING_PROGRAMS, startCluster } from '../testing/cluster.js';
import { eventually } from '../testing/programs.js';
import { filesUnder } from '../testing/traces.js';
import { picture } from '../testing/world.js';

const CAFE = { lat: 30.0444, lng: 31.2357 };
const missing = MISSING_PROGRAMS.join(' and ');
const skip = !process.env.CI && missing !== '' && `needs ${missing} on PATH`;

const through = (instance, { id, token }) => ({ ...createClient(instance.url, token, { connection: 'close' }), id });
const checkIn = (user) => user.post('/here', { ...CAFE, accuracy: 10 });
const leave = (user) => user.post('/here', { lat: 0, lng: 0, accuracy: 10 });
const advance = (instance, ms) => instance.post('/dev/clock', { advance_s: ms / SECOND });

async function visitor(instance, name) {
  const token = await sessionFor(instance, `${name.toLowerCase()}@example.com`);
  return through(instance, { ...(await onboard(through(instance, { token }), name)), token });
}

/** Does `act`, and resolves to the event that it causes. */
async function causing(socket, event, act) {
  const deadline = once(AbortSignal.timeout(30 * SECOND), 'abort').then(() => assert.fail(`no ${event}`));
  return (await Promise.all([Promise.race([socket.next(event), deadline]), act()]))[0];
}

test('two instances on PostgreSQL, Redis and S3 act as one', { skip, timeout: 9 * MINUTE }, async (t) => {
  assert.equal(missing, '', `CI needs ${missing} on PATH`);
  const { dir, redis, files, config, launch, stop } = await startCluster();
  t.after(stop);
  const [a, b] = await Promise.all([launch(), launch()]);
  const step = (name, run) => t.test(name, { timeout: 2 * MINUTE }, run);
  const { venue } = await a.post('/dev/venues', { name: 'Café', ...CAFE });
  const [nour, salma, dina] = [await visitor(a, 'Nour'), await visitor(b, 'Salma'), await visitor(a, 'Dina')];
  await withHena(config, (hena) => addModerator(hena, 'nour@example.com'));
  const pin = (user, text, more) => user.post('/posts', { venue_id: venue.id, text, anonymous: false, ...more });
  const editVenue = (active) =>
    nour.put(`/mod/venues/${venue.id}`, {
      name: 'Riche',
      coordinates: `${CAFE.lat}, ${CAFE.lng}`,
      radius_m: 50,
      active,
    });
  let socket, chat, keyId, photo;

  async function listenOnB(user) {
    await eventually(async () => assert.equal((await checkIn(through(b, user))).venue.name, 'Riche'));
    const listening = await connectSocket(b.url, user.token);
    assert.equal((await listening.join(venue.id)).ok, true);
    return listening;
  }

  /** Each instance drops every socket as its link returns, so this waits until both have. */
  async function linkedAgain() {
    for (const instance of [a, b])
      await eventually(async () => assert.deepEqual((await instance.get('/health')).away, []));
    await eventually(async () => {
      socket = await listenOnB(salma);
      const dropped = socket.next('disconnect').then(() => false);
      for (const instance of [a, b]) {
        assert.ok(await Promise.race([causing(socket, 'clock', () => advance(instance, 0)), dropped]));
        await Promise.race([socket.heard(), dropped]);
      }
      assert.ok(socket.connected);
    });
  }

  await step('a venue edited or closed on one is so on the other', async () => {
    await editVenue(true);
    socket = await listenOnB(salma);
    await causing(socket, 'wall:left', () => editVenue(false));
    await eventually(async () => assert.equal((await checkIn(salma)).status, 'none'));
    await editVenue(true);
    socket = await listenOnB(salma);
    for (const user of [nour, dina]) await checkIn(user);
  });

  await step('a post and its photo cross over', async () => {
    ({ photo } = await nour.post('/photos', upload(await picture().jpeg().toBuffer())));
    const { post } = await causing(socket, 'post:new', () => pin(nour, 'Good coffee', { photo_id: photo.id }));
    assert.equal(post.text, 'Good coffee');
    const image = await fetch(new URL(post.photo.url, b.url));
    assert.equal(image.status, 200);
    assert.ok((await image.arrayBuffer()).byteLength > 0);
  });

  await step('a block made on one hides posts on the other', async () => {
    await causing(socket, 'wall:changed', () => dina.post('/blocks', { user_id: salma.id }));
    const { post } = await causing(socket, 'post:new', () => pin(dina, 'Hidden').then(() => pin(nour, 'Shown')));
    assert.equal(post.text, 'Shown');
    assert.doesNotMatch(JSON.stringify(await salma.get(`/venues/${venue.id}/wall`)), /Hidden|Dina/);
  });

  await step('a suspension on one closes the socket on the other', async () => {
    await causing(await listenOnB(dina), 'disconnect', () => nour.post(`/mod/accounts/${dina.id}/suspend`));
    await through(b, dina).refused('403 suspended', 'GET', '/inbox');
  });

  await step('sign-in limits are shared', async () => {
    const [allowed, window] = RATE_LIMITS.linksPerEmail;
    const now = Date.parse((await a.call('GET', '/health')).headers.get('x-server-time'));
    // To the start of a window, so that none ends meanwhile.
    await causing(socket, 'clock', () => advance(a, window - (now % window)));
    const body = { email: 'flood@example.com' };
    for (let i = 0; i < allowed; i += 1) await a.post('/auth/email', body);
    await b.refused('429 too_often', 'POST', '/auth/email', body);
    for (const user of [nour, salma]) await checkIn(user);
  });

  await step('a line sent on one is answered on the other', async () => {
    const line = { to_id: salma.id, venue_id: venue.id, text: 'Hello' };
    const { opener } = await causing(socket, 'opener:new', () => nour.post('/openers', line));
    ({ chat } = await salma.post(`/openers/${opener.id}/answer`, { text: 'Hi' }));
    keyId = await withHena(config, async ({ db }) => {
      return (await db.query.selectFrom('chats').select('key_id').executeTakeFirst()).key_id;
    });
    await socket.heard();
    const tea = () => nour.post(`/chats/${chat.id}/messages`, { text: 'Tea?' });
    assert.equal((await causing(socket, 'chat:message', tea)).message.text, 'Tea?');
  });

  await step('a backup takes the photos from the bucket and no key, and restores into another bucket', async () => {
    const backup = join(dir, 'backup');
    await withHena(config, (hena) => backUp(hena, backup));
    assert.ok(!filesUnder(backup).some((file) => file.includes(keyId)));
    const other = readConfig('task', { data: join(dir, 'restored') }, { S3_URL: `${files.url}-restored` });
    await connectBucket(other.s3Url)('PUT', '');
    await withHena(other, (hena) => restore(hena, backup));
    for (const name of photoFiles(photo.id)) {
      assert.ok((await openFiles(other, 'photos').get(name)).equals(await openFiles(config, 'photos').get(name)));
    }
    await assert.rejects(openFiles({ s3Url: `${files.url}-absent` }, 'keys').get(keyId), /status 404/);
  });

  await step('while Redis is away for all, sockets are refused, requests work and both stay in service', async () => {
    await causing(socket, 'disconnect', redis.stop);
    await assert.rejects(connectSocket(b.url, salma.token), /unavailable/);
    for (const instance of [a, b, a]) assert.deepEqual((await instance.get('/health')).away, ['redis']);
    await nour.post(`/chats/${chat.id}/messages`, { text: 'Still there?' });
    await redis.start();
    await linkedAgain();
  });

  await step('leaving through one instance, or fading, ends the wall on the other', async () => {
    assert.equal((await causing(socket, 'wall:left', () => leave(through(a, salma)))).venue_id, venue.id);
    await socket.heard();
    await pin(through(b, nour), 'After she left');
    assert.deepEqual(await socket.heard('post:new'), []);

    socket = await listenOnB(salma);
    await causing(socket, 'wall:left', () => advance(a, FADE_AFTER + MINUTE));
    await assert.rejects(salma.get(`/venues/${venue.id}/wall`), /not_present/);
  });

  await step('what an instance does while it alone is cut off from Redis still ends access on the other', async () => {
    const endings = {
      Leaver: ['wall:left', leave],
      Quitter: ['disconnect', (user) => user.post('/auth/sign-out')],
      Deleter: ['disconnect', (user) => user.post('/deletion')],
      Pest: ['disconnect', (user) => nour.post(`/mod/accounts/${user.id}/suspend`)],
    };
    socket = await listenOnB(salma);
    await a.lines.redis.during('silent', async () => {
      await eventually(() => b.get('/health').then(() => a.refused('503 unavailable', 'GET', '/health')));
      const sockets = await Promise.all(
        Object.entries(endings).map(async ([name, [event, end]]) => {
          const user = await visitor(a, name);
          const theirs = await listenOnB(user);
          await causing(theirs, event, () => end(user));
          return theirs;
        }),
      );
      await checkIn(nour);
      await causing(socket, 'post:new', () => pin(through(b, nour), 'For those still here'));
      assert.deepEqual(await sockets[0].heard('post:new'), []);
      await causing(socket, 'wall:left', () => advance(a, FADE_AFTER + MINUTE));
    });
    await linkedAgain();
  });

  await step('when one is killed the chat carries on, whole', async () => {
    await a.stop('SIGKILL');
    await causing(socket, 'chat:message', () => through(b, nour).post(`/chats/${chat.id}/messages`, { text: 'Back' }));
    const { messages } = await salma.get(`/chats/${chat.id}/messages`);
    assert.deepEqual(
      messages.map(({ text }) => text),
      ['Hello', 'Hi', 'Tea?', 'Still there?', 'Back'],
    );
  });

  await step('at the deadline the key leaves the bucket, and memory with or without word of it', async () => {
    const deaf = { ...config, redisUrl: undefined };
    await withHena(config, ({ keys }) =>
      withHena(deaf, async ({ keys: unaware }) => {
        for (const keyring of [keys, unaware]) assert.equal((await keyring.get(keyId)).length, 32);
        await causing(socket, 'chat:ended', () => advance(b, CHAT_LIFE));
        await eventually(async () => assert.equal(await keys.get(keyId), undefined), 30 * SECOND);
        await unaware.forgetDestroyed();
        assert.equal(await unaware.get(keyId), undefined);
      }),
    );
    assert.equal(await openFiles(config, 'keys').get(keyId), null);
  });

  await step('without the file store, uploads get 503 and the rest goes on', async () => {
    await files.stop();
    await salma.refused('503 unavailable', 'POST', '/photos', upload(await picture().jpeg().toBuffer()));
    assert.deepEqual((await b.get('/health')).away, ['files']);
    assert.equal((await checkIn(salma)).venue.id, venue.id);
  });
});
