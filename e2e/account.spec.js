import { cairoYear } from '../rules/calendar.js';
import { DAY } from '../rules/limits.js';
import { CAFE, expect, returnToApp, test } from './support/fixtures.js';
import { button, choosePhoto, heading, onboard, picture, postSaying, requestDemoLink } from './support/wall.js';

test('check 1: a birth year that makes the user 17 shows the blocked screen, and no account is active', async ({
  hena,
  phone,
}) => {
  const page = await phone();
  await page.goto('/');
  await requestDemoLink(page, 'young@example.com');
  await onboard(page, { name: 'Nour', year: cairoYear(Date.now()) - 17, accept: false });
  await expect(heading(page, 'Hena is for adults')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Hena is for adults')).toBeVisible();

  const token = (await hena.linkFor('young@example.com')).searchParams.get('token');
  expect(await hena.call('POST', '/auth/verify', { token })).toMatchObject({ user: null, under_age: true });
});

test('check 2: after onboarding, name and birth year are read-only in Settings', async ({ hena, phone }) => {
  await hena.venue(CAFE);
  const page = await phone({ at: CAFE });
  await page.goto('/');
  await requestDemoLink(page, ' Salma@Example.com ');
  await button(page, 'Continue').click();
  await expect(page.getByText('Type your first name.')).toBeVisible();
  await button(page, 'Add a photo').click();
  await choosePhoto(page, await picture(300, 300));
  await expect(button(page, 'Change the photo')).toBeVisible();
  await onboard(page, { name: 'Salma', year: '١٩٩٨' });
  await expect(heading(page, CAFE.name)).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(button(page, 'Change the photo')).toBeVisible();
  for (const [label, value] of [
    ['First name', 'Salma'],
    ['Birth year', '1998'],
  ]) {
    await expect(page.getByLabel(label)).toHaveValue(value);
    await expect(page.getByLabel(label)).not.toBeEditable();
  }
});

test('loading the mailed link spends nothing, a tap signs in, and a second use says why it fails', async ({
  hena,
  phone,
}) => {
  const { email } = await hena.member({ name: 'Salma' });
  const { pathname, search } = await hena.linkFor(email);
  const [page, second] = [await phone({ at: CAFE }), await phone()];
  await second.goto(pathname + search);
  await expect(button(second, 'Open in the app')).toBeVisible();

  await page.goto(pathname + search);
  await button(page, 'Continue in browser').click();
  await expect(heading(page, CAFE.name)).toBeVisible();
  await expect(page).toHaveURL('/');

  await button(second, 'Continue in browser').click();
  await expect(second.getByText('That link was used or has expired.')).toBeVisible();
  await button(second, 'Get a new link').click();
  await expect(button(second, 'Send the link')).toBeVisible();
});

test('an unreachable server leaves the address typed and offers a retry', async ({ phone }) => {
  const page = await phone();
  await page.route('**/config', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { demo: false } }),
  );
  await page.goto('/');
  await page.route('**/auth/email', (route) => route.abort(), { times: 1 });
  await page.getByLabel('Email', { exact: true }).fill('salma@example.com');
  await button(page, 'Send the link').click();
  await expect(page.getByRole('alert')).toContainText("can't be reached");
  await button(page, 'Try again').click();
  await expect(heading(page, 'Check your email')).toBeVisible();
});

test('an expired sign-in goes back to Sign-in and drops the cached wall', async ({ hena, visitor }) => {
  const { page } = await visitor({ name: 'Salma' });
  await expect.poll(() => page.evaluate(() => localStorage.getItem('hena.wall'))).toContain(CAFE.name);
  await page.context().setOffline(true);
  await hena.advance(31 * DAY);
  await page.context().setOffline(false);
  await returnToApp(page);
  await expect(button(page, 'Send the link')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }))).not.toMatch(
    /Salma|Nile|token/,
  );
});

test('Settings saves a photo and a line that others see, and remembers language and theme', async ({
  hena,
  visitor,
}) => {
  const { page, venue } = await visitor({ name: 'Salma', path: '/app/settings' });
  const omar = await hena.member({ name: 'Omar' });
  await button(page, 'Add a photo').click();
  await choosePhoto(page, await picture(400, 400));
  await expect(button(page, 'Change the photo')).toBeVisible();
  await page.getByLabel('A line about you').fill('Ask me about maps');
  await button(page, 'Save').click();
  await expect(page.getByText('Your line is saved.')).toBeVisible();
  const { people } = await omar.api('GET', `/venues/${venue.id}/people`);
  expect(people).toMatchObject([{ line: 'Ask me about maps', photo: { width: 400 } }]);

  await page.getByRole('radio', { name: 'Night' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(heading(page, 'الإعدادات')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'الإعدادات')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test('deletion signs the user out and takes their named content off an open wall at once', async ({ visitor }) => {
  const salma = await visitor({ name: 'Salma', path: '/app/settings' });
  const omar = await visitor({ name: 'Omar' });
  await salma.post({ text: 'Leaving soon' });
  await expect(postSaying(omar.page, 'Leaving soon')).toBeVisible();

  await button(salma.page, 'Delete my account and data').click();
  await button(salma.page, 'Delete everything').click();
  await expect(button(salma.page, 'Send the link')).toBeVisible();
  await expect(salma.page.getByText('Your account is deactivated.')).toBeVisible();
  await expect(postSaying(omar.page, 'Leaving soon')).toBeHidden();
  await expect(button(omar.page, 'Salma, here now')).toBeHidden();
  expect((await salma.attempt('GET', '/me')).status).toBe(401);
});

test('signing out ends the sign-in on the server too', async ({ visitor }) => {
  const { page, attempt } = await visitor({ name: 'Salma', path: '/app/settings' });
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Send the link')).toBeVisible();
  await expect.poll(async () => (await attempt('GET', '/me')).status).toBe(401);
});
