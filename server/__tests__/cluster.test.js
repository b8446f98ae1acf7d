import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { launchHena } from '../../e2e/support/server.js';
import { CHAT_LIFE, FADE_AFTER, MINUTE, SECOND } from '../../rules/limits.js';
import { readConfig } from '../config.js';
import { openHena } from '../context.js';
import { openFiles } from '../platform/files.js';
import { RATE_LIMITS } from '../platform/rateLimits.js';
import { publishVenues } from '../presence/venues.js';
import { connectSocket, createClient } from '../testing/client.js';
import { createPostgresDatabase, POSTGRES_URL } from '../testing/databases.js';
import { eventually, isInstalled, prepareRedis, prepareSeaweed } from '../testing/programs.js';
import { picture, upload } from '../testing/world.js';

const CAFE = { lat: 30.0444, lng: 31.2357 };
const missing = ['redis-server', 'weed'].filter((program) => !isInstalled(program)).join(' and ');
const skip = POSTGRES_URL ? !process.env.CI && missing !== '' && `needs ${missing} on PATH` : 'needs TEST_DATABASE_URL';

async function startCluster(t) {
  assert.equal(missing, '', `CI needs ${missing} on PATH`);
  const dir = await mkdtemp(join(tmpdir(), 'hena-cluster-'));
  const [database, redis, files] = [await createPostgresDatabase(), await prepareRedis(dir), await prepareSeaweed(dir)];
  const running = [redis, files];
  t.after(async () => {
    await Promise.all(running.map(({ stop }) => stop('SIGKILL')));
    await database.drop();
    await rm(dir, { recursive: true });
  });
  await Promise.all([redis.start(), files.start()]);

  const env = { DATABASE_URL: database.url, REDIS_URL: redis.url, S3_URL: files.url, LOG_LEVEL: 'silent' };
  async function launch(name) {
    const args = ['demo', '--empty', '--port', '0', '--data', join(dir, name)];
    const instance = await launchHena(args, { ...env, RATE_LIMIT_FACTOR: '1' });
    running.push(instance);
    return { ...instance, ...createClient(instance.url, null, { connection: 'close' }) };
  }
  const [a, b] = await Promise.all(['a', 'b'].map(launch));
  return { a, b, redis, files, config: readConfig('task', {}, env) };
}

const through = (instance, { id, token }) => ({ ...createClient(instance.url, token, { connection: 'close' }), id });
const checkIn = (user) => user.post('/here', { ...CAFE, accuracy: 10 });

async function visitor(instance, name) {
  const email = `${name.toLowerCase()}@example.com`;
  await instance.post('/auth/email', { email });
  const [{ link }] = (await instance.get(`/dev/outbox?email=${email}`)).messages;
  const { token } = await instance.post('/auth/verify', { token: new URL(link).searchParams.get('token') });
  const profile = { first_name: name, birth_year: 1998, gender: 'woman', accept_terms: true };
  const { user } = await through(instance, { token }).post('/me', profile);
  return through(instance, { id: user.id, token });
}

/** Does `act`, and resolves to the event that it causes. */
const causing = async (socket, event, act) => (await Promise.all([socket.next(event), act()]))[0];

