import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../rules/limits.js';
import { connectSocket } from '../../testing/client.js';
import { tracesOf } from '../../testing/traces.js';
import { createWorld } from '../../testing/world.js';

const PROFILE = { first_name: 'Sample', birth_year: 1998, gender: 'man', accept_terms: true };

test('a link works once, for 15 minutes, however the address was typed', async (t) => {
  const world = await createWorld(t);
  const { user } = await (await world.signIn('a@example.com')).post('/me', { ...PROFILE, birth_year: '١٩٩٨' });
  assert.equal(user.birth_year, 1998);

  const token = await world.linkToken(' A@Example.COM ');
  const late = await world.linkToken('a@example.com');
  assert.equal((await world.guest.post('/auth/verify', { token })).user.id, user.id);
  await world.guest.refused('410 link_invalid', 'POST', '/auth/verify', { token });
  await world.advanceWithoutJobs(15 * MINUTE);
  await world.guest.refused('410 link_invalid', 'POST', '/auth/verify', { token: late });
  await world.guest.refused('400 email_invalid', 'POST', '/auth/email', {
    email: 'a@example.com\r\nBcc: b@example.com',
  });
});

test('a sign-in lasts 30 days from its last use, and signing out closes its socket', async (t) => {
  const world = await createWorld(t);
  const [regular, absent] = await world.visitors('Regular', 'Absent');
  await world.advance(29 * DAY);
  await regular.get('/me');
  await world.advance(2 * DAY);
  await absent.refused('401 signed_out', 'GET', '/me');

  const closed = (await regular.listen(null)).next('disconnect');
  await regular.post('/auth/sign-out');
  await closed;
  await assert.rejects(connectSocket(world.url, regular.token), /signed_out/);
});

test('an under-age answer is remembered without the address', async (t) => {
  const world = await createWorld(t);
  const minor = await world.signIn('young@example.com');
  await minor.refused('403 under_age', 'POST', '/me', { ...PROFILE, birth_year: 2010 });
  const again = await world.signIn('young@example.com');
  await again.refused('403 under_age', 'POST', '/me', PROFILE);
  await again.refused('403 under_age', 'GET', '/inbox');
  assert.ok(!(await tracesOf(world, 'young@example.com')).includes('users'));
});

test('name, birth year and gender are fixed, and refusals speak Arabic', async (t) => {
  const world = await createWorld(t);
  const me = await world.visitor('Salma', { headers: { 'accept-language': 'ar-EG,en;q=0.8' } });
  for (const change of [{ first_name: 'X' }, { birth_year: 1990 }, { gender: 'man' }]) {
    assert.match((await me.refused('400 field_fixed', 'PATCH', '/me', change)).message, /الاسم/);
  }
  await me.refused('409 profile_exists', 'POST', '/me', PROFILE);
  assert.equal((await me.patch('/me', { line: ' Reads  a lot ' })).user.line, 'Reads a lot');
});

test('one flooded address is slowed while 300 people behind the same IP sign in', async (t) => {
  const world = await createWorld(t, { rateLimitFactor: 1 });
  for (let n = 0; n < 300; n += 1) await world.signIn();
  const ask = { email: 'flooded@example.com' };
  for (let n = 0; n < 5; n += 1) await world.guest.post('/auth/email', ask);
  await world.guest.refused('429 too_often', 'POST', '/auth/email', ask);
  await world.advance(15 * MINUTE);
  await world.guest.post('/auth/email', ask);
});
