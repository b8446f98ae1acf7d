// Draws docs/hena.png, the README's picture, from the real app showing the demo's sample content.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { createClient } from '../e2e/support/client.js';
import { SAMPLE_TALK } from '../server/demo/content.js';
import { launchHena } from '../server/testing/launch.js';
import { chromiumOptions } from './chromium.js';
import { ROOT } from './run.js';

const viewport = { width: 390, height: 800 };
const server = await launchHena(['demo', '--memory', '--port', '0']);
const browser = await chromium.launch(chromiumOptions);
const hena = createClient(server.url);
const [{ lat, lng }] = (await hena.call('GET', '/dev/places')).places;
const member = await hena.member({ name: 'Sample', at: { lat, lng } });

async function shoot(path, awaitedText, options) {
  const geolocation = { latitude: lat, longitude: lng, accuracy: 10 };
  const page = await browser.newPage({
    viewport,
    geolocation,
    permissions: ['geolocation'],
    reducedMotion: 'reduce',
    ...options,
  });
  await page.addInitScript(
    (signIn) => sessionStorage.setItem('hena.sign-in', signIn),
    JSON.stringify({ token: member.token, userId: member.id }),
  );
  await page.goto(server.url + path, { waitUntil: 'networkidle' });
  await page.getByText(awaitedText).filter({ visible: true }).first().waitFor();
  return page.screenshot().finally(() => page.close());
}

try {
  await hena.advance(1000);
  await hena.advance(60_000);
  const shots = [await shoot('/', 'Thesis'), await shoot('/', 'Thesis', { locale: 'ar-EG', colorScheme: 'dark' })];

  const [line] = (await member.api('GET', '/inbox')).openers;
  const { chat } = await member.api('POST', `/openers/${line.id}/answer`, { text: 'Sahlab. Where are you sitting?' });
  await hena.advance(60_000);
  shots.push(await shoot(`/app/chat/${chat.id}`, SAMPLE_TALK.en.replies[1]));
  await sharp(shots, { join: { across: shots.length, shim: 16, background: '#CFD5DD' } }).toFile(
    join(ROOT, 'docs/hena.png'),
  );
} finally {
  await browser.close();
  await server.stop();
}
