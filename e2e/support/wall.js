import { expect } from '@playwright/test';
import sharp from 'sharp';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const postSaying = (page, text) => page.getByTestId('post').filter({ hasText: text });
export const loaded = (image) =>
  expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);

export const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#c87533' } })
    .jpeg()
    .toBuffer();

export async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function write(page, text) {
  await button(page, 'Post').click();
  await page.getByLabel('Your post').fill(text);
}

export async function openPost(page, text) {
  await postSaying(page, text).getByText(text).click();
  return page.getByTestId('open-post');
}

export async function requestDemoLink(page, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button(page, 'Send the link').click();
  await button(page, 'Open the link').click();
}

export async function onboard(page, { name, year, accept = true }) {
  await page.getByLabel('First name').fill(name);
  await page.getByLabel('Birth year').fill(String(year));
  await page.getByRole('radio', { name: 'Woman' }).click();
  if (accept) await page.getByRole('checkbox').click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('dialog')).toContainText('Woman, born in');
  await button(page, "Yes, that's me").click();
}
