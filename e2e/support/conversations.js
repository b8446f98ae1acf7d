import { expect } from './fixtures.js';
import { button } from './wall.js';

export const LINE = 'Which building are you sketching?';
export const ANSWER = 'The one with the green shutters';

export const row = (page, words) => page.getByRole('button').filter({ hasText: words });
export const banner = (page) => page.getByRole('status');
export const composer = (page) => page.getByRole('textbox', { name: 'Message' });
export const bubble = (page, words) => page.getByTestId('bubble').filter({ hasText: words });

export async function sendLine(from, to, text = LINE) {
  return (await from.api('POST', '/openers', { to_id: to.id, venue_id: from.venue.id, text })).opener;
}

/** A chat that `from` began with LINE and `to` opened with ANSWER, made through the API. */
export async function startChat(from, to) {
  const { id } = await sendLine(from, to);
  const { chat } = await to.api('POST', `/openers/${id}/answer`, { text: ANSWER });
  const say = (who, text) => who.api('POST', `/chats/${chat.id}/messages`, { text });
  const stored = async () => (await from.api('GET', `/chats/${chat.id}/messages`)).messages.map(({ text }) => text);
  return { id: chat.id, path: `/app/chat/${chat.id}`, say, stored };
}

/** Salma and Omar, each with their chat open in a browser. */
export async function twoInChat(visitor) {
  const [salma, omar] = await Promise.all([
    visitor({ name: 'Salma', path: '/app/inbox' }),
    visitor({ name: 'Omar', gender: 'man', path: '/app/inbox' }),
  ]);
  const chat = await startChat(salma, omar);
  await Promise.all([salma, omar].map(({ page }) => openChatRow(page)));
  return { salma, omar, chat };
}

/** Salma with her chat open in a browser, and Omar on the API. */
export async function oneInChat(visitor, hena, options) {
  const salma = await visitor({ name: 'Salma', path: '/app/inbox', ...options });
  const omar = await hena.member({ name: 'Omar', gender: 'man' });
  const chat = await startChat(salma, omar);
  await openChatRow(salma.page);
  return { salma, omar, chat, page: salma.page };
}

export async function openChatRow(page, preview = ANSWER) {
  await row(page, preview).click();
  await expect(bubble(page, preview)).toBeVisible();
}

export async function type(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** The bubbles' words from top to bottom. The list recycles its rows, so their order in the document says nothing. */
export const transcript = (page) =>
  page.getByTestId('bubble').evaluateAll((bubbles) =>
    bubbles
      .map((element) => ({ top: element.getBoundingClientRect().top, text: element.firstChild.textContent }))
      .filter(({ top }) => top > -1e5)
      .sort((a, b) => a.top - b.top)
      .map(({ text }) => text),
  );

export const expectTranscript = (page, texts) => expect.poll(() => transcript(page)).toEqual(texts);

/** Signs a member in on a page of their own, such as a second device. */
export async function signIn(page, { token, id }, path) {
  await page.addInitScript(
    (stored) => sessionStorage.setItem('hena.sign-in', stored),
    JSON.stringify({ token, userId: id }),
  );
  await page.goto(path);
  return page;
}
