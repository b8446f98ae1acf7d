import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import pLimit from 'p-limit';
import { SECOND } from '../../rules/limits.js';
import { Outage } from './outage.js';

const TIMEOUT = 5 * SECOND;
const REMOVALS_AT_ONCE = 8;

function outage(error) {
  throw new Outage(`the file store failed (${error.code ?? error.$metadata?.httpStatusCode ?? error.name})`);
}

/** The files under `folder/` in the bucket that `https://key:secret@host/bucket?region=…` names. */
export function bucketStore(s3Url, folder) {
  const url = new URL(s3Url);
  const Bucket = url.pathname.split('/')[1];
  // All given outright, so that the SDK never looks for credentials or a region anywhere else.
  const client = new S3Client({
    endpoint: url.origin,
    region: url.searchParams.get('region') ?? 'us-east-1',
    credentials: { accessKeyId: decodeURIComponent(url.username), secretAccessKey: decodeURIComponent(url.password) },
    defaultsMode: 'standard',
    forcePathStyle: true,
    maxAttempts: 2,
    // Not every compatible store knows the SDK's optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  const send = (command) => client.send(command, { abortSignal: AbortSignal.timeout(TIMEOUT) });
  const at = (name) => ({ Bucket, Key: `${folder}/${name}` });

  return {
    put: (name, bytes) => send(new PutObjectCommand({ ...at(name), Body: bytes })).catch(outage),
    get: (name) =>
      send(new GetObjectCommand(at(name)))
        .then(async ({ Body }) => Buffer.from(await Body.transformToByteArray()))
        .catch((error) => (error.name === 'NoSuchKey' ? null : outage(error))),
    async remove(names) {
      const limit = pLimit(REMOVALS_AT_ONCE);
      await Promise.all(names.map((name) => limit(() => send(new DeleteObjectCommand(at(name))))))
        .catch(outage)
        .finally(limit.clearQueue);
    },
    check: () => send(new HeadBucketCommand({ Bucket })).catch(outage),
  };
}
