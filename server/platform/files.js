import { randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { access, constants, open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bucketStore } from './bucket.js';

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

  return {
    async put(name, bytes) {
      await writeFile(join(folder, name), bytes, { mode: 0o600, flush: true });
      await syncFolder();
    },
    get: (name) => readFile(join(folder, name)).catch(nullIfMissing),
    async remove(names) {
      // One at a time, which leaves the thread pool free for requests.
      for (const path of names.map((name) => join(folder, name))) {
        if (shred) await overwrite(path).catch(nullIfMissing);
        await rm(path, { force: true });
      }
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
