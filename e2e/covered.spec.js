import { POSTS_PER_HOUR } from '../rules/limits.js';
import { expect, test } from './support/fixtures.js';

test('a wall under another screen draws no more rows, is out of reach, and keeps its place', async ({
  hena,
  visitor,
}) => {
  const omar = await hena.member({ name: 'Omar', gender: 'man' });
  for (let number = 1; number <= POSTS_PER_HOUR; number++)
    await omar.post({ text: `Post ${number}.\n${'Line\n'.repeat(8)}` });
  const { page } = await visitor({ name: 'Salma' });
  const posts = page.getByTestId('post');
  const third = posts.getByText(`Post ${POSTS_PER_HOUR - 2}.`);
  await third.scrollIntoViewIfNeeded();
  await third.click({ trial: true });
  const place = await third.boundingBox();

  await third.click();
  await expect(page.getByRole('heading', { name: 'No comments yet' })).toBeVisible();
  await expect(third).toBeHidden();
  expect(await posts.count()).toBeLessThan(POSTS_PER_HOUR * 0.75);
  const button = posts.getByRole('button', { includeHidden: true }).first();
  await button.focus();
  await expect(button).not.toBeFocused();

  await page.goBack();
  await expect(third).toBeVisible();
  expect(await third.boundingBox()).toEqual(place);
});
