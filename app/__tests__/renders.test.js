import { act, screen } from '@testing-library/react-native';
import { SECOND } from '../../rules/limits';
import { chatRoute } from '../navigation/conversationRoutes';
import { aPost, aWall, go, pass, startApp } from '../testing/app';
import { serveChat } from '../testing/conversations';
import { rendersDuring } from '../testing/renders';
import { currentSocket } from '../testing/socket';

const openWall = () =>
  startApp({ routes: { 'GET /venues/v1/wall': aWall(['p1', 'p2', 'p3'].map((id) => aPost({ id, text: id }))) } });

async function openChat() {
  const server = serveChat();
  await startApp({ routes: server.routes });
  await go(chatRoute('chat'));
  return server;
}

test.each([
  ['wall', openWall],
  ['chat', openChat],
])('on the %s a tick renders only the countdown', async (screenName, open) => {
  await open();
  await pass(3 * SECOND);
  const renders = await rendersDuring(() => pass(SECOND));
  expect(renders.length).toBeGreaterThan(0);
  expect(renders.filter(({ within }) => !within.includes('Countdown'))).toEqual([]);
});

test('a reaction renders its post and no other part of the wall', async () => {
  await openWall();
  expect(screen.getAllByTestId('post')).toHaveLength(3);
  const reaction = { post_id: 'p2', reactions: { '👍': 1 } };
  const renders = await rendersDuring(() => act(async () => currentSocket().receive('reaction:update', reaction)));
  expect(renders.filter(({ name }) => name === 'PostCard')).toMatchObject([{ props: { post: { id: 'p2' } } }]);
  expect(renders.filter(({ name }) => name === 'Byline')).toEqual([]);
  expect(renders.filter(({ name, within }) => name === 'AppText' && !within.includes('PostCard'))).toEqual([]);
  expect(await rendersDuring(() => act(async () => currentSocket().receive('reaction:update', reaction)))).toEqual([]);
});

test('a message renders no bubble outside its own run', async () => {
  const server = await openChat();
  const receive = (...message) => act(async () => currentSocket().receive('chat:message', server.write(...message)));
  await pass(SECOND);
  await receive('The green one', 'mine');
  await pass(SECOND);
  const renders = await rendersDuring(() => receive('I see it'));
  const drawn = renders.filter(({ name }) => name === 'Bubble').map(({ props }) => props.row.message.text);
  expect(new Set(drawn)).toEqual(new Set(['I see it']));
});
