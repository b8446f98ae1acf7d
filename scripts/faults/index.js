// Tries Hena under faults, on loopback. Needs TEST_DATABASE_URL, and redis-server and weed on PATH.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createPostgresDatabase, POSTGRES_URL } from '../../server/testing/databases.js';
import { isInstalled, prepareRedis, prepareSeaweed } from '../../server/testing/programs.js';
import { crashUnderLoad } from './crashes.js';
import { loseEachService } from './outages.js';

if (!POSTGRES_URL || !['redis-server', 'weed'].every(isInstalled)) {
  throw new Error('Set TEST_DATABASE_URL, and put redis-server and SeaweedFS’s weed on PATH.');
}

const scratch = mkdtempSync(join(tmpdir(), 'hena-faults-'));
const folder = () => mkdtempSync(join(scratch, 'run-'));

async function onPostgres(run) {
  const database = await createPostgresDatabase();
  return run({ DATABASE_URL: database.url }).finally(database.drop);
}

async function outages(env) {
  const [redis, seaweed] = [await prepareRedis(folder()), await prepareSeaweed(folder())];
  try {
    await Promise.all([redis.start(), seaweed.start()]);
    return await loseEachService(folder(), { ...env, REDIS_URL: redis.url, S3_URL: seaweed.url });
  } finally {
    await Promise.all([redis.stop(), seaweed.stop()]);
  }
}

try {
  console.log(`✓ Outages: ${await onPostgres(outages)}`);
  console.log(`✓ SQLite: ${await crashUnderLoad(folder(), {})}`);
  console.log(`✓ PostgreSQL: ${await onPostgres((env) => crashUnderLoad(folder(), env))}`);
} finally {
  rmSync(scratch, { recursive: true });
}
