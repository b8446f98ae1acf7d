import { CHAT_LIFE } from '../rules/limits.js';
import {
  ANSWER,
  bubble,
  composer,
  LINE,
  oneInChat,
  openChatRow,
  row,
  signIn,
  startChat,
  twoInChat,
  type,
} from './support/conversations.js';
import { expect, test } from './support/fixtures.js';
import { button, heading } from './support/wall.js';

const WORDS = /sketching|shutters|pomegranate|half a thought/;

/** Everything that the browser keeps for this site, as one string. */
async function browserStores(page) {
  const lasting = await page.context().storageState({ indexedDB: true });
  const { entries } = await (await page.context().newCDPSession(page)).send('Page.getNavigationHistory');
  const inPage = await page.evaluate(async () => [{ ...sessionStorage }, history.state, await caches.keys()]);
  return JSON.stringify([lasting, entries, inPage]);
}

test('check 9: after three hours the chat leaves both inboxes and its messages cannot be fetched', async ({
  visitor,
  hena,
}) => {
  const { salma, omar, chat } = await twoInChat(visitor);
  await button(omar.page, 'Back').click();
  await expect(row(omar.page, ANSWER)).toBeVisible();

  await hena.advance(CHAT_LIFE);
  await expect(heading(salma.page, 'This chat has ended')).toBeVisible();
  await expect(salma.page.getByText('erased for both of you')).toBeVisible();
  await button(salma.page, 'Go to Inbox').click();
  for (const { page, attempt } of [salma, omar]) {
    await expect(heading(page, 'Nothing is waiting')).toBeVisible();
    expect(await page.content()).not.toMatch(WORDS);
    expect(await attempt('GET', `/chats/${chat.id}/messages`)).toMatchObject({
      status: 404,
      body: { error: 'chat_gone' },
    });
  }
});

test('chat text is in no browser store, and no response that holds it may be cached', async ({ visitor, hena }) => {
  const { page, salma, chat } = await oneInChat(visitor, hena);
  const replies = Promise.all([/\/inbox$/, /\/messages\?/].map((path) => page.waitForResponse(path)));
  await page.reload();
  for (const reply of await replies) expect(reply.headers()['cache-control']).toContain('no-store');
  await type(page, 'pomegranate juice');
  await expect.poll(chat.stored).toContain('pomegranate juice');
  await composer(page).fill('half a thought');

  const stores = await browserStores(page);
  expect(stores).toContain(salma.token);
  expect(stores).not.toMatch(WORDS);
});

test('a phone that is offline erases the chat at its deadline by itself', async ({ phone, hena }) => {
  const [salma, omar] = await Promise.all(['Salma', 'Omar'].map((name) => hena.member({ name })));
  await startChat(salma, omar);
  const page = await phone();
  await page.clock.install();
  await signIn(page, salma, '/app/inbox');
  await openChatRow(page);
  await composer(page).fill('half a thought');
  await page.context().setOffline(true);
  await expect(bubble(page, LINE)).toBeVisible();

  await page.clock.fastForward(CHAT_LIFE);
  await expect(heading(page, 'This chat has ended')).toBeVisible();
  expect(await page.content()).not.toMatch(WORDS);
});

test('reopened after the deadline, the app shows no preview and no notification', async ({ visitor, hena }) => {
  const { page, omar, chat } = await oneInChat(visitor, hena);
  await page.goto('/health');
  await chat.say(omar, 'pomegranate juice');
  await hena.advance(CHAT_LIFE);

  await page.goto(chat.path);
  await expect(heading(page, 'This chat has ended')).toBeVisible();
  await button(page, 'Go to Inbox').click();
  await expect(heading(page, 'Nothing is waiting')).toBeVisible();
  await expect(page.getByRole('status')).toBeEmpty();
  expect(await page.content()).not.toMatch(WORDS);
});
