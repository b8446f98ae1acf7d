import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../rules/limits.js';
import { closeReports } from '../../safety/reports.js';
import { dumpTables, filesUnder, tracesOf } from '../../testing/traces.js';
import { createWorld } from '../../testing/world.js';

test('erasing a user who used every feature leaves them in no table and no file', async (t) => {
  const world = await createWorld(t);
  const [friend, pest, crush] = await world.visitors('Friend', 'Pest', 'Crush');
  const gone = await world.visitor('Zubaydah', { line: 'a line of my own' });
  const photos = [await gone.photo(), await gone.photo(), await gone.photo()];
  await gone.patch('/me', { photo_id: photos[0].id });
  await gone.pin('named words', { photo_id: photos[1].id });
  await gone.pin('unsigned words', { anonymous: true });
  const theirs = await friend.pin('stays');
  await friend.comment(theirs, 'a reply', { parent_id: (await gone.comment(theirs, 'commented words')).id });
  await gone.put(`/posts/${theirs.id}/reaction`, { emoji: '👍' });
  await gone.put(`/follows/${friend.id}`);
  await gone.like(friend, 'super');
  await friend.like(gone);
  await gone.say(await gone.chatWith(friend), 'bye');
  await gone.sendLine(crush);
  await gone.report('post', await pest.pin('rude'));
  await crush.report('user', gone);
  await world.hena.db.transaction([gone.id], (tx) => closeReports(world.hena, tx, gone.id, 'dismissed', null));
  await gone.post('/blocks', { user_id: pest.id });
  await world.linkToken(gone.email);

  const needles = [
    gone.id,
    gone.email,
    'Zubaydah',
    'a line of my own',
    'named words',
    'unsigned words',
    'commented words',
    ...photos.map(({ id }) => id),
  ];
  for (const needle of needles) assert.notDeepEqual(await tracesOf(world, needle), [], needle);

  await gone.post('/deletion');
  await gone.refused('401 signed_out', 'GET', '/me');
  assert.deepEqual(
    (await friend.wall()).posts.map(({ text }) => text),
    ['rude', 'stays', 'unsigned words'],
  );
  assert.deepEqual((await friend.inbox()).matches, []);

  await world.advance(DAY);
  for (const needle of needles) assert.deepEqual(await tracesOf(world, needle), [], needle);
  assert.deepEqual(
    (await dumpTables(world.hena.db)).deletion_requests.map(({ state }) => state),
    ['done'],
  );
  await friend.goTo(world.cafe);
  assert.deepEqual((await friend.get(`/posts/${theirs.id}`)).post.reactions, {});
});

test('evidence in an open report outlasts the account by 30 days at most', async (t) => {
  const world = await createWorld(t);
  const [gone, reporter] = await world.visitors('Gone', 'Reporter');
  await reporter.report('post', await gone.pin('evidence', { photo_id: (await gone.photo()).id }));
  await reporter.report('message', await gone.say(await gone.chatWith(reporter), 'threat'));
  await gone.post('/deletion');
  const kept = () => filesUnder(world.dataDir).filter((file) => /keys|photos/.test(file)).length;

  await world.advance(29 * DAY);
  assert.deepEqual(await tracesOf(world, gone.id), []);
  assert.equal(kept(), 3);
  await world.advance(DAY);
  assert.equal(kept(), 0);
  assert.deepEqual((await dumpTables(world.hena.db)).reports, []);
});
