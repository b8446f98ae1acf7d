// Replies and events travel apart, so either may be the older news.
import { act, screen } from '@testing-library/react-native';
import { aPost, aWall, go, pass, startApp } from '../testing/app';
import { currentSocket } from '../testing/socket';

const COMMENTS = [1, 2, 3].map((number) => ({
  id: `c${number}`,
  post_id: 'p1',
  text: `Comment ${number}`,
  author: { id: 'b2', first_name: 'Omar' },
  created_at: new Date(Date.now() + number).toISOString(),
}));
const [FIRST, SECOND, THIRD] = COMMENTS;

const postWith = (...comments) =>
  aPost({ comment_count: comments.length, last_comment_at: comments.at(-1)?.created_at ?? null });
const receive = (...event) => act(async () => currentSocket().receive(...event));

function lateReply() {
  let send;
  const reply = new Promise((resolve) => (send = resolve));
  return { route: () => reply, send };
}

test('a comment counts once, whether the wall had counted it, it comes out of order or it is heard twice', async () => {
  await startApp({ routes: { 'GET /venues/v1/wall': aWall([postWith(FIRST)]) } });
  for (const comment of [FIRST, THIRD, SECOND, THIRD]) await receive('comment:new', { comment });
  expect(screen.getByRole('button', { name: '3 comments' })).toBeOnTheScreen();
});

test('comments heard while the wall loads are added to its count, unless they are in it', async () => {
  const wall = lateReply();
  await startApp({ routes: { 'GET /venues/v1/wall': wall.route } });
  for (const comment of [SECOND, THIRD]) await receive('comment:new', { comment });
  wall.send(aWall([postWith(FIRST, SECOND)]));
  await pass(50);
  await pass(50);
  expect(screen.getByRole('button', { name: '3 comments' })).toBeOnTheScreen();
});

test('what is heard while a post opens is not undone by its older answer', async () => {
  const thread = lateReply();
  const post = postWith(FIRST, SECOND);
  await startApp({ routes: { 'GET /venues/v1/wall': aWall([post]), 'GET /posts/p1': thread.route } });
  await go(['Post', { postId: 'p1' }]);
  await receive('comment:new', { comment: THIRD });
  await receive('comment:removed', { post_id: 'p1', comment_ids: [FIRST.id] });
  await receive('reaction:update', { post_id: 'p1', reactions: { '👍': 4 } });
  thread.send({ post, comments: [FIRST, SECOND] });
  await pass(50);
  const shown = COMMENTS.filter(({ text }) => screen.queryByText(text));
  expect(shown).toEqual([SECOND, THIRD]);
  expect(screen.getByRole('checkbox', { name: '👍 4' })).toBeOnTheScreen();
});
