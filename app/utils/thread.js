/**
 * One chat's text as the phone holds it. `messages` are the server's, in the server's order. `outbox` holds what was
 * typed here and is not yet acknowledged. Up to `syncedSeq` nothing is missing.
 */
export const EMPTY_THREAD = { messages: [], outbox: [], syncedSeq: 0, loaded: false, failure: null };

/** Takes in messages that may be repeats, late or out of order. Each replaces its own copy in the outbox. */
export function withMessages(thread, arrived) {
  const bySeq = new Map(thread.messages.map((message) => [message.seq, message]));
  for (const message of arrived) {
    if (!bySeq.has(message.seq) || message.reported) bySeq.set(message.seq, message);
  }
  let { syncedSeq } = thread;
  while (bySeq.has(syncedSeq + 1)) syncedSeq += 1;

  const acknowledged = new Set(arrived.map((message) => message.client_id));
  return {
    ...thread,
    messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq),
    outbox: thread.outbox.filter((entry) => !acknowledged.has(entry.client_id)),
    syncedSeq,
  };
}

/** A fetched page vouches for everything up to its end, even where Delete for me hid the first messages. */
export function withPage(thread, page) {
  const syncedSeq = Math.max(thread.syncedSeq, page.at(-1)?.seq ?? 0);
  return withMessages({ ...thread, syncedSeq }, page);
}

export const lastSeq = (thread) => thread.messages.at(-1)?.seq ?? 0;

export const hasGap = (thread) => lastSeq(thread) > thread.syncedSeq;

/** Moves every outbox entry that is in one status to another. */
export const withOutboxStatus = (thread, from, status, reason = null) => ({
  ...thread,
  outbox: thread.outbox.map((entry) => (entry.status === from ? { ...entry, status, reason } : entry)),
});
