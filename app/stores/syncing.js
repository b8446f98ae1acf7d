import { ignoreRefusal } from '../services/api';
import { backoff } from '../utils/backoff';

// After these, the next reconnect or return to the app tries again.
const RETRIES = 4;

/**
 * Makes a function that runs `fetchNews` one call at a time. Calls made meanwhile share a single further run, so the
 * promise always resolves on news that is no older than the call. A refusal goes to `onRefused`.
 */
export function createSyncer(fetchNews, onRefused) {
  let running = null;
  let queued = null;
  let failures = 0;
  let retry;

  async function run() {
    clearTimeout(retry);
    try {
      await fetchNews();
      failures = 0;
    } catch (refusal) {
      ignoreRefusal(refusal);
      if (refusal.code === 'signed_out') return;
      onRefused(refusal);
      if (refusal.temporary && failures < RETRIES) retry = setTimeout(sync, backoff(failures++));
    }
  }

  function sync() {
    if (!running) return (running = run().finally(() => (running = null)));
    return (queued ??= running.then(() => {
      queued = null;
      return sync();
    }));
  }

  return sync;
}

/**
 * Keeps a copy of server data that is both fetched whole and edited as things happen. Edits made while a fetch is on
 * its way are made again on its reply, which may be older than they are.
 */
export function createLiveCopy({ fetchCopy, read, write, onRefused }) {
  let edits = null;
  return {
    change(edit) {
      edits?.push(edit);
      write(edit(read()));
    },
    refresh: createSyncer(async () => {
      edits = [];
      try {
        const fetched = await fetchCopy();
        write(edits.reduce((copy, edit) => edit(copy), fetched));
      } finally {
        edits = null;
      }
    }, onRefused),
  };
}