test('two instances on PostgreSQL, Redis and S3 act as one', { skip, timeout: 8 * MINUTE }, async (t) => {
  const { a, b, redis, files, config } = await startCluster(t);
  const step = (name, run) => t.test(name, { timeout: 3 * MINUTE }, run);
  const { venue } = await a.post('/dev/venues', { name: 'Café', ...CAFE });
  const [nour, salma, dina] = [await visitor(a, 'Nour'), await visitor(b, 'Salma'), await visitor(a, 'Dina')];
  const wallOf = (user) => user.get(`/venues/${venue.id}/wall`);
  const pin = (user, text, more) => user.post('/posts', { venue_id: venue.id, text, anonymous: false, ...more });
  const advance = (instance, ms) => instance.post('/dev/clock', { advance_s: ms / SECOND });
  let socket, chat, keyId;

  async function listenAsSalma() {
    socket = await connectSocket(b.url, salma.token);
    assert.equal((await socket.join(venue.id)).ok, true);
  }

  async function asOperator(work) {
    const hena = await openHena(config);
    await work(hena).finally(hena.close);
  }

  await step('a venue added or edited elsewhere is used by both', async () => {
    await asOperator(async (hena) => {
      await hena.db.query.updateTable('venues').set({ name: 'Riche' }).execute();
      await publishVenues(hena);
    });
    for (const user of [nour, salma, dina]) {
      await eventually(async () => assert.equal((await checkIn(user)).venue.name, 'Riche'));
    }
    await listenAsSalma();
  });

  await step('a post and its photo cross over', async () => {
    const { photo } = await nour.post('/photos', upload(await picture().jpeg().toBuffer()));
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
    await asOperator(async ({ db }) => {
      ({ key_id: keyId } = await db.query.selectFrom('chats').select('key_id').executeTakeFirst());
    });
    await socket.heard();
    const { message } = await causing(socket, 'chat:message', () =>
      nour.post(`/chats/${chat.id}/messages`, { text: 'Tea?' }),
    );
    assert.equal(message.text, 'Tea?');
  });

  await step('while Redis is away sockets are dropped and refused, and messages are kept', async () => {
    await causing(socket, 'disconnect', redis.stop);
    await assert.rejects(connectSocket(b.url, salma.token), /unavailable/);
    await b.refused('503 unavailable', 'GET', '/health');
    await nour.post(`/chats/${chat.id}/messages`, { text: 'Still there?' });
    await redis.start();
    // Each instance resets every socket as it returns, so the first ones to connect may be dropped once more.
    await eventually(() => Promise.all([a.get('/health'), b.get('/health')]));
    await eventually(async () => {
      socket = await connectSocket(b.url, salma.token);
      const heard = socket.next('chat:message').then(() => true);
      const dropped = socket.next('disconnect').then(() => false);
      await nour.post(`/chats/${chat.id}/messages`, { text: 'Hello again' });
      assert.ok(await Promise.race([heard, dropped]));
    });
    assert.equal((await socket.join(venue.id)).ok, true);
  });

  await step('leaving through one instance, or fading, ends the wall on the other', async () => {
    const leave = () => through(a, salma).post('/here', { lat: 0, lng: 0, accuracy: 10 });
    assert.equal((await causing(socket, 'wall:left', leave)).venue_id, venue.id);
    await socket.heard();
    await pin(through(b, nour), 'After she left');
    assert.deepEqual(await socket.heard('post:new'), []);

    await checkIn(salma);
    await listenAsSalma();
    await causing(socket, 'wall:left', () => advance(a, FADE_AFTER + MINUTE));
    await assert.rejects(wallOf(salma), /not_present/);
  });

  await step('when one is killed the chat carries on, whole', async () => {
    await a.stop('SIGKILL');
    await causing(socket, 'chat:message', () => through(b, nour).post(`/chats/${chat.id}/messages`, { text: 'Back' }));
    const { messages } = await salma.get(`/chats/${chat.id}/messages`);
    assert.deepEqual(
      messages.map(({ text }) => text).filter((text) => text !== 'Hello again'),
      ['Hello', 'Hi', 'Tea?', 'Still there?', 'Back'],
    );
  });

  await step('at the deadline the key leaves the bucket, and the memory of every other process', async () => {
    await asOperator(async ({ keys }) => {
      assert.equal((await keys.get(keyId)).length, 32);
      await causing(socket, 'chat:ended', () => advance(b, CHAT_LIFE));
      await eventually(async () => assert.equal(await keys.get(keyId), undefined), 30 * SECOND);
    });
    assert.equal(await openFiles(config, 'keys').get(keyId), null);
  });

  await step('without the file store, uploads get 503 and the rest goes on', async () => {
    await files.stop();
    await salma.refused('503 unavailable', 'POST', '/photos', upload(await picture().jpeg().toBuffer()));
    await b.refused('503 unavailable', 'GET', '/health');
    assert.equal((await checkIn(salma)).venue.id, venue.id);
  });
});
