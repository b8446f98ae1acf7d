import { MINUTE } from '../rules/limits.js';
import { banner, sendLine } from './support/conversations.js';
import { expect, OUTSIDE, test } from './support/fixtures.js';
import { swipe } from './support/touch.js';
import { button, heading, loaded, picture } from './support/wall.js';

const deckOf = async (member) => (await member.api('GET', `/venues/${member.venue.id}/people`)).people;

test('check 7: an anonymous post is not on its author’s card, and no payload names its author', async ({ visitor }) => {
  const omar = await visitor({ name: 'Omar', gender: 'man', line: 'Architect' });
  await omar.post({ text: 'Sketching the building across the street' });
  const secret = await omar.post({ text: 'The coffee here is dreadful', anonymous: true });
  const { page, api, venue } = await visitor({ name: 'Salma' });
  await expect(page.getByText('The coffee here is dreadful')).toBeVisible();

  const deck = page.waitForResponse(/\/people$/);
  await page.getByRole('button', { name: /^Omar/ }).first().click();
  await expect(heading(page, 'Omar')).toBeVisible();
  const visible = (text) => page.getByText(text).filter({ visible: true });
  for (const text of ['Architect', '25–34', 'Here now', 'Sketching the building'])
    await expect(visible(text)).toHaveCount(1);
  await expect(visible('dreadful')).toHaveCount(0);

  expect(await (await deck).text()).not.toMatch(new RegExp(`dreadful|${secret.id}|author_id|distance`));
  const { posts } = await api('GET', `/venues/${venue.id}/wall`);
  expect(JSON.stringify(posts.find(({ id }) => id === secret.id))).not.toMatch(new RegExp(`author_id|${omar.id}`));
});

for (const [language, forward, next] of [
  ['en', -1, 'Next person'],
  ['ar', 1, 'الشخص اللي بعده'],
]) {
  test(`the deck moves by swipe and by button, and a reload keeps its place (${language})`, async ({
    visitor,
    hena,
  }) => {
    for (const name of ['Nour', 'Karim', 'Mariam']) await hena.member({ name });
    const salma = await visitor({ name: 'Salma', language, path: '/app/people' });
    const { page } = salma;
    const [first, second, third] = await deckOf(salma);
    const expectInFront = async ({ id, first_name }) => {
      await expect(page).toHaveURL(`/app/people/${id}`);
      await expect(heading(page, first_name)).toBeInViewport({ ratio: 1 });
    };

    await expectInFront(first);
    await swipe(page, page.getByRole('main'), forward * 170);
    await expectInFront(second);
    await button(page, next).click();
    await expectInFront(third);
    await expect(button(page, next)).toBeDisabled();
    await page.reload();
    await expectInFront(third);
    await swipe(page, page.getByRole('main'), -forward * 170);
    await expectInFront(second);
  });
}

test('blocking from the deck takes one tap, and the buttons then act on the card that is shown', async ({
  visitor,
  hena,
}) => {
  for (const name of ['Nour', 'Karim', 'Mariam']) await hena.member({ name });
  const salma = await visitor({ name: 'Salma', path: '/app/people' });
  const { page } = salma;
  const [first, second, third] = await deckOf(salma);
  await button(page, 'Next person').click();
  await expect(heading(page, second.first_name)).toBeInViewport({ ratio: 1 });

  await button(page, 'Block').click();
  await expect(heading(page, third.first_name)).toBeInViewport({ ratio: 1 });
  await button(page, 'Block').click();
  await expect(heading(page, first.first_name)).toBeInViewport({ ratio: 1 });
  expect((await deckOf(salma)).map(({ id }) => id)).toEqual([first.id]);

  await salma.moveTo(OUTSIDE);
  await expect(heading(page, 'This opens at a place')).toBeVisible();
  await expect(heading(page, first.first_name)).toBeHidden();
});

test('check 11: a second super like in the week is refused with the time remaining', async ({ visitor, hena }) => {
  const nour = await visitor({ name: 'Nour', path: '/app/inbox' });
  const mariam = await hena.member({ name: 'Mariam' });
  await nour.api('PATCH', '/me', { photo_id: (await nour.upload(await picture(600, 800))).id });
  const { page } = await visitor({ name: 'Omar', gender: 'man', path: `/app/people/${nour.id}` });

  await button(page, 'Enlarge the photo').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Super like' }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Super liked' })).toBeVisible();
  await expect(nour.page.getByText('1 is waiting for you')).toBeVisible();

  await page.goto(`/app/people/${mariam.id}`);
  await button(page, 'Super like').click();
  await expect(banner(page)).toContainText(/The next one comes in [67] days/);
  await expect(button(page, 'Super like')).toBeVisible();
  expect((await mariam.api('GET', '/inbox')).super_likes).toEqual([]);
});

test('a deck without cards gives the true reason, and leads to Here from wherever it was opened', async ({
  visitor,
}) => {
  const { page, moveTo } = await visitor({ name: 'Salma', path: '/app/match' });
  await expect(heading(page, 'Only you so far')).toBeVisible();
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await button(page, 'See who is here').click();
  await moveTo(OUTSIDE);
  await expect(heading(page, 'This opens at a place')).toBeVisible();
  await page.context().setOffline(true);
  await expect(heading(page, "You're offline")).toBeVisible();
  await button(page, 'Back to Here').click();
  await expect(page.getByRole('tab', { name: 'Here' })).toHaveAttribute('aria-selected', 'true');
});

test('a sender’s photo still enlarges after its link has expired', async ({ visitor, hena }) => {
  const salma = await visitor({ name: 'Salma', path: '/app/inbox' });
  const nour = await hena.member({ name: 'Nour' });
  await nour.api('PATCH', '/me', { photo_id: (await nour.upload(await picture(600, 800))).id });
  const { page } = salma;
  await page.goto(`/app/line/${(await sendLine(nour, salma)).id}`);
  await loaded(button(page, 'Enlarge the photo').locator('img[src*="/photos/"]'));
  await hena.advance(21 * MINUTE);
  await button(page, 'Enlarge the photo').click();
  await loaded(page.getByRole('dialog').locator('img[src*="/photos/"]').last());
});
