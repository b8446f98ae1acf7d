import { encode as blurhashOf } from 'blurhash';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { PHOTO_MAX_SIDE } from '../../rules/limits.js';
import { Refusal } from '../platform/refusal.js';

const MAX_MEGAPIXELS = 52;
// A GIF, or a progressive JPEG or PNG, cannot be shrunk as it is read: it is held whole, at up to 8 bytes a pixel.
const MAX_WHOLE_MEGAPIXELS = 13;
const THUMB_SIDE = 560;

// Uploads are untrusted, so only the four everyday decoders may run, each on one thread with nothing kept.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`) });
sharp.cache(false);
sharp.concurrency(1);

// The app sends photos already shrunk. Larger ones cost far more memory and time, so they have a queue of their own.
// Together the two leave one of Node's four pool threads for key files.
const twoAtATime = pLimit(2);
const oneLargeAtATime = pLimit(1);

export const untilEncoderIsFree = () => twoAtATime(() => {});

const fit = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });
const unreadable = () => Promise.reject(new Refusal('photo_unreadable'));

async function encode(bytes) {
  const full = await sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(fit(PHOTO_MAX_SIDE))
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const thumb = await sharp(full.data).resize(fit(THUMB_SIDE)).jpeg({ quality: 70 }).toBuffer();
  const tiny = await sharp(thumb).resize(16, 16, { fit: 'fill' }).toColourspace('srgb').ensureAlpha().raw().toBuffer();

  const blurhash = blurhashOf(new Uint8ClampedArray(tiny), 16, 16, 4, 3);
  return { full: full.data, thumb, blurhash, width: full.info.width, height: full.info.height };
}

/** An upright JPEG with no metadata, its small variant and its blurhash. */
export async function encodePhoto(bytes) {
  const { width, height, format, isProgressive } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  const max = isProgressive || format === 'gif' ? MAX_WHOLE_MEGAPIXELS : MAX_MEGAPIXELS;
  if (width * height > max * 1e6) throw new Refusal('photo_too_many_pixels', {}, { max });

  return (width * height > PHOTO_MAX_SIDE ** 2 ? oneLargeAtATime : twoAtATime)(encode, bytes);
}
