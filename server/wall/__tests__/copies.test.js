import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE, POSTS_PER_HOUR, POSTS_PER_PAGE, REACTIONS } from '../../../rules/limits.js';
import { requestDeletion } from '../../accounts/erasure.js';
import { reinstate, suspend } from '../../accounts/standing.js';
import { createWorld } from '../../testing/world.js';
import { hidePost, restorePost } from '../posts.js';

const PAGES = ['wall', 'faces', 'people', 'match-deck'];

const readAll = (world, viewer) => Promise.all(PAGES.map((page) => viewer.get(`/venues/${world.cafe.id}/${page}`)));

function outdateCopies({ hena, cafe }) {
  const rows = ['posts', 'people'].map((topic) => ({ venue_id: cafe.id, topic }));
  return hena.db.query.insertInto('revisions').values(rows).execute();
}

/** By name: something that `who` does, or that happens to them. A refusal is as good a step as any. */
const ACTS = {
  post: async ({ who, posts, n }) => posts.push(await who.pin(`post ${n}`, { anonymous: n % 3 === 0 })),
  deletePost: ({ who, post }) => who.delete(`/posts/${post.id}`),
  hidePost: ({ world, post }) => hidePost(world.hena, post.id),
  restorePost: ({ world, post }) => restorePost(world.hena, post.id),
  comment: async ({ who, post, comments, n }) =>
    comments.push([who, await who.comment(post, 'So', { anonymous: n < 3 })]),
  deleteComment: ({ comments }) =>
    Promise.all(comments.splice(0, 1).map(([who, { id }]) => who.delete(`/comments/${id}`))),
  react: ({ who, post, n }) => who.put(`/posts/${post.id}/reaction`, { emoji: REACTIONS[n % 5] ?? null }),
  move: ({ world, who, n }) => who.goTo(world.cafe, 15 * n),
  leave: ({ who }) => who.leave(),
  editLine: ({ who, n }) => who.patch('/me', { line: `line ${n}` }),
  editPhoto: async ({ who }) => who.patch('/me', { photo_id: (await who.photo()).id }),
  suspend: ({ world, who }) => suspend(world.hena, who.id),
  reinstate: ({ world, who }) => reinstate(world.hena, who.id),
  deleteAccount: ({ world, who, n }) => n > 6 && requestDeletion(world.hena, who),
  wait: ({ world, n }) => world.advance(n * MINUTE),
  waitUnnoticed: ({ world, n }) => (world.clock.offset += n * MINUTE),
  waitLong: ({ world, n }) => (world.clock.offset += n * n * HOUR),
  runJobs: ({ world }) => world.advance(0),
};

test('a shared copy gives what a fresh reading would, whatever has happened', async (t) => {
  const world = await createWorld(t);
  const act = fc.oneof(fc.constantFrom('post', 'comment', 'move'), fc.constantFrom(...Object.keys(ACTS)));
  const steps = fc.array(fc.record({ act, who: fc.nat(2), n: fc.nat(9) }), { minLength: 50, maxLength: 50 });

  async function play(script) {
    world.cafe = await world.venue({ radius_m: 150 });
    const [viewer, ...others] = await world.visitors('Viewer', 'A', 'B', 'C');
    const stage = { world, posts: [await others[0].pin('first')], comments: [] };
    for (const { act: name, who, n } of script) {
      const scene = { ...stage, who: others[who], post: stage.posts[n % stage.posts.length], n };
      await Promise.resolve(ACTS[name](scene)).catch((error) => assert.match(error.message, / gave 40[134] /));
      await viewer.goTo(world.cafe);
      const fromCopies = await readAll(world, viewer);
      await outdateCopies(world);
      assert.deepEqual(fromCopies, await readAll(world, viewer), `after ${name}`);
    }
  }
  // Chance alone seldom lets time be the only change, or an erased account leave an anonymous post behind.
  const tour = `post comment react deleteComment hidePost restorePost editLine editPhoto waitUnnoticed waitUnnoticed
    waitUnnoticed move suspend reinstate move deletePost post deleteAccount waitLong runJobs`;
  const examples = [[tour.split(/\s+/).map((name) => ({ act: name, who: 0, n: name === 'move' ? 3 : 9 }))]];
  await fc.assert(fc.asyncProperty(steps, play), { seed: 11, numRuns: 4, examples, endOnFailure: true });
});

