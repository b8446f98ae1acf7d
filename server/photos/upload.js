import { PHOTO_MAX_BYTES } from '../../rules/limits.js';
import { Refusal } from '../platform/refusal.js';

// Originals may hold a GPS position, so they are never written to disk. This bounds the memory that they take instead.
const MEMORY_FOR_UPLOADS = 16 * PHOTO_MAX_BYTES;
let bytesHeld = 0;

export const MULTIPART_LIMITS = { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 5, fieldSize: 1024 };
const MULTIPART_OVERHEAD = 16 * 1024;

/** Reads the request's file and resolves to `take(bytes)`. */
export async function withUpload(request, take) {
  if (request.headers['content-length'] > PHOTO_MAX_BYTES + MULTIPART_OVERHEAD) throw new Refusal('photo_too_large');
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
