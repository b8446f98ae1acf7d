import { DAY } from '../rules/limits.js';
import { banner, expectTranscript, row } from './support/conversations.js';
import { expect, test } from './support/fixtures.js';
import { swipe } from './support/touch.js';
import { button, heading } from './support/wall.js';

const SWIPES = { like: [150, 0], pass: [-150, 0], super: [0, -220] };

const deckOf = async (member, deck) => (await member.api('GET', `/venues/${member.venue.id}/${deck}`)).people;
const choiceAbout = async (member, { id }) => (await deckOf(member, 'people')).find((card) => card.id === id).my_like;

for (const language of ['en', 'ar']) {
  test(`right likes, left passes and up super likes (${language})`, async ({ visitor, hena }) => {
    for (const name of ['Nour', 'Karim', 'Mariam']) await hena.member({ name });
    const salma = await visitor({ name: 'Salma', language, path: '/app/match' });
    const cards = await deckOf(salma, 'match-deck');
    for (const [index, [kind, [right, down]]] of Object.entries(SWIPES).entries()) {
      await expect(heading(salma.page, cards[index].first_name)).toBeVisible();
      await swipe(salma.page, salma.page.getByRole('main'), right, down);
      await expect.poll(() => choiceAbout(salma, cards[index])).toBe(kind);
    }
    await expect(heading(salma.page, language === 'en' ? "That's everyone here" : 'دول كل اللي هنا')).toBeVisible();
  });
}

test('the buttons do the same, and a refused super like puts its card back', async ({ visitor, hena }) => {
  for (const name of ['Nour', 'Karim', 'Mariam']) await hena.member({ name });
  const salma = await visitor({ name: 'Salma', path: '/app/match' });
  const { page } = salma;
  const [first, second, third] = await deckOf(salma, 'match-deck');
  await expect(page.getByText('1 left this week')).toBeVisible();
  await button(page, 'Super like').click();
  await expect(page.getByText('0 left this week')).toBeVisible();
  await button(page, 'Super like').click();
  await expect(banner(page)).toContainText('The next one comes in');
  await expect(heading(page, second.first_name)).toBeInViewport();
  await button(page, 'Pass').click();
  await expect(heading(page, third.first_name)).toBeInViewport();
  await button(page, 'Like').click();
  await expect
    .poll(() => Promise.all([first, second, third].map((card) => choiceAbout(salma, card))))
    .toEqual(['super', 'pass', 'like']);
});

test('a super like that is liked back is a match, whose first message opens a chat, until Unmatch', async ({
  visitor,
}) => {
  const [salma, omar] = await Promise.all([
    visitor({ name: 'Salma', path: '/app/inbox' }),
    visitor({ name: 'Omar', gender: 'man', path: '/app/inbox' }),
  ]);
  await omar.api('POST', '/likes', { to_id: salma.id, kind: 'super' });
  await row(salma.page, '1 is waiting for you').click();
  await button(salma.page, 'Like back').click();
  await button(salma.page, 'Go to Inbox').click();
  await expect(row(salma.page, 'Write first')).toContainText('Omar');

  await row(omar.page, 'Write first').click();
  await omar.page.getByRole('textbox', { name: 'Your message' }).fill('Hello at last');
  await button(omar.page, 'Send').click();
  await expectTranscript(omar.page, ['Hello at last']);

  await swipe(salma.page, row(salma.page, 'Hello at last'), -180);
  await button(salma.page, 'Unmatch').tap();
  await salma.page.getByRole('dialog').getByRole('button', { name: 'Unmatch' }).click();
  await expect(heading(omar.page, 'This chat has ended')).toBeVisible();
  await expect(row(salma.page, 'Omar')).toBeHidden();
});

test('a match who has left the venue can still be reported and blocked', async ({ visitor, hena }) => {
  const salma = await visitor({ name: 'Salma', path: '/app/inbox' });
  const omar = await hena.member({ name: 'Omar', gender: 'man' });
  await omar.api('POST', '/likes', { to_id: salma.id, kind: 'like' });
  await salma.api('POST', '/likes', { to_id: omar.id, kind: 'like' });
  await hena.advance(DAY);
  const { page } = salma;
  await row(page, 'Write first').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await button(page, 'Send report').click();
  await expect(banner(page)).toContainText('A person will review it');
  await button(page, 'Block').click();
  await expect(heading(page, 'Nothing is waiting')).toBeVisible();
});
