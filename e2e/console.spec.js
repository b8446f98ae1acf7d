import { expectAccessible } from './support/access.js';
import { CAFE, expect, OUTSIDE, test as base } from './support/fixtures.js';
import { button, heading, postSaying } from './support/wall.js';

const DESKTOP = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };
const link = (page, name) => page.getByRole('link', { name, exact: true });

async function confirm(page, within, name) {
  await button(within, name).click();
  await button(page.getByRole('dialog'), name).click();
}

const test = base.extend({
  /** The console, with the demo's sample moderator signed in by link. */
  desk: async ({ phone }, provide) => {
    const page = await phone(DESKTOP);
    await page.goto('/console');
    await page.getByLabel('Email').fill('moderator@hena.example');
    await button(page, 'Send the link').click();
    await link(page, 'Open the link').click();
    await button(page, 'Sign in').click();
    await expect(link(page, 'Reports')).toBeVisible();
    await provide(page);
  },
});
test.use({ samples: true });

test('three reports hide a post; a moderator restores one and removes another, live', async ({
  hena,
  visitor,
  desk,
}) => {
  const [fair, foul] = ['Anyone for <b>chess</b>?', 'Cheap followers'];
  const author = await hena.member({ name: 'Hoda' });
  const posts = [await author.post({ text: fair }), await author.post({ text: foul })];
  const { page } = await visitor({ name: 'Mona' });
  await expect(postSaying(page, fair)).toBeVisible();
  for (const [name, reported] of Object.entries({ Aya: posts, Dina: [posts[0]], Rana: [posts[0]] })) {
    const { api } = await hena.member({ name });
    for (const { id } of reported)
      await api('POST', '/reports', { target_type: 'post', target_id: id, reason: 'spam' });
  }
  await expect(postSaying(page, fair)).toHaveCount(0);
  await expect(postSaying(page, foul)).toBeVisible();

  await desk.reload();
  const card = (text) => desk.getByRole('article').filter({ hasText: text });
  await expect(card(fair)).toContainText(/3 reports.*Hidden until reviewed/);
  await expectAccessible(desk);
  await confirm(desk, card(fair), 'Dismiss');
  await expect(postSaying(page, fair)).toBeVisible();
  await expect(card(fair)).toHaveCount(0);
  await confirm(desk, card(foul), 'Remove');
  await expect(postSaying(page, foul)).toHaveCount(0);

  await link(desk, 'Activity').click();
  await expect(desk.getByRole('row', { name: /Removed content.*post/ })).toContainText('moderator@hena.example');
});

test('suspension cuts off a connected user, and reinstating lets them back', async ({ visitor, desk }) => {
  const { page, email } = await visitor({ name: 'Hoda' });
  await expect(heading(page, CAFE.name)).toBeVisible();
  await link(desk, 'Accounts').click();
  await desk.getByLabel('Account’s email').fill(email);
  await button(desk, 'Find').click();
  await confirm(desk, desk, 'Suspend');
  await expect(page.getByRole('heading', { name: /suspended/i })).toBeVisible();
  await expect(page.getByTestId('wall')).toHaveCount(0);

  await confirm(desk, desk, 'Reinstate');
  await expect(desk.getByRole('list', { name: 'Earlier actions' })).toContainText('Reinstated');
  await page.reload();
  await expect(heading(page, CAFE.name)).toBeVisible();
});

test('a new venue can be entered at once, and a list imports after a preview', async ({ visitor, desk }) => {
  const { page, moveTo } = await visitor({ name: 'Hoda', at: OUTSIDE });
  await expect(heading(page, "You're not at a place yet")).toBeVisible();
  await link(desk, 'Venues').click();
  await button(desk, 'New venue').click();
  await desk.getByLabel('Name').fill('The Jasmine Yard');
  await desk.getByLabel('Coordinates').fill('somewhere');
  await button(desk, 'Save').click();
  await expect(desk.getByLabel('Coordinates')).toHaveAccessibleDescription(/two numbers in decimal degrees/);
  await desk.getByLabel('Coordinates').fill(`${OUTSIDE.lat}, ${OUTSIDE.lng}`);
  await button(desk, 'Save').click();
  await expect(desk.getByRole('status')).toContainText(/Saved.*The Jasmine Yard/);
  await moveTo(OUTSIDE);
  await expect(heading(page, 'The Jasmine Yard')).toBeVisible();

  await button(desk, 'Import a CSV').click();
  const buffer = Buffer.from('name,lat,lng\nقهوة البحر,31.2,29.9\n,31.3,29.8\n');
  await desk.getByLabel('CSV file').setInputFiles({ name: 'list.csv', mimeType: 'application/vnd.ms-excel', buffer });
  await expect(desk.getByText('Line 3:')).toBeVisible();
  await button(desk, 'Add 1 venue').click();
  await expect(desk.getByRole('status')).toContainText('1 venue added');
  await button(desk, 'Back to venues').click();
  await desk.getByLabel('Search by name').fill('البحر');
  await button(desk, 'Search').click();
  await expect(desk.getByRole('row')).toHaveText([/Name/, /قهوة البحر/]);
});

test('Back, Forward and reload keep the place and the draft, and every tab fits a narrow screen', async ({ desk }) => {
  await link(desk, 'Prompts').click();
  await button(desk, 'New prompt').click();
  await desk.getByLabel('English').fill('Mint or sage?');
  await desk.reload();
  await expect(desk.getByLabel('English')).toHaveValue('Mint or sage?');
  await desk.goBack();
  await expect(button(desk, 'New prompt')).toBeVisible();
  await desk.goForward();
  await desk.getByLabel('Arabic').fill('نعناع ولا مرمرية؟');
  await button(desk, 'Save').click();
  await expect(desk.getByRole('row', { name: 'Mint or sage?' })).toContainText('نعناع');
  await button(desk, 'New prompt').click();
  await expect(desk.getByLabel('English')).toHaveValue('');

  await desk.setViewportSize({ width: 320, height: 640 });
  await desk.emulateMedia({ colorScheme: 'dark' });
  for (const tab of ['Prompts', 'Venues', 'Accounts', 'Activity']) {
    await link(desk, tab).click();
    await expect(desk.getByRole('main').locator('table, .empty')).toBeVisible();
    await expectAccessible(desk);
    expect(await desk.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(320);
  }
});
