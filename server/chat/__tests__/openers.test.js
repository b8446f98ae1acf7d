import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { MINUTE, OPENER_LIFE } from '../../../rules/limits.js';
import { createWorld } from '../../testing/world.js';

const lineTo = (world, other) => ['POST', '/openers', { to_id: other.id, venue_id: world.cafe.id, text: 'Hello' }];
const statuses = (replies) => replies.map(({ status }) => status).sort();

test('a line can be answered in its last millisecond and not after, jobs or no jobs', async (t) => {
  const world = await createWorld(t);
  const [a, b, c] = await world.visitors('A', 'B', 'C');
  const [early, late] = [await a.sendLine(b, 'Tea?'), await a.sendLine(c)];
  await world.advanceWithoutJobs(OPENER_LIFE - 1);
  const { chat } = await b.post(`/openers/${early.id}/answer`, { text: 'Yes' });
  await world.advanceWithoutJobs(1);
  await c.refused('410 opener_lapsed', 'POST', `/openers/${late.id}/answer`, { text: 'Yes' });
  const { opener } = await a.get(`/openers/${late.id}`);
  assert.deepEqual([opener.state, opener.text], ['lapsed', null]);
  await world.restart(MINUTE);
  assert.deepEqual(await a.texts(chat), ['Tea?', 'Yes']);
});

test('two lines at once make one, and so do two answers; a retried answer gets its chat', async (t) => {
  const world = await createWorld(t);
  const pair = await world.visitors('A', 'B');
  const lines = await Promise.all(pair.map((each, side) => each.call(...lineTo(world, pair[1 - side]))));
  assert.deepEqual(statuses(lines), [200, 409]);
  const loser = lines.findIndex(({ status }) => status === 409);
  const path = `/openers/${lines[loser].body.opener_id}/answer`;

  const bodies = ['one', 'two'].map((text) => ({ text, client_id: randomUUID() }));
  const answers = await Promise.all(bodies.map((body) => pair[loser].call('POST', path, body)));
  assert.deepEqual(statuses(answers), [200, 409]);
  const won = answers.findIndex(({ status }) => status === 200);
  const { chat } = await pair[loser].post(path, bodies[won]);
  assert.deepEqual(await pair[0].texts(chat), ['Hello', bodies[won].text]);
  await pair[0].refused('409 chat_active', ...lineTo(world, pair[1]));
});

test('a man writes first to a woman only after a mutual follow or her super like, and may always answer', async (t) => {
  const world = await createWorld(t);
  const man = await world.visitor('Man', { gender: 'man' });
  const [follower, admirer, writer] = await world.visitors('Follower', 'Admirer', 'Writer');
  await man.put(`/follows/${follower.id}`);
  await follower.like(man);
  await man.refused('422 first_message_rule', ...lineTo(world, follower));
  assert.equal((await man.get(`/people/${follower.id}/contact`)).refusal.error, 'first_message_rule');
  await follower.put(`/follows/${man.id}`);
  await man.sendLine(follower);

  await writer.chatWith(man);
  await admirer.like(man, 'super');
  await man.leave();
  await man.sendLine(admirer);
});

test('the sender cannot tell a declined line, and a third unanswered one is refused', async (t) => {
  const world = await createWorld(t);
  const [a, b] = await world.visitors('A', 'B');
  const line = await a.sendLine(b);
  const socket = await a.listen(null);
  const before = await a.inbox();
  await b.post(`/openers/${line.id}/decline`);
  assert.deepEqual([await a.inbox(), await socket.heard(), (await b.inbox()).openers], [before, [], []]);

  const waitForLapse = async () => {
    await world.advance(OPENER_LIFE);
    await a.goTo(world.cafe);
  };
  await waitForLapse();
  await a.sendLine(b);
  await waitForLapse();
  await a.refused('429 opener_unanswered', ...lineTo(world, b));
  await a.refused('400 own_target', ...lineTo(world, a));
  await a.refused('404 person_unavailable', ...lineTo(world, await world.visitor('Away', { at: null })));
});

test('eleven lines at once send ten', async (t) => {
  const world = await createWorld(t);
  const [me, ...others] = await world.visitors(...'ABCDEFGHIJKL');
  const replies = await Promise.all(others.map((other) => me.call(...lineTo(world, other))));
  assert.deepEqual(statuses(replies), [...Array(10).fill(200), 429]);
});
