import { CHAT_LIFE, MINUTE } from '../rules/limits.js';
import { ANSWER, bubble, LINE, sendLine, signIn, startChat } from './support/conversations.js';
import { expect, setVisibility, test } from './support/fixtures.js';
import { button } from './support/wall.js';

// A headless browser draws no notifications, so this records what the app asks for.
function recordNotifications() {
  window.raised = [];
  window.Notification = class {
    static permission = 'granted';
    constructor(title, options) {
      window.raised.push(Object.assign(this, { title, ...options, open: true }));
    }
    close() {
      this.open = false;
    }
  };
}

test('in the background a notification names nobody, opens its chat, and goes when the chat does', async ({
  phone,
  hena,
}) => {
  const [salma, omar] = await Promise.all(['Salma', 'Omar'].map((name) => hena.member({ name })));
  const chat = await startChat(salma, omar);
  const page = await phone();
  await page.addInitScript(recordNotifications);
  await signIn(page, salma, '/app/settings');
  await expect(page.getByRole('tab', { name: 'Inbox, 1 waiting' })).toBeVisible();
  const open = () =>
    page.evaluate(() => window.raised.filter((one) => one.open).map(({ title, body }) => `${title}: ${body}`));

  await setVisibility(page, 'hidden');
  await expect(async () => {
    await chat.say(omar, 'By the window');
    expect(await open()).toContain('Hena: You have a new message');
  }).toPass();
  expect(await page.evaluate(() => JSON.stringify(window.raised))).not.toMatch(/Omar|window/);
  await page.evaluate(() => window.raised.at(-1).onclick());
  await expect(bubble(page, ANSWER)).toBeVisible();
  await hena.advance(CHAT_LIFE);
  await expect.poll(open).toEqual([]);
});

test('a banner recalls a waiting line before it lapses, and opens it', async ({ visitor, hena }) => {
  const omar = await visitor({ name: 'Omar' });
  await sendLine(await hena.member({ name: 'Salma' }), omar);
  await expect(omar.page.getByRole('tab', { name: 'Inbox, 1 waiting' })).toBeVisible();
  await hena.advance(25 * MINUTE);
  await button(omar.page, 'A line is about to lapse').click();
  await expect(bubble(omar.page, LINE)).toBeVisible();
});
