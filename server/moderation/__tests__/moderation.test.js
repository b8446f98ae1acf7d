import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../rules/limits.js';
import { ROUTES } from '../../app.js';
import { PAGE_SIZE } from '../paging.js';
import { removeModerator } from '../staff.js';
import { hire, scene } from './moderators.js';

test('every /mod route refuses the signed-out, visitors and a removed moderator', async (t) => {
  const { world, author, moderator } = await scene(t);
  await moderator.get('/mod/me');
  assert.equal(await removeModerator(world.hena, moderator.email), true);
  const routes = ROUTES.filter(({ url }) => url.startsWith('/mod'));
  assert.ok(routes.length >= 15);
  for (const { method, url } of routes) {
    const path = url.replace(':id', randomUUID());
    await world.guest.refused('401 signed_out', method, path);
    for (const caller of [author, moderator]) await caller.refused('403 not_allowed', method, path);
  }
});

test('the queue groups by target, oldest first, and tells neither venue nor anonymous author', async (t) => {
  const { world, author, reporter, moderator } = await scene(t);
  const post = await author.pin('Buy now', { anonymous: true });
  const comment = await reporter.comment(post, 'Go away');
  await reporter.report('post', post, 'spam');
  await world.advance(MINUTE);
  await author.report('comment', comment);
  await (await world.visitor('Nour')).report('post', post);

  const [first, second, ...rest] = await moderator.queue();
  assert.deepEqual([first.type, first.count, first.waited_ms, rest], ['post', 2, MINUTE, []]);
  assert.deepEqual(first.sides[0].reasons, ['spam', 'harassment']);
  assert.deepEqual(first.sides[0].copies, [{ text: 'Buy now', photo: null, anonymous: true }]);
  assert.equal(second.sides[0].copies[0].post_text, 'Buy now');
  await moderator.decide(first.sides[0], 'dismiss');
  const seen = JSON.stringify([first, await moderator.get('/mod/audit')]);
  for (const secret of [world.cafe.id, author.id, author.email, 'Karima']) assert.ok(!seen.includes(secret), secret);

  await moderator.decide(second.sides[0], 'remove');
  await author.refused('404 not_found', 'POST', `/posts/${post.id}/comments`, {
    text: 'Hm',
    anonymous: false,
    parent_id: comment.id,
  });
});