test('people who share a copy each get their own marks, blocks and reports', async (t) => {
  const world = await createWorld(t);
  const [author, fan, reporter, blocker, bystander] = await world.visitors('Author', 'Fan', 'R', 'B', 'Bystander');
  const post = await author.pin('Good morning');
  await fan.put(`/posts/${post.id}/reaction`, { emoji: '👍' });
  await fan.comment(post, 'And to you');
  await Promise.all([fan.like(author), fan.put(`/follows/${author.id}`), reporter.report('post', post)]);
  await blocker.post('/blocks', { user_id: fan.id });

  const seen = [];
  for (const viewer of [author, fan, reporter, blocker, bystander]) {
    const [{ mine, my_reaction: reaction, text, comment_count: comments }] = (await viewer.wall()).posts;
    const card = (await viewer.deck()).find(({ id }) => id === author.id);
    seen.push([mine, reaction, text, comments, card?.my_like, card?.following, card?.posts.length]);
  }
  assert.deepEqual(seen, [
    [true, null, 'Good morning', 1, undefined, undefined, undefined],
    [false, '👍', 'Good morning', 1, 'like', true, 1],
    [false, null, null, 1, null, false, 0],
    [false, null, 'Good morning', 0, null, false, 1],
    [false, null, 'Good morning', 1, null, false, 1],
  ]);
  assert.equal((await blocker.wall()).posts[0].last_comment_at, null);
});

test('a page is full however many of the newest posts the viewer has blocked', async (t) => {
  const world = await createWorld(t);
  const [viewer, ...writers] = await world.visitors('Viewer', 'A', 'B', 'Pest', 'Other pest');
  for (const writer of writers) for (let n = 0; n < POSTS_PER_HOUR; n += 1) await writer.pin(`post ${n}`);
  for (const pest of writers.slice(2)) await viewer.post('/blocks', { user_id: pest.id });

  const first = await viewer.wall();
  const second = await viewer.get(`/venues/${world.cafe.id}/wall?before=${first.next}`);
  const authors = [...first.posts, ...second.posts].map((post) => post.author.first_name).join('');
  assert.deepEqual([first.posts.length, second.next], [POSTS_PER_PAGE, null]);
  assert.equal(authors, 'B'.repeat(POSTS_PER_HOUR) + 'A'.repeat(POSTS_PER_HOUR));
});

test('a card shows its person’s three newest named posts, each for a day', async (t) => {
  const world = await createWorld(t);
  const [viewer, author] = await world.visitors('Viewer', 'Author');
  const shown = async () => (await viewer.deck())[0].posts.map(({ text }) => text);
  for (const text of ['one', 'two', 'three']) await author.pin(text);
  await world.advance(MINUTE);
  await author.pin('four');
  await author.pin('unsigned', { anonymous: true });
  assert.deepEqual(await shown(), ['four', 'three', 'two']);

  await world.advance(DAY - 2 * MINUTE);
  await Promise.all([viewer.goTo(world.cafe), author.goTo(world.cafe)]);
  assert.deepEqual(await shown(), ['four', 'three', 'two']);
  await world.advance(1.5 * MINUTE);
  assert.deepEqual(await shown(), ['four']);
});

test('a new photo reaches every wall that its owner has posted on, long after leaving', async (t) => {
  const world = await createWorld(t);
  const [writer, reader] = await world.visitors('Mona', 'Salma');
  const venues = [world.cafe, await world.venue(), await world.venue()];
  for (const venue of venues) {
    await writer.goTo(venue);
    await writer.pin('Passing through', { venue_id: venue.id });
  }
  await world.advance(4 * HOUR);
  const readers = [reader, ...(await world.visitors('Nour', 'Laila'))];
  for (const [index, venue] of venues.entries()) await readers[index].goTo(venue);
  const photosShown = () =>
    Promise.all(venues.map(async (venue, index) => (await readers[index].wall(venue)).posts[0].author.photo?.id));

  assert.deepEqual(await photosShown(), [undefined, undefined, undefined]);
  const { id } = await writer.photo();
  await writer.ok('PATCH', '/me', { photo_id: id });
  assert.deepEqual(await photosShown(), [id, id, id]);
});
