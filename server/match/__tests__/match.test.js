import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHAT_LIFE, DAY, PASS_LIFE } from '../../../rules/limits.js';
import { createWorld } from '../../testing/world.js';

test('ten simultaneous super likes spend one, and the next comes a week later', async (t) => {
  const world = await createWorld(t);
  const [me, ...others] = await world.visitors(...'ABCDEFGHIJK');
  const replies = await Promise.all(others.map(({ id }) => me.call('POST', '/likes', { to_id: id, kind: 'super' })));
  const refused = replies.filter(({ status }) => status === 409);
  assert.equal(refused.length, 9);
  assert.match(refused[0].body.message, /7 days/);
  await world.advance(7 * DAY);
  await me.goTo(world.cafe);
  assert.ok((await me.like(await world.visitor('Later'), 'super')).super_like_at);
});

test('two simultaneous likes make one match, which outlives its chat and ends with unmatch', async (t) => {
  const world = await createWorld(t);
  const [man, woman] = [await world.visitor('Man', { gender: 'man' }), await world.visitor('Woman')];
  await Promise.all([man.like(woman), woman.like(man)]);
  const { matches } = await man.inbox();
  assert.equal(matches.length, 1);
  const path = `/matches/${matches[0].id}`;
  const opened = await Promise.all([man, woman].map((each) => each.post(`${path}/messages`, { text: 'first' })));
  assert.equal(opened[0].chat.id, opened[1].chat.id);

  await world.advance(CHAT_LIFE);
  const { chat } = await man.post(`${path}/messages`, { text: 'again' });
  assert.deepEqual(await woman.texts(chat), ['again']);
  await woman.delete(path);
  await man.refused('404 chat_gone', 'GET', `/chats/${chat.id}/messages`);
  await Promise.all([man, woman].map((each) => each.goTo(world.cafe)));
  await man.refused('422 first_message_rule', 'POST', '/openers', {
    to_id: woman.id,
    venue_id: world.cafe.id,
    text: 'x',
  });
});

test('a plain like stays secret, and a pass is forgotten after three hours', async (t) => {
  const world = await createWorld(t);
  const [a, b] = await world.visitors('A', 'B');
  const socket = await b.listen();
  const view = () => Promise.all([b.inbox(), b.deck()]);
  const before = await view();
  await a.like(b);
  assert.deepEqual([await view(), await socket.heard()], [before, []]);

  const undecided = async () => (await b.get(`/venues/${world.cafe.id}/match-deck`)).people.length;
  await b.like(a, 'pass');
  assert.equal(await undecided(), 0);
  await world.advance(PASS_LIFE);
  await Promise.all([a, b].map((each) => each.goTo(world.cafe)));
  assert.equal(await undecided(), 1);
});
