import { HOUR, MINUTE } from '../rules/limits.js';
import { CAFE, expect, test } from './support/fixtures.js';
import { button, choosePhoto, heading, loaded, openPost, picture, postSaying, write } from './support/wall.js';

const wallOf = (member) => member.api('GET', `/venues/${member.venue.id}/wall`);

test("check 4: a post by one user appears on the other's wall within 5 s", async ({ visitor }) => {
  const salma = await visitor({ name: 'Salma' });
  const omar = await visitor({ name: 'Omar', gender: 'man' });
  await expect(heading(omar.page, 'Nothing on the wall yet')).toBeVisible();
  await write(salma.page, 'Anyone up for backgammon?');
  await button(salma.page, 'Pin it').click();
  await expect(postSaying(omar.page, 'Anyone up for backgammon?')).toContainText('Salma', { timeout: 5000 });
  await expect(postSaying(salma.page, 'Anyone up for backgammon?')).toHaveCount(1);
  await expect(omar.page.getByRole('button', { name: /like/i })).toHaveCount(0);
});

test('check 6: at 00:00 a new prompt appears with a fresh 60:00, whatever the phone’s clock says', async ({
  hena,
  visitor,
}) => {
  const salma = await visitor({ name: 'Salma' });
  await salma.page.clock.setFixedTime(Date.now() + 5 * HOUR);
  const card = salma.page.getByTestId('prompt');
  const { prompt } = await wallOf(salma);
  await expect(card).toContainText(prompt.text);
  await hena.advance(50 * MINUTE);
  await expect(card.getByRole('timer')).toContainText(/09:\d\d|10:00/);

  await salma.checkIn();
  await hena.advance(10 * MINUTE);
  await expect(card.getByRole('timer')).toContainText(/60:00|59:\d\d/);
  await expect(card).toContainText((await wallOf(salma)).prompt.text);
  await expect(card).not.toContainText(prompt.text);
});

test('an anonymous answer to the prompt warns of a small crowd and shows no name', async ({ visitor }) => {
  const salma = await visitor({ name: 'Salma' });
  const omar = await visitor({ name: 'Omar' });
  await button(salma.page, 'Answer').click();
  await expect(salma.page.getByRole('switch', { name: 'Answer the prompt' })).toBeChecked();
  await salma.page.getByLabel('Your post').fill('My thesis');
  await salma.page.getByRole('switch', { name: 'Stay anonymous' }).click();
  await expect(salma.page.getByText('they may guess')).toBeVisible();
  await button(salma.page, 'Pin it').click();
  await expect(postSaying(omar.page, 'My thesis')).toContainText(/Anonymous.*Prompt/);
  await expect(postSaying(omar.page, 'My thesis')).not.toContainText(/Salma|You/);

  await openPost(salma.page, 'My thesis');
  await expect(salma.page.getByRole('switch', { name: 'Comment anonymously' })).toBeChecked();
});

test('a photo is shrunk and posted, and still enlarges after its link has expired', async ({ hena, visitor }) => {
  const salma = await visitor({ name: 'Salma' });
  const { page } = salma;
  await button(page, 'Post').click();
  await choosePhoto(page, Buffer.from('not a picture'));
  await page.getByText('That file is not a JPEG').click();
  await choosePhoto(page, await picture(2400, 1200));
  await button(page, 'Pin it').click();
  await loaded(page.getByTestId('post').locator('img[src*="/photos/"]'));
  expect((await wallOf(salma)).posts).toMatchObject([{ photo: { width: 1600, height: 800 } }]);

  for (const step of [11 * MINUTE, 11 * MINUTE]) {
    await salma.checkIn();
    await Promise.all([page.waitForResponse('**/here'), hena.advance(step)]);
  }
  await button(page, 'Enlarge the photo').click();
  await loaded(page.getByRole('dialog').locator('img[src*="/photos/"]').last());
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a post whose answer is lost keeps its text and photo, and the retry does not double it', async ({ visitor }) => {
  const salma = await visitor({ name: 'Salma' });
  const { page } = salma;
  await write(page, 'x'.repeat(501));
  await expect(page.getByRole('alert')).toContainText('The limit is 500');
  await expect(button(page, 'Pin it')).toBeDisabled();
  await page.getByLabel('Your post').fill('Only once');
  await choosePhoto(page, await picture(200, 200));
  await expect(button(page, 'Remove the photo')).toBeVisible();
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Pin it').click();
  await expect(page.getByRole('alert')).toContainText("can't be reached");
  await expect(page.getByLabel('Your post')).toHaveValue('Only once');

  await button(page, 'Pin it').click();
  await expect(postSaying(page, 'Only once')).toBeVisible();
  expect((await wallOf(salma)).posts).toMatchObject([{ text: 'Only once', photo: { width: 200 } }]);
});

test('offline, the wall is greyed and read-only; back online it catches up and nothing was queued', async ({
  hena,
  visitor,
}) => {
  const salma = await visitor({ name: 'Salma' });
  const omar = await hena.member({ name: 'Omar' });
  const { page } = salma;
  await omar.post({ text: 'Before' });
  await write(page, 'Held back');
  await page.context().setOffline(true);
  await expect(button(page, 'Pin it')).toBeDisabled();
  await button(page, 'Close').click();
  await expect(page.getByTestId('wall')).toHaveCSS('filter', 'grayscale(1)');
  await expect(button(page, 'Post')).toBeDisabled();
  await expect(postSaying(page, 'Before')).toBeVisible();

  await omar.post({ text: 'Meanwhile' });
  await page.context().setOffline(false);
  await expect(postSaying(page, 'Meanwhile')).toBeVisible();
  expect((await wallOf(salma)).posts).toHaveLength(2);
  await button(page, 'Post').click();
  await expect(page.getByLabel('Your post')).toHaveValue('Held back');
});

test('a new post does not move a reader who has scrolled, and older pages load', async ({ hena, visitor }) => {
  const writers = [await hena.member({ name: 'Omar' }), await hena.member({ name: 'Karim' })];
  for (let number = 1; number <= 36; number++) await writers[number % 2].post({ text: `Note ${number}.` });
  const { page } = await visitor({ name: 'Salma' });
  await expect(postSaying(page, 'Note 36.')).toBeVisible();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(postSaying(page, 'Note 1.')).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [100] });
  await page.mouse.wheel(0, -150);

  const watched = postSaying(page, 'Note 3.');
  await watched.hover({ trial: true });
  const { y } = await watched.boundingBox();
  await writers[0].post({ text: 'Newest' });
  await expect.poll(() => page.evaluate(() => localStorage.getItem('hena.wall'))).toContain('Newest');
  expect(Math.abs((await watched.boundingBox()).y - y)).toBeLessThan(2);
  await page.getByRole('tab', { name: 'Here' }).click();
  await expect(postSaying(page, 'Newest')).toBeInViewport();
});

test('on a desktop the app is a centred column, and Back and reload work', async ({ visitor }) => {
  const { page, post } = await visitor({ name: 'Salma', viewport: { width: 1280, height: 800 }, isMobile: false });
  await post({ text: 'Bookmark me' });
  const opened = await openPost(page, 'Bookmark me');
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 480 });
  await page.goBack();
  await expect(heading(page, CAFE.name)).toBeVisible();
  await page.goForward();
  await expect(opened).toBeVisible();
  await page.reload();
  await expect(opened).toContainText('Bookmark me');
  await button(page, 'Back').click();
  await expect(heading(page, CAFE.name)).toBeVisible();
});
