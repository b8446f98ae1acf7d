import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import { ROUTES } from '../app.js';
import { readConfig } from '../config.js';
import { RATE_LIMITS } from '../platform/rateLimits.js';
import { SetupError } from '../platform/setupError.js';
import { startServer } from '../start.js';
import { createClient, upload } from '../testing/client.js';
import { freePorts } from '../testing/programs.js';
import { createWorld, picture, START } from '../testing/world.js';

const REQUIRED = { PUBLIC_URL: 'https://hena.example.com', SMTP_URL: 'smtp://127.0.0.1' };
const setupError = (pattern) => (error) => error instanceof SetupError && pattern.test(error.message);

const ONE_SIGN_IN = 0.5 / RATE_LIMITS.signInsPerAddress[0];

async function signInFrom(world, address) {
  const client = createClient(world.url, null, { 'x-forwarded-for': address });
  return (await client.call('POST', '/auth/verify', { token: 'wrong' })).body.error;
}

test('serve needs two settings, and names each that is missing or wrong without quoting it', () => {
  assert.equal(readConfig('serve', {}, { ...REQUIRED, S3_URL: ' ' }).mailFrom, 'Hena <hena@hena.example.com>');
  assert.throws(() => readConfig('serve', {}, {}), setupError(/^PUBLIC_URL is not set.*\nSMTP_URL is not set/));
  assert.throws(() => readConfig('serve', { port: '70000' }, REQUIRED), setupError(/^--port must be/));
  assert.throws(
    () => readConfig('serve', {}, { ...REQUIRED, REDIS_URL: 'redis://127.0.0.1' }),
    setupError(/^DATABASE_URL is not set.*\nS3_URL is not set/),
  );
  const wrong = {
    PUBLIC_URL: 'https://hena.example.com/hunter2',
    SMTP_URL: 'user:hunter2@mail.example.com',
    DATABASE_URL: 'mysql://user:hunter2@db/hena',
    S3_URL: 'https://key:hunter2@files.example.com',
    TRUST_PROXY: 'true',
    METRICS_PORT: 'on',
    RATE_LIMIT_FACTOR: '0',
    LOG_LEVEL: 'loud',
  };
  for (const [name, value] of Object.entries(wrong)) {
    const onlyThat = new RegExp(`^${name} must be (?!.*hunter2).*$`);
    assert.throws(() => readConfig('serve', {}, { ...REQUIRED, [name]: value }), setupError(onlyThat));
  }
});

test('people are told to write to the sender of their links, unless another address is given', () => {
  const contact = (env) => readConfig('serve', {}, { ...REQUIRED, ...env }).contactEmail;
  assert.equal(contact({}), 'hena@hena.example.com');
  assert.equal(contact({ MAIL_FROM: '"Hena, Cairo" <hello@example.com>' }), 'hello@example.com');
  assert.equal(contact({ MAIL_FROM: 'robot@example.com', CONTACT_EMAIL: 'help@example.com' }), 'help@example.com');
});

test('a busy port or a store out of reach is explained at start', async (t) => {
  const world = await createWorld(t);
  const [closed] = await freePorts(1);
  const start = (port, env) => startServer(readConfig('demo', { data: world.dataDir, empty: true, port }, env));
  await assert.rejects(start(new URL(world.url).port, {}), setupError(/is in use.*--port/));
  for (const [name, scheme] of Object.entries({ DATABASE_URL: 'postgres', REDIS_URL: 'redis', S3_URL: 'http' })) {
    const env = { [name]: `${scheme}://user:password@127.0.0.1:${closed}/1` };
    await assert.rejects(start(0, env), setupError(new RegExp(`cannot use ${name}: .`)));
  }
});

test('X-Forwarded-For counts only from a trusted proxy', async (t) => {
  for (const [trustProxy, second] of [
    [false, 'too_often'],
    [['loopback'], 'link_invalid'],
  ]) {
    const world = await createWorld(t, { trustProxy, rateLimitFactor: ONE_SIGN_IN });
    assert.deepEqual(
      [await signInFrom(world, '192.0.2.1'), await signInFrom(world, '192.0.2.2')],
      ['link_invalid', second],
    );
  }
});

test('one IPv6 subscriber counts as one address, and so does an IPv4 address in either spelling', async (t) => {
  const world = await createWorld(t, { trustProxy: ['loopback'], rateLimitFactor: ONE_SIGN_IN });
  const errors = [];
  for (const address of ['2001:db8::1', '2001:db8:0:0:ffff::2', '2001:db8:0:1::1', '192.0.2.1', '::ffff:192.0.2.1']) {
    errors.push(await signInFrom(world, address));
  }
  assert.deepEqual(errors, ['link_invalid', 'too_often', 'link_invalid', 'link_invalid', 'too_often']);
});

test('storage that is away gives 503, and every kind of answer carries the time', async (t) => {
  const world = await createWorld(t);
  const nour = await world.visitor('Nour');
  const replies = [
    await nour.call('GET', '/health'),
    await nour.call('GET', '/%zz'),
    await world.guest.call('GET', '/me'),
    await nour.call('GET', '/nowhere'),
    await createClient(world.url, 'x'.repeat(20_000)).call('GET', '/me'),
    await nour.call('GET', '/socket.io/'),
  ];
  await rm(join(world.dataDir, 'photos'), { recursive: true });
  replies.push(await nour.call('GET', '/health'));
  t.mock.method(world.hena.photoStore, 'put', () => Promise.reject(Object.assign(new Error(), { code: 'ENOSPC' })));
  replies.push(await nour.call('POST', '/photos', upload(await picture().jpeg().toBuffer())));

  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 400, 401, 404, 431, 400, 503, 503],
  );
  for (const { headers } of replies) assert.equal(Date.parse(headers.get('x-server-time')), START);
});

test('metrics are on their own port and name routes, not ids', async (t) => {
  const [metricsPort] = await freePorts(1);
  const world = await createWorld(t, { metricsPort });
  const nour = await world.visitor('Nour');
  await nour.wall();
  await nour.listen();
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  assert.match(metrics, /hena_request_seconds_count{method="GET",route="\/venues\/:id\/wall",status="200"} 1/);
  assert.match(metrics, /^hena_sockets 1$/m);
  assert.match(metrics, /^hena_service_up{service="files"} 1$/m);
  assert.match(metrics, /^hena_key_overdue_seconds 0$/m);
  await world.guest.refused('404 not_found', 'GET', '/metrics');
});

test('the association files name the app, and the OpenAPI description is valid and has every route', async (t) => {
  const fingerprint = Array(32).fill('AB').join(':');
  const { guest } = await createWorld(t, { appleTeamId: 'ABCDE12345', androidCertificates: [fingerprint] });
  assert.deepEqual((await guest.get('/.well-known/apple-app-site-association')).applinks.details, [
    { appIDs: ['ABCDE12345.app.hena.mobile'], components: [{ '/': '/sign-in' }] },
  ]);
  const [{ target }] = await guest.get('/.well-known/assetlinks.json');
  assert.deepEqual([target.package_name, target.sha256_cert_fingerprints], ['app.hena.mobile', [fingerprint]]);

  const description = await guest.get('/openapi.json');
  assert.deepEqual(await new Validator().validate(description), { valid: true });
  const { paths } = description;
  for (const { method, url } of ROUTES) assert.ok(paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()], url);
  assert.deepEqual(paths['/auth/email'].post.requestBody.content['application/json'].schema.required, ['email']);
});
