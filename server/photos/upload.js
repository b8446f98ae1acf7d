import { setTimeout as pause } from 'node:timers/promises';
import pLimit from 'p-limit';
import { PHOTO_MAX_BYTES } from '../../rules/limits.js';
import { Refusal } from '../platform/refusal.js';
import { untilEncoderIsFree } from './encode.js';

// Originals may hold a GPS position, so they are never written to disk. This bounds the memory that they take instead.
const MEMORY_FOR_UPLOADS = 16 * PHOTO_MAX_BYTES;
let bytesHeld = 0;

export const MULTIPART_LIMITS = { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 5, fieldSize: 1024 };
const MULTIPART_OVERHEAD = 16 * 1024;

const MOST_WAITING = 300;
const BETWEEN_UPLOADS = 10;
const inLine = pLimit(1);

/** A burst is let in at the encoder's pace. Until then its bytes wait in the network, where they hold nobody up. */
function waitForTurn() {
  if (inLine.pendingCount >= MOST_WAITING) throw new Refusal('unavailable');
  return inLine(() => pause(BETWEEN_UPLOADS).then(untilEncoderIsFree));
}

/** Reads the request's file and resolves to `take(bytes)`. */
export async function withUpload(request, take) {
  if (request.headers['content-length'] > PHOTO_MAX_BYTES + MULTIPART_OVERHEAD) throw new Refusal('photo_too_large');
  await waitForTurn();
  const chunks = [];
  let size = 0;

  async function receive() {
    const { file } = await request.file();
    file.on('limit', () => file.destroy(new Refusal('photo_too_large')));
    for await (const chunk of file) {
      if (bytesHeld + chunk.length > MEMORY_FOR_UPLOADS) throw new Refusal('unavailable');
      chunks.push(chunk);
      size += chunk.length;
      bytesHeld += chunk.length;
    }
    if (file.truncated) throw new Refusal('photo_too_large');
  }

  try {
    // Whatever else goes wrong here is a body with no readable file in it.
    await receive().catch((error) => Promise.reject(error instanceof Refusal ? error : new Refusal('photo_missing')));
    if (size === 0) throw new Refusal('photo_missing');
    return await take(Buffer.concat(chunks.splice(0)));
  } finally {
    bytesHeld -= size;
  }
}
