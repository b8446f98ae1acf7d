import { CHAT_LIFE, MINUTE } from '../rules/limits.js';
import {
  ANSWER,
  bubble,
  composer,
  expectTranscript,
  LINE,
  oneInChat,
  row,
  twoInChat,
  type,
} from './support/conversations.js';
import { expect, OUTSIDE, test } from './support/fixtures.js';
import { button, heading } from './support/wall.js';

test('two people chat, each bubble in its own direction, and Back and reload keep their places', async ({
  visitor,
}) => {
  const { salma, omar } = await twoInChat(visitor);
  await type(salma.page, 'تعالى شوف الرسمة');
  await expect(bubble(omar.page, 'تعالى').locator('[dir=rtl]')).toBeVisible();
  await composer(omar.page).fill('<b>On my way</b>');
  await composer(omar.page).press('Enter');
  const texts = [LINE, ANSWER, 'تعالى شوف الرسمة', '<b>On my way</b>'];
  await expectTranscript(salma.page, texts);
  await expect(composer(salma.page)).toBeFocused();

  await composer(salma.page).fill('half a thought');
  await salma.page.goBack();
  await row(salma.page, 'On my way').click();
  await expect(composer(salma.page)).toHaveValue('half a thought');
  await omar.page.reload();
  await expectTranscript(omar.page, texts);
  await button(omar.page, 'Back').click();
  await expect(omar.page.getByRole('tablist')).toBeVisible();
});

test('check 12: a block ends the open chat and hides both people from each other', async ({ visitor }) => {
  const { salma, omar } = await twoInChat(visitor);
  await salma.post({ text: 'Named post by Salma' });
  await omar.post({ text: 'Named post by Omar' });

  await button(salma.page, 'Block').click();
  for (const [{ page, name }, other] of [
    [salma, 'Omar'],
    [omar, 'Salma'],
  ]) {
    await expect(heading(page, 'This chat has ended')).toBeVisible();
    await expect(page.getByText(ANSWER)).toHaveCount(0);
    await button(page, 'Go to Inbox').click();
    await expect(row(page, 'A chat ended')).toBeVisible();
    await page.getByRole('tab', { name: 'Here' }).click();
    await expect(page.getByText(`Named post by ${name}`)).toBeVisible();
    await expect(page.getByText(other)).toHaveCount(0);
    await page.goto('/app/people');
    await expect(heading(page, 'Only you so far')).toBeVisible();
  }
});

test('a reported message shows only as reported and ends the nudge to meet, and an ended chat can still be reported', async ({
  visitor,
  hena,
}) => {
  const { page, salma, omar, chat } = await oneInChat(visitor, hena);
  const fileReport = async () => {
    await expect(page.getByText('copied for the moderators')).toBeVisible();
    await page.getByText('Harassment').click();
    await button(page, 'Send report').click();
  };
  const nudge = page.getByText('Say hello in person?');
  await expect(nudge).toBeVisible();
  await chat.say(omar, 'Something nasty');
  await button(page, 'Omar: Something nasty').click();
  await button(page, 'Report this message').click();
  await fileReport();
  await expect(bubble(page, 'Reported')).toBeVisible();
  await expect(page.getByText('Something nasty')).toHaveCount(0);
  await expect(nudge).toBeHidden();

  await omar.api('POST', '/blocks', { user_id: salma.id });
  await button(page, 'Report').click();
  await fileReport();
  await expect.poll(async () => (await salma.api('GET', '/inbox')).ended_chats).toMatchObject([{ reported: true }]);
});

test('the nudge follows being together, and quiet notices come at 15 minutes and one', async ({ visitor, hena }) => {
  const { page, omar } = await oneInChat(visitor, hena);
  const nudge = page.getByText('Say hello in person?');
  await expect(nudge).toBeVisible();
  await omar.checkIn(OUTSIDE);
  await expect(nudge).toBeHidden();
  await omar.checkIn();
  await button(page, 'Dismiss').click();
  await expect(nudge).toBeHidden();

  await hena.advance(CHAT_LIFE - 15 * MINUTE);
  await expect(page.getByText('Under 15 minutes left')).toBeVisible();
  const { chats } = await omar.api('GET', '/inbox');
  const { now } = await hena.advance(1000);
  await hena.advance(Date.parse(chats[0].ends_at) - Date.parse(now) - MINUTE + 1000);
  await expect(page.getByText('Last minute')).toBeVisible();
});

test('offline, the composer lets a sentence be finished, then is disabled and keeps it, and what was missed arrives afterwards', async ({
  visitor,
  hena,
}) => {
  const { page, omar, chat } = await oneInChat(visitor, hena);
  await composer(page).fill('half a');
  await page.context().setOffline(true);
  await expect(button(page, 'Send')).toBeDisabled();
  await page.keyboard.type(' thought');
  await composer(page).blur();
  await expect(composer(page)).not.toBeEditable();
  await chat.say(omar, 'Still there?');

  await page.context().setOffline(false);
  await expect(bubble(page, 'Still there?')).toBeVisible();
  await button(page, 'Send').click();
  await expectTranscript(page, [LINE, ANSWER, 'Still there?', 'half a thought']);
});

test('a reader who has scrolled up stays put, and a pill leads to the new messages', async ({ visitor, hena }) => {
  const { page, salma, omar, chat } = await oneInChat(visitor, hena);
  for (let count = 1; count <= 40; count++) await chat.say(count % 2 ? salma : omar, `Number ${count}.`);
  await expect(bubble(page, 'Number 40.')).toBeInViewport();

  await bubble(page, 'Number 40.').hover();
  await page.mouse.wheel(0, -5000);
  await expect(bubble(page, LINE)).toBeInViewport();
  await expect(button(page, 'Go to the newest message')).toBeVisible();
  for (const text of ['Hello?', 'Anyone?']) await chat.say(omar, text);
  await expect(button(page, '2 new messages')).toBeVisible();
  await expect(bubble(page, LINE)).toBeInViewport();
  await button(page, '2 new messages').click();
  await expect(bubble(page, 'Anyone?')).toBeInViewport();
  await expect(button(page, '2 new messages')).toBeHidden();
});
