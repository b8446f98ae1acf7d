import assert from 'node:assert/strict';
import { REQUEST_TIMEOUT } from '../../rules/limits.js';

/** Asserts that `request()` gets `status` before the app would have given up on it. */
export async function refusedQuickly(status, request, within = REQUEST_TIMEOUT) {
  const started = Date.now();
  const reply = await request();
  assert.equal(reply.status, status, JSON.stringify(reply.body));
  assert.ok(Date.now() - started < within, `the ${status} took ${Date.now() - started} ms`);
}

/** Runs `work(index)` so many times at once. */
export const together = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
