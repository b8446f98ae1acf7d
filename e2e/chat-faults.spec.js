// Faults that other messengers have shipped.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR } from '../rules/limits.js';
import { launchHena } from '../server/testing/launch.js';
import { createClient } from './support/client.js';
import {
  ANSWER,
  bubble,
  expectTranscript,
  LINE,
  oneInChat,
  openChatRow,
  row,
  signIn,
  startChat,
  type,
} from './support/conversations.js';
import { expect, test } from './support/fixtures.js';
import { longPress } from './support/touch.js';
import { button, heading } from './support/wall.js';

const MESSAGES = '**/chats/*/messages';

test('a send whose reply is lost fails, and its retry neither doubles it nor fails for ever', async ({
  phone,
  hena,
}) => {
  const [salma, omar] = await Promise.all(['Salma', 'Omar'].map((name) => hena.member({ name })));
  const chat = await startChat(salma, omar);
  const page = await phone();
  // The socket would acknowledge the message by itself, and so would the fetch after a reconnect.
  await page.routeWebSocket(/socket\.io/, () => {});
  await signIn(page, salma, chat.path);
  await expectTranscript(page, [LINE, ANSWER]);
  await page.route(MESSAGES, async (route) => {
    await route.fetch();
    await route.abort();
  });

  await type(page, 'Only once');
  await expect(bubble(page, 'Only once')).toContainText('Sending…');
  await expect(bubble(page, 'Only once')).toContainText('Not sent');
  await page.unroute(MESSAGES);
  await button(page, 'Not sent, tap to retry: Only once').click();
  await expect(bubble(page, 'Only once')).toContainText(/\d:\d\d\s[ap]m/);
  await expectTranscript(page, [LINE, ANSWER, 'Only once']);
  expect(await chat.stored()).toEqual([LINE, ANSWER, 'Only once']);
});

test('a message that fails after its chat was left is flagged in the inbox, and can be discarded', async ({
  visitor,
  hena,
}) => {
  const { page } = await oneInChat(visitor, hena);
  await page.route(MESSAGES, (route) => route.abort());
  await type(page, 'Never left');
  await button(page, 'Back').click();
  await row(page, 'A message was not sent').click();
  await longPress(page, button(page, 'Not sent, tap to retry: Never left'), page.getByRole('dialog'));
  await button(page, 'Discard').click();
  await expectTranscript(page, [LINE, ANSWER]);
});

test('a block during a send ends the chat and leaves no bubble', async ({ visitor, hena }) => {
  const { page, salma, omar } = await oneInChat(visitor, hena);
  await page.route(MESSAGES, async (route) => {
    await omar.api('POST', '/blocks', { user_id: salma.id });
    await route.continue();
  });
  await type(page, 'Too late');
  await expect(heading(page, 'This chat has ended')).toBeVisible();
  await expect(page.getByText(/Too late|shutters/)).toHaveCount(0);
});

for (const hours of [-5, 5]) {
  test(`a phone whose clock is ${hours} hours off keeps the order and the countdown`, async ({ phone, hena }) => {
    const [salma, omar] = await Promise.all(['Salma', 'Omar'].map((name) => hena.member({ name })));
    const chat = await startChat(salma, omar);
    const page = await phone();
    await page.clock.setSystemTime(Date.now() + hours * HOUR);
    await signIn(page, salma, chat.path);

    await chat.say(omar, 'Tea or coffee?');
    await expect(bubble(page, 'Tea or coffee?')).toBeVisible();
    await type(page, 'Tea');
    await expect.poll(chat.stored).toContain('Tea');
    await chat.say(omar, 'Good choice');
    await expectTranscript(page, [LINE, ANSWER, 'Tea or coffee?', 'Tea', 'Good choice']);
    await expect(page.getByRole('timer')).toContainText(/(3:00:00|2:5\d:\d\d)/);
  });
}

test('two devices on one account show one transcript, and reading on one clears the other', async ({
  visitor,
  phone,
  hena,
}) => {
  const { page, salma, omar, chat } = await oneInChat(visitor, hena);
  const tablet = await signIn(await phone(), salma, chat.path);
  await expectTranscript(tablet, [LINE, ANSWER]);
  await Promise.all([type(page, 'From the phone'), type(tablet, 'From the tablet'), chat.say(omar, 'From Omar')]);
  await expect.poll(chat.stored).toHaveLength(5);
  for (const device of [page, tablet]) await expectTranscript(device, await chat.stored());

  for (const device of [page, tablet]) await button(device, 'Back').click();
  await chat.say(omar, 'Read me');
  await expect(tablet.getByRole('tab', { name: 'Inbox, 1 waiting' })).toBeVisible();
  await openChatRow(page, 'Read me');
  await expect(tablet.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

const restartable = test.extend({
  // The second start takes the port that the first was given.
  hena: async ({ browserName }, provide) => {
    const data = await mkdtemp(join(tmpdir(), `hena-${browserName}-`));
    const launch = (port) => launchHena(['demo', '--data', data, '--empty', '--port', port]);
    let server = await launch('0');
    const start = async () => (server = await launch(new URL(server.url).port));
    await provide({ ...createClient(server.url), start, kill: () => server.stop('SIGKILL') });
    await server.stop();
    await rm(data, { recursive: true });
  },
});

restartable('after the server restarts, the chat catches up and goes on hearing', async ({ visitor, hena }) => {
  const { page, omar, chat } = await oneInChat(visitor, hena);
  await hena.kill();
  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();
  await hena.start();

  await chat.say(omar, 'While you were away');
  await expect(bubble(page, 'While you were away')).toBeVisible({ timeout: 45_000 });
  await type(page, 'I am back');
  await expect.poll(chat.stored).toContain('I am back');
  await chat.say(omar, 'And live again');
  await expectTranscript(page, [LINE, ANSWER, 'While you were away', 'I am back', 'And live again']);
});