test('of two moderators deciding at once, one acts and the other is told', async (t) => {
  const { world, author, reporter, moderator } = await scene(t);
  const colleague = await hire(world, 'other@example.com');
  await reporter.report('post', await author.pin('Buy now'));
  const [side] = (await moderator.queue())[0].sides;
  const replies = await Promise.all(
    [moderator, colleague].map((one) => one.call('POST', one.decisionPath(side), { decision: 'suspend' })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.deepEqual(await moderator.actions(), ['moderator_add', 'moderator_add', 'suspend', 'uphold']);
  await author.refused('403 suspended', 'GET', '/inbox');
});

test('members who report each other are judged apart, and deciding erases the copies and their keys', async (t) => {
  const { world, author, reporter, moderator } = await scene(t);
  const chat = await author.chatWith(reporter, 'Hello', 'Leave me alone');
  await author.post(`/chats/${chat.id}/report`, { reason: 'rude' });
  await world.advance(MINUTE);
  await reporter.post(`/chats/${chat.id}/report`, { reason: 'harassment' });
  const [{ sides }] = await moderator.queue();
  assert.deepEqual(
    sides.map((side) => side.author.first_name),
    ['Salma', 'Karima'],
  );
  assert.deepEqual(
    sides[1].copies[0].messages.map(({ from, text }) => `${from}: ${text}`),
    ['subject: Hello', 'reporter: Leave me alone'],
  );
  await moderator.refused('400 invalid_field', 'POST', moderator.decisionPath(sides[1]), { decision: 'remove' });

  await moderator.decide(sides[1], 'suspend');
  await author.refused('403 suspended', 'GET', '/inbox');
  await reporter.inbox();
  const rows = await world.hena.db.query.selectFrom('reports').select('sealed_evidence').execute();
  assert.deepEqual(
    rows.map((row) => row.sealed_evidence),
    [null, null],
  );
  for (const side of sides) assert.ok(!(await world.hena.keys.get(side.report_id)));
});

test('removing a profile’s photo keeps its line, deletes the file and counts against the account', async (t) => {
  const { world, author, reporter, moderator } = await scene(t);
  await author.patch('/me', { line: 'Tea first', photo_id: (await author.photo()).id });
  await reporter.report('user', author);
  const [side] = (await moderator.queue())[0].sides;
  const photoStatus = async () => (await fetch(world.url + side.copies[0].photo.url, { method: 'HEAD' })).status;
  assert.equal(await photoStatus(), 200);
  await moderator.decide(side, 'remove_photo');
  const { user } = await author.get('/me');
  assert.deepEqual([user.photo, user.line, await photoStatus()], [null, 'Tea first', 404]);
  const { account } = await moderator.post('/mod/accounts/find', { email: ` ${author.email.toUpperCase()} ` });
  assert.deepEqual(
    account.earlier.map(({ action }) => action),
    ['remove_photo'],
  );
});

test('a report outlives its erased author, whose address leaves the console', async (t) => {
  const { world, author, reporter, moderator } = await scene(t);
  await reporter.report('user', author);
  await moderator.post(`/mod/accounts/${author.id}/suspend`);
  await author.post('/deletion');
  const deletions = async () =>
    (await moderator.get('/mod/deletions')).requests.map(({ email, state }) => [email, state]);
  assert.deepEqual(await deletions(), [[author.email, 'pending']]);
  await world.advance(DAY);
  assert.deepEqual(await deletions(), [[null, 'done']]);
  assert.ok(!JSON.stringify(await moderator.get('/mod/audit')).includes(author.email));
  const [side] = (await moderator.queue())[0].sides;
  assert.equal(side.author, null);
  await moderator.decide(side, 'remove');
  assert.deepEqual(await moderator.queue(), []);
});

test('prompts need both languages and can be retired, and the list of actions pages', async (t) => {
  const { moderator } = await scene(t);
  const fields = { text_en: 'Mint or sage?', text_ar: 'نعناع ولا مرمرية؟', kind: 'text', active: true };
  await moderator.refused('400 text_empty', 'POST', '/mod/prompts', { ...fields, text_ar: ' ' });
  const { prompt } = await moderator.post('/mod/prompts', fields);
  for (let i = 0; i < PAGE_SIZE; i += 1) await moderator.put(`/mod/prompts/${prompt.id}`, { ...fields, active: false });
  const { prompts } = await moderator.get('/mod/prompts');
  assert.deepEqual(
    prompts.filter(({ active }) => !active),
    [{ ...prompt, active: false }],
  );

  const first = await moderator.get('/mod/audit');
  const second = await moderator.get(`/mod/audit?after=${first.next}`);
  assert.equal(new Set([...first.entries, ...second.entries].map(({ id }) => id)).size, PAGE_SIZE + 2);
  assert.equal(second.next, null);
});

test('closing cards between two pages of the queue skips none, and a target with a later report comes once', async (t) => {
  const { world, author, reporter, moderator } = await scene(t);
  const post = await author.pin('Say something');
  const comments = [];
  for (let i = 0; i < PAGE_SIZE + 3; i += 1) comments.push(await author.comment(post, `Comment ${i}`));
  for (const comment of comments) await reporter.report('comment', comment);
  await world.advance(MINUTE);
  const nour = await world.visitor('Nour');
  for (const comment of comments.slice(0, 5)) await nour.report('comment', comment);

  const first = await moderator.get('/mod/reports');
  assert.equal(first.waiting, comments.length + 5);
  for (const { sides } of first.targets.slice(-2)) await moderator.decide(sides[0], 'dismiss');
  const second = await moderator.get(`/mod/reports?after=${first.next}`);
  const seen = [...first.targets, ...second.targets].map(({ sides }) => sides[0].copies[0].text);
  assert.deepEqual(seen.sort(), comments.map(({ text }) => text).sort());
  assert.equal(second.next, null);
  await moderator.refused('400 invalid_field', 'GET', '/mod/reports?after=25');
});
