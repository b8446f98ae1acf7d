import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../config.js';
import { createClient } from './client.js';
import { createPostgresDatabase } from './databases.js';
import { launchHena } from './launch.js';
import { isInstalled, prepareRedis, prepareSeaweed } from './programs.js';
import { relayTo } from './relay.js';

export const MISSING_PROGRAMS = ['redis-server', 'weed'].filter((program) => !isInstalled(program));

/** A database, a Redis and a bucket of its own, on which `launch` starts instances. `stop` ends and removes them all. */
export async function startCluster() {
  const dir = await mkdtemp(join(tmpdir(), 'hena-cluster-'));
  const [database, redis, files] = [await createPostgresDatabase(), await prepareRedis(dir), await prepareSeaweed(dir)];
  const running = [redis, files];
  const urls = { DATABASE_URL: database.url, REDIS_URL: redis.url, S3_URL: files.url };

  async function stop() {
    await Promise.all(running.map((program) => program.stop('SIGKILL')));
    await database.drop();
    await rm(dir, { recursive: true });
  }

  /** A demo instance as its own process, and a signed-out client of it. `lines` are its own, one to each service. */
  async function launch(settings) {
    const [database, redis, files] = await Promise.all(Object.values(urls).map(relayTo));
    const env = { DATABASE_URL: database.url, REDIS_URL: redis.url, S3_URL: files.url, LOG_LEVEL: 'silent' };
    const instance = await launchHena(['demo', '--empty', '--port', '0', '--data', dir], { ...env, ...settings });
    running.push(instance);
    return {
      ...instance,
      ...createClient(instance.url, null, { connection: 'close' }),
      lines: { database, redis, files },
    };
  }

  await Promise.all([redis.start(), files.start()]).catch((error) => stop().then(() => Promise.reject(error)));
  return { dir, redis, files, config: readConfig('task', {}, urls), launch, stop };
}
