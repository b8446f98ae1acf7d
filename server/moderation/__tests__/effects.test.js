import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, SECOND } from '../../../rules/limits.js';
import { ANONYMOUS_REMOVAL_DELAY as DELAY } from '../../../rules/moderation.js';
import { TAKEN_FOR } from '../effects.js';
import { scene } from './moderators.js';

const wallTexts = async (viewer) => (await viewer.wall()).posts.map(({ text }) => text);
const firstSide = async (moderator) => (await moderator.queue())[0].sides[0];

/** Lets `act` commit one transaction and fails any after it, then restarts the server: a crash at the worst moment. */
async function crashAfterFirstCommit(t, world, act) {
  await world.hena.jobs.stop();
  const { mock } = t.mock.method(world.hena.db, 'transaction');
  mock.mockImplementationOnce(() => Promise.reject(new Error('Crashed')), 1);
  assert.equal((await act()).status, 500);
  mock.restore();
  await world.restart(TAKEN_FOR);
}

test('a decision that was recorded takes effect after a crash, once', async (t) => {
  const { world, author, reporter, moderator } = await scene(t);
  await reporter.report('post', await author.pin('Buy now'));
  const path = moderator.decisionPath(await firstSide(moderator));
  await crashAfterFirstCommit(t, world, () => moderator.call('POST', path, { decision: 'suspend' }));

  await author.refused('403 suspended', 'GET', '/inbox');
  assert.deepEqual(await moderator.queue(), []);
  await moderator.post(`/mod/accounts/${author.id}/reinstate`);
  await world.advance(2 * TAKEN_FOR);
  await author.goTo(world.cafe);
  assert.deepEqual(await wallTexts(author), []);
  assert.deepEqual(await moderator.actions(), ['moderator_add', 'reinstate', 'suspend', 'uphold']);
});

test('a suspension by address outlives a crash too, and an order about an erased account is dropped', async (t) => {
  const { world, author, reporter, moderator } = await scene(t);
  await crashAfterFirstCommit(t, world, () => moderator.call('POST', `/mod/accounts/${reporter.id}/suspend`));
  await reporter.refused('403 suspended', 'GET', '/inbox');

  await author.post('/deletion');
  await world.advance(DAY);
  const { query } = world.hena.db;
  await query.insertInto('pending_effects').values({ effect: 'clear_line', target_id: author.id, due_at: 0 }).execute();
  await world.advance(SECOND);
  assert.deepEqual(await query.selectFrom('pending_effects').selectAll().execute(), []);
});

test('an anonymous post and comment do not leave the wall together with their suspended author', async (t) => {
  const { world, author, reporter, moderator } = await scene(t);
  const watcher = await world.visitor('Nour');
  const thread = await watcher.pin('Hello all');
  await reporter.report('post', await author.pin('Guess who', { anonymous: true }));
  await world.advance(SECOND);
  await reporter.report('comment', await author.comment(thread, 'Me again', { anonymous: true }));
  async function seen() {
    await watcher.goTo(world.cafe);
    const { comments } = await watcher.get(`/posts/${thread.id}`);
    return [...(await wallTexts(watcher)), ...comments.map(({ text }) => text)];
  }

  for (const decision of ['suspend', 'remove']) {
    assert.deepEqual(await moderator.decide(await firstSide(moderator), decision), { removal_postponed: true });
  }
  await author.refused('403 suspended', 'GET', '/inbox');
  assert.deepEqual(
    (await watcher.deck()).map(({ first_name: name }) => name),
    ['Salma'],
  );
  await world.restart(DELAY.min - 1);
  assert.deepEqual(await seen(), ['Guess who', 'Hello all', 'Me again']);
  await world.advance(DELAY.max - DELAY.min);
  assert.deepEqual(await seen(), ['Hello all']);
});

test('an anonymous post goes at once when no fresh suspension could give its author away', async (t) => {
  const { world, author, reporter, moderator } = await scene(t);
  for (const text of ['One', 'Two']) {
    await reporter.report('post', await author.pin(text, { anonymous: true }));
    await world.advance(SECOND);
  }
  await moderator.decide(await firstSide(moderator), 'remove');
  assert.equal((await wallTexts(reporter)).length, 1);

  await moderator.post(`/mod/accounts/${author.id}/suspend`);
  await world.advance(DELAY.min);
  await moderator.decide(await firstSide(moderator), 'suspend');
  await reporter.goTo(world.cafe);
  assert.deepEqual(await wallTexts(reporter), []);
});
