import { MINUTE, OPENER_LIFE, SECOND } from '../rules/limits.js';
import { ANSWER, banner, bubble, expectTranscript, LINE, row, sendLine } from './support/conversations.js';
import { expect, test } from './support/fixtures.js';
import { button, heading } from './support/wall.js';

const lineBox = (page) => page.getByRole('textbox', { name: 'Your line' });
const answerBox = (page) => page.getByRole('textbox', { name: 'Your answer' });

/** Omar, looking at a line from Salma, who is on the API. */
async function lineOpened(visitor, hena) {
  const omar = await visitor({ name: 'Omar', gender: 'man', path: '/app/inbox' });
  const salma = await hena.member({ name: 'Salma' });
  const opener = await sendLine(salma, omar);
  await row(omar.page, LINE).click();
  await expect(answerBox(omar.page)).toBeVisible();
  return { omar, salma, opener, page: omar.page };
}

test('a line is written, answered, and becomes a chat on both screens', async ({ visitor }) => {
  const omar = await visitor({ name: 'Omar', gender: 'man' });
  const { page } = await visitor({ name: 'Salma', line: 'Thesis, chapter three', path: `/app/people/${omar.id}` });
  await button(page, 'Send a line').click();
  await expect(page.getByText("A closed app can't alert them.")).toBeVisible();
  await lineBox(page).fill('x'.repeat(201));
  await expect(page.getByText('201/200')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await lineBox(page).fill(LINE);
  await button(page, 'Send').click();
  await expect(page.getByText('If they answer in time')).toBeVisible();

  await button(omar.page, 'Someone sent you a line').click();
  await expect(omar.page.getByText('Thesis, chapter three')).toBeVisible();
  await expect(omar.page.getByRole('timer')).toContainText(/(30:00|2\d:\d\d)/);
  await answerBox(omar.page).fill(ANSWER);
  await button(omar.page, 'Send').click();
  await expectTranscript(omar.page, [LINE, ANSWER]);
  await expectTranscript(page, [LINE, ANSWER]);
  await expect(page.getByRole('textbox')).toHaveValue('');

  await page.goBack();
  await expect(button(page, 'Open the chat')).toBeVisible();
});

test('check 8: a line with no reply in 30 minutes lapses and cannot be answered', async ({ visitor, hena }) => {
  const [salma, omar] = await Promise.all(['Salma', 'Omar'].map((name) => visitor({ name, path: '/app/inbox' })));
  const { id } = await sendLine(salma, omar);
  await expect(row(salma.page, LINE)).toBeVisible();
  await row(omar.page, LINE).click();
  await answerBox(omar.page).fill('Almost ready');

  await hena.advance(OPENER_LIFE);
  await expect(heading(omar.page, 'This line has lapsed')).toBeVisible();
  await expect(answerBox(omar.page)).toBeHidden();
  for (const { page } of [salma, omar]) await expect(page.getByText(LINE)).toHaveCount(0);
  expect((await salma.api('GET', `/openers/${id}`)).opener.state).toBe('lapsed');
  expect((await omar.attempt('POST', `/openers/${id}/answer`, { text: 'Too late' })).status).toBe(410);

  await omar.page.reload();
  await expect(heading(omar.page, 'This line has lapsed')).toBeVisible();
});

test('check 10: a man is refused a first message to a woman, with the rule explained', async ({ visitor }) => {
  const salma = await visitor({ name: 'Salma' });
  const omar = await visitor({ name: 'Omar', gender: 'man', path: `/app/people/${salma.id}` });
  await button(omar.page, 'Send a line').click();
  await expect(
    omar.page.getByText(/only if they follow each other, have matched, or she has super liked him/),
  ).toBeVisible();
  await expect(lineBox(omar.page)).toBeHidden();
  const refused = await omar.attempt('POST', '/openers', { to_id: salma.id, venue_id: omar.venue.id, text: LINE });
  expect(refused.status).toBe(422);

  await button(omar.page, 'Follow').click();
  await expect(omar.page.getByText('Once she follows you back')).toBeVisible();
  await salma.page.goto(`/app/people/${omar.id}`);
  await button(salma.page, 'Follow').click();
  await lineBox(omar.page).fill(LINE);
  await button(omar.page, 'Send').click();
  await expect(banner(salma.page)).toContainText('Someone sent you a line');
});

test('a declined line leaves the recipient’s inbox and still looks pending to its sender', async ({
  visitor,
  hena,
}) => {
  const { page, salma } = await lineOpened(visitor, hena);
  await button(page, 'Decline').click();
  await expect(heading(page, 'Nothing is waiting')).toBeVisible();
  expect((await salma.api('GET', '/inbox')).openers).toMatchObject([{ state: 'pending' }]);
});

test('a line whose sender blocks first can still be reported', async ({ visitor, hena }) => {
  const { page, salma, omar } = await lineOpened(visitor, hena);
  await salma.api('POST', '/blocks', { user_id: omar.id });
  await expect(heading(page, 'This line is gone')).toBeVisible();
  await expect(page.getByText(/Salma|sketching/)).toHaveCount(0);
  await button(page, 'Report').click();
  await page.getByText('Harassment').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Reported', { exact: true })).toBeVisible();
});

test('an answer in the last second opens the chat, though its reply comes after the line is gone', async ({
  visitor,
  hena,
}) => {
  const { page } = await lineOpened(visitor, hena);
  await hena.advance(OPENER_LIFE - 2 * MINUTE);
  await page.route('**/answer', async (route) => {
    const response = await route.fetch();
    await hena.advance(2 * MINUTE + SECOND);
    await route.fulfill({ response });
  });
  await answerBox(page).fill(ANSWER);
  await button(page, 'Send').click();
  await expectTranscript(page, [LINE, ANSWER]);
});

test('an answer from another device takes this one into the same chat', async ({ visitor, hena }) => {
  const { page, omar, opener } = await lineOpened(visitor, hena);
  await omar.api('POST', `/openers/${opener.id}/answer`, { text: ANSWER });
  await expectTranscript(page, [LINE, ANSWER]);
});

test('when two people write a line at once, the slower one’s words become the answer', async ({ visitor, hena }) => {
  const nour = await hena.member({ name: 'Nour' });
  const salma = await visitor({ name: 'Salma', path: `/app/write/${nour.id}` });
  const { page } = salma;
  await page.route('**/openers', async (route) => {
    await sendLine(nour, salma);
    await route.continue();
  });
  await lineBox(page).fill('Is that seat free?');
  await button(page, 'Send').click();
  await expect(bubble(page, LINE)).toBeVisible();
  await expect(answerBox(page)).toHaveValue('Is that seat free?');
});

test.describe('in the demo', () => {
  test.use({ samples: true });

  test('a lone newcomer gets a line from a sample person and can chat', async ({ visitor, hena }) => {
    const { places } = await hena.call('GET', '/dev/places');
    const { page } = await visitor({
      name: 'Salma',
      at: { lat: places[0].lat, lng: places[0].lng },
      path: '/app/inbox',
    });
    await expect(async () => {
      await hena.advance(10 * SECOND);
      await expect(row(page, 'Sample')).toBeVisible({ timeout: SECOND });
    }).toPass();
    await row(page, 'Sample').click();
    await answerBox(page).fill(ANSWER);
    await button(page, 'Send').click();
    await expect(page.getByText('Sample person, automatic replies')).toBeVisible();
  });
});
