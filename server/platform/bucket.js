import { hash } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import pLimit from 'p-limit';
import { SECOND } from '../../rules/limits.js';
import { Outage } from './outage.js';

const TIMEOUT = 5 * SECOND;
const REMOVALS_AT_ONCE = 8;

/** Returns `send(method, path, bytes)` for the bucket that `https://key:secret@host/bucket?region=…` names. */
export function connectBucket(s3Url) {
  const url = new URL(s3Url);
  const root = `${url.origin}/${url.pathname.split('/')[1]}`;
  const signer = new AwsClient({
    service: 's3',
    region: url.searchParams.get('region') ?? 'us-east-1',
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
  });

  async function attempt(method, path, body, signal) {
    const headers = { 'x-amz-content-sha256': hash('sha256', body ?? '') };
    const request = await signer.sign(root + path, { method, headers, body });
    const response = await fetch(request, { signal, redirect: 'manual' });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    // Any other 404 is a missing bucket or a proxy's, and must not pass for a destroyed key.
    if (response.status === 404 && bytes.includes('<Code>NoSuchKey</Code>')) return null;
    throw new Error(`status ${response.status}`);
  }

  /** Resolves to the reply's bytes, or null if there is no such file. */
  return async function send(method, path, body) {
    const signal = AbortSignal.timeout(TIMEOUT);
    try {
      // Each call is safe to repeat. The library's own retries leave out a dropped connection.
      return await attempt(method, path, body, signal).catch(() => attempt(method, path, body, signal));
    } catch (error) {
      throw new Outage(`the file store failed (${error.cause?.code ?? error.message})`);
    }
  };
}

/** The files under `folder/` in a bucket. */
export function bucketStore(s3Url, folder) {
  const send = connectBucket(s3Url);
  const at = (name) => `/${folder}/${encodeURIComponent(name)}`;
  return {
    put: (name, bytes) => send('PUT', at(name), bytes),
    get: (name) => send('GET', at(name)),
    async remove(names) {
      const limit = pLimit(REMOVALS_AT_ONCE);
      await Promise.all(names.map((name) => limit(send, 'DELETE', at(name)))).finally(limit.clearQueue);
    },
    check: () => send('HEAD', ''),
  };
}
