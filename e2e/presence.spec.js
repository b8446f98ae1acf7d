import { MINUTE } from '../rules/limits.js';
import { launchHena } from '../server/testing/launch.js';
import { CAFE, ELSEWHERE, expect, OUTSIDE, test } from './support/fixtures.js';
import { button, heading, onboard, postSaying, requestDemoLink } from './support/wall.js';

test('check 3: with location denied, Here explains and offers settings, with no wall', async ({ visitor }) => {
  const { page, moveTo } = await visitor({ name: 'Salma', at: null, permissions: [] });
  await expect(heading(page, 'Location is needed')).toBeVisible();
  await expect(page.getByText('A wall is only for the people who are there')).toBeVisible();
  await expect(page.getByTestId('wall')).toHaveCount(0);
  await button(page, 'Open settings').click();
  await expect(page.getByRole('dialog')).toContainText('set Location to Allow');

  await page.context().grantPermissions(['geolocation']);
  await moveTo(OUTSIDE);
  await button(page.getByRole('dialog'), 'Check again').click();
  await expect(heading(page, "You're not at a place yet")).toBeVisible();
});

test('check 5: outside the venue the wall is refused and gone, and the user is no longer here now', async ({
  hena,
  visitor,
}) => {
  const salma = await visitor({ name: 'Salma' });
  const omar = await visitor({ name: 'Omar' });
  await hena.member({ name: 'Karim' });
  await expect(button(omar.page, 'Salma, here now')).toBeVisible();
  await expect(button(omar.page, 'Karim, here now')).toBeVisible();

  await salma.moveTo(OUTSIDE);
  await expect(heading(salma.page, "You're not at a place yet")).toBeVisible();
  expect(await salma.attempt('GET', `/venues/${salma.venue.id}/wall`)).toMatchObject({ status: 403 });
  expect(await salma.page.evaluate(() => localStorage.getItem('hena.wall'))).toBeNull();
  await expect(button(omar.page, 'Salma, here earlier')).toBeVisible();

  // Karim's phone never reports again, while Omar's goes on checking.
  await hena.advance(20 * MINUTE);
  await expect(button(omar.page, 'Karim, here earlier')).toBeVisible();
  await expect(omar.page.getByText('Just you right now')).toBeVisible();
});

test('nothing carries over to the next venue, and no coordinate is kept on the device', async ({ hena, visitor }) => {
  await hena.venue(ELSEWHERE);
  const { page, post, moveTo } = await visitor({ name: 'Salma' });
  await post({ text: 'Only for this café' });
  await expect(postSaying(page, 'Only for this café')).toBeVisible();
  await moveTo(ELSEWHERE);
  await expect(heading(page, ELSEWHERE.name)).toBeVisible();
  await expect(heading(page, 'Nothing on the wall yet')).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
  await expect.poll(stored).toContain(ELSEWHERE.name);
  expect(await stored()).not.toMatch(/Only for this café|30\.01|31\.2/);
});

test('a coarse fix keeps locating, but does not close a wall that is open', async ({ hena, visitor }) => {
  await hena.venue(CAFE);
  const geolocation = { latitude: CAFE.lat, longitude: CAFE.lng, accuracy: 400 };
  const { page, moveTo } = await visitor({ name: 'Salma', at: null, permissions: ['geolocation'], geolocation });
  await expect(heading(page, 'Still finding your place')).toBeVisible();
  await moveTo(CAFE);
  await expect(heading(page, CAFE.name)).toBeVisible();

  const answered = page.waitForResponse(
    async (response) => response.url().endsWith('/here') && (await response.json()).status === 'locating',
  );
  await moveTo({ ...OUTSIDE, accuracy: 400 });
  await answered;
  await expect(heading(page, CAFE.name)).toBeVisible();
});

test.describe('demo', () => {
  test.use({ samples: true });

  test('two tabs are two people on a sample wall, and its controls move them and the clock', async ({ phone }) => {
    const first = await phone();
    const second = await first.context().newPage();
    for (const [page, name] of [
      [first, 'Laila'],
      [second, 'Hana'],
    ]) {
      await page.bringToFront();
      await page.goto('/');
      await requestDemoLink(page, `${name}@example.com`);
      await onboard(page, { name, year: 1995 });
      await button(page, 'Visit a sample café').click();
      await expect(page.getByText('Sample', { exact: true }).first()).toBeVisible();
    }
    await first.bringToFront();
    await first.reload();
    await button(first, 'Demo').click();
    await button(first, '1 hour').click();
    await expect(first.getByTestId('post').first()).toContainText('hour');
    await first.getByRole('tab', { name: 'Settings' }).click();
    await expect(first.getByLabel('First name')).toHaveValue('Laila');

    await second.bringToFront();
    await button(second, 'Demo').click();
    await button(second, 'Outside every venue').click();
    await expect(heading(second, "You're not at a place yet")).toBeVisible();
  });

  test('a demo that is open to its network asks for its key once', async ({ phone }) => {
    const server = await launchHena(['demo', '--memory', '--port', '0', '--host', '127.0.0.1']);
    try {
      const page = await phone();
      await page.goto(server.url);
      await page.getByLabel('Email', { exact: true }).fill('laila@example.com');
      await button(page, 'Send the link').click();
      await page.getByLabel('Demo key').fill('guess');
      await button(page, 'Use this key').click();
      await expect(page.getByRole('alert')).toContainText("That isn't this demo's key.");
      await page.getByLabel('Demo key').fill(/Demo key:( \w+)/.exec(server.output.join('\n'))[1]);
      await button(page, 'Use this key').click();
      await button(page, 'Open the link').click();
      await onboard(page, { name: 'Laila', year: 1995 });
      await button(page, 'Visit a sample café').click();
      await expect(page.getByTestId('prompt')).toBeVisible();
    } finally {
      await server.stop();
    }
  });

  test('a new venue opens where the user really is, with sample people in it', async ({ visitor }) => {
    const { page } = await visitor({ name: 'Laila', at: { lat: 52.52, lng: 13.4 } });
    await button(page, 'Demo').click();
    await button(page, 'Open a new venue where I really am').click();
    await expect(page.getByRole('heading', { name: 'My sample café' })).toBeVisible();
    await expect(page.getByText('Sample', { exact: true }).first()).toBeVisible();
  });
});
