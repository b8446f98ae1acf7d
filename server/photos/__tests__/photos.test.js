import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { MINUTE, PHOTO_MAX_BYTES } from '../../../rules/limits.js';
import { createWorld, picture, upload } from '../../testing/world.js';

test('a photo comes back upright, at 1600 px and without metadata, by a link that expires', async (t) => {
  const world = await createWorld(t);
  const me = await world.visitor('Me');
  const original = await picture(3000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
  const { photo } = await me.post('/photos', upload(original));
  const stored = await sharp(await (await fetch(world.url + photo.url)).arrayBuffer()).metadata();
  assert.deepEqual([stored.width, stored.height, stored.exif], [1067, 1600, undefined]);

  await me.refused('403 not_allowed', 'GET', photo.url.replace('until=', 'until=9'));
  await world.advance(20 * MINUTE);
  await me.refused('403 not_allowed', 'GET', photo.url);
});

test('a photo serves once, and only its owner', async (t) => {
  const world = await createWorld(t);
  const [me, other] = await world.visitors('Me', 'Other');
  const { id } = await me.photo();
  await other.refused('400 photo_unusable', 'PATCH', '/me', { photo_id: id });
  await me.patch('/me', { photo_id: id });
  await me.refused('400 photo_unusable', 'POST', '/posts', { venue_id: world.cafe.id, photo_id: id, anonymous: true });
});

test('files that are no picture, too large or absurdly big are refused', async (t) => {
  const world = await createWorld(t);
  const me = await world.visitor('Me');
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['plain text', svg]) await me.refused('400 photo_unreadable', 'POST', '/photos', upload(bytes));
  await me.refused('400 photo_missing', 'POST', '/photos', {});
  await me.refused('413 photo_too_large', 'POST', '/photos', upload(Buffer.alloc(PHOTO_MAX_BYTES + 1)));
  await me.refused(
    '413 photo_too_many_pixels',
    'POST',
    '/photos',
    upload(await picture(8000, 7000).jpeg({ optimiseCoding: false }).toBuffer()),
  );
});

test('a picture that must be held whole to be read has a lower limit of pixels', async (t) => {
  const world = await createWorld(t);
  const me = await world.visitor('Me');
  const large = () => picture(4000, 3500);
  await me.post('/photos', upload(await large().jpeg().toBuffer()));
  for (const whole of [
    large().jpeg({ progressive: true }),
    large().png({ progressive: true }),
    large().gif({ effort: 1 }),
  ]) {
    const { message } = await me.refused(
      '413 photo_too_many_pixels',
      'POST',
      '/photos',
      upload(await whole.toBuffer()),
    );
    assert.match(message, /13 megapixels/);
  }
});
