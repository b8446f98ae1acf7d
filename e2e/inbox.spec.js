import { ANSWER, expectTranscript, LINE, openChatRow, row, sendLine, startChat } from './support/conversations.js';
import { expect, test } from './support/fixtures.js';
import { longPress, swipe } from './support/touch.js';
import { button, heading } from './support/wall.js';

for (const [language, towardStart, label] of [
  ['en', -1, 'Delete for me'],
  ['ar', 1, 'مسح من عندي'],
]) {
  test(`swiping a row offers Delete for me, which leaves the other side alone (${language})`, async ({
    visitor,
    hena,
  }) => {
    const salma = await visitor({ name: 'Salma', language, path: '/app/inbox' });
    const omar = await hena.member({ name: 'Omar' });
    await startChat(salma, omar);
    const { page } = salma;
    await swipe(page, row(page, ANSWER), towardStart * 150);
    await expect.poll(async () => Math.round((await row(page, ANSWER).boundingBox()).x)).toBe(16 + towardStart * 104);
    await button(page, label).tap();
    await expect(page.getByText(ANSWER)).toHaveCount(0);
    await expect(page).toHaveURL('/app/inbox');
    expect((await omar.api('GET', '/inbox')).chats).toHaveLength(1);
  });
}

for (const [language, first, word] of [
  ['en', 'بداية', 'كلام'],
  ['ar', 'Beginning', 'words'],
]) {
  test(`my own long preview in the other direction keeps its first word (${language})`, async ({ visitor, hena }) => {
    const salma = await visitor({ name: 'Salma', language, path: '/app/inbox' });
    await sendLine(salma, await hena.member({ name: 'Omar' }), first + ` ${word}`.repeat(25));
    const showsItsStart = await salma.page.getByText(first).evaluate((preview, start) => {
      const range = document.createRange();
      const index = preview.textContent.indexOf(start);
      range.setStart(preview.firstChild, index);
      range.setEnd(preview.firstChild, index + start.length);
      const [inner, outer] = [range, preview].map((each) => each.getBoundingClientRect());
      return inner.left > outer.left - 1 && inner.right < outer.right + 1;
    }, first);
    expect(showsItsStart).toBe(true);
  });
}

test('a long press offers it too, and writing again brings the chat back without its past', async ({
  visitor,
  hena,
}) => {
  const salma = await visitor({ name: 'Salma', path: '/app/inbox' });
  const omar = await hena.member({ name: 'Omar' });
  await startChat(salma, omar);
  const { page } = salma;
  await longPress(page, row(page, ANSWER), page.getByRole('dialog'));
  await button(page, 'Delete for me').click();
  await expect(heading(page, 'Nothing is waiting')).toBeVisible();

  await button(page, 'See who is here').click();
  await button(page, 'Send a line').click();
  await page.getByRole('textbox', { name: 'Your message' }).fill('On second thoughts');
  await button(page, 'Send').click();
  await expectTranscript(page, ['On second thoughts']);
});

test('the badge counts what waits for me, and reading changes nothing for the other side', async ({
  visitor,
  hena,
}) => {
  const salma = await visitor({ name: 'Salma', path: '/app/inbox' });
  const [omar, nour, karim] = await Promise.all(['Omar', 'Nour', 'Karim'].map((name) => hena.member({ name })));
  const { page } = salma;
  const chat = await startChat(salma, omar);
  await chat.say(omar, 'By the window');
  await sendLine(nour, salma);
  await sendLine(salma, karim, 'Backgammon at six?');
  await expect(row(page, LINE)).toContainText(/(30:00|2\d:\d\d)/);
  await expect(row(page, 'Backgammon at six?')).toContainText('You:');
  await expect(row(page, 'Omar').getByRole('img', { name: '2 unread' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox, 2 waiting' })).toBeVisible();

  const before = await omar.api('GET', '/inbox');
  await openChatRow(page, 'By the window');
  await expect.poll(async () => (await salma.api('GET', '/inbox')).chats[0].unread).toBe(0);
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Inbox, 1 waiting' })).toBeVisible();
  expect(await omar.api('GET', '/inbox')).toEqual(before);
});
