import { randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { access, constants, open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { bucketStore } from './bucket.js';

// Syncs made together share one commit of the disk's journal. More would only queue ahead of requests' own files.
const REMOVALS_AT_ONCE = 4;

const nullIfMissing = (error) => (error.code === 'ENOENT' ? null : Promise.reject(error));

function folderStore(folder, { shred }) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });

  async function syncFolder() {
    const handle = await open(folder);
    await handle.sync().finally(() => handle.close());
  }

  async function overwrite(path) {
    await writeFile(path, randomBytes((await stat(path)).size), { flag: 'r+', flush: true });
  }

  async function removeOne(path) {
    if (shred) await overwrite(path).catch(nullIfMissing);
    await rm(path, { force: true });
  }

  return {
    async put(name, bytes) {
      await writeFile(join(folder, name), bytes, { mode: 0o600, flush: true });
      await syncFolder();
    },
    get: (name) => readFile(join(folder, name)).catch(nullIfMissing),
    async remove(names) {
      const limit = pLimit(REMOVALS_AT_ONCE);
      await Promise.all(names.map((name) => limit(removeOne, join(folder, name)))).finally(limit.clearQueue);
      await syncFolder();
    },
    check: () => access(folder, constants.W_OK),
  };
}

function memoryStore() {
  const files = new Map();
  return {
    put: async (name, bytes) => void files.set(name, bytes),
    get: async (name) => files.get(name) ?? null,
    remove: async (names) => names.forEach((name) => files.delete(name)),
    check: async () => {},
  };
}

/**
 * A named store of bytes, 'photos' or 'keys': `put(name, bytes)`, `get(name)` (null if missing), `remove(names)`, and
 * `check()`, which rejects while the store is out of reach.
 */
export function openFiles(config, store) {
  if (config.memory) return memoryStore();
  if (config.s3Url) return bucketStore(config.s3Url, store);
  return folderStore(join(config.dataDir, store), { shred: store === 'keys' });
}
