import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../rules/limits.js';
import { statement } from './database/statement.js';

const MOST_ROWS = 50_000;
// Clears erased content from memory even if its wall is never read again.
const LONGEST_KEPT = 10 * MINUTE;

const findRevision = statement((q, $) =>
  q
    .selectFrom('revisions')
    .select(sql`string_agg(token, ' ')`.as('tokens'))
    .where('venue_id', '=', $.venueId)
    .where('topic', '=', $.topic),
);

/**
 * Shares one reading of a venue's 'posts' or 'people' between everyone there. Each use asks the database whether that
 * topic has changed, so a copy is never staler than a query would be, on any instance.
 * `load(hena, venueId, now)` resolves to `{ rows, until }`: what is the same for all viewers, and when time alone ends it.
 */
export function sharedCopy(topic, load) {
  const copies = new LRUCache({ maxSize: MOST_ROWS, ttl: LONGEST_KEPT, ttlAutopurge: true });
  // A change is announced to a whole wall, and everyone asks at once.
  const loading = new Map();

  async function reload(hena, venueId, tokens, now) {
    const loaded = await load(hena, venueId, now);
    // What is encoded from the rows holds photo links.
    const copy = { ...loaded, tokens, until: Math.min(loaded.until, hena.photoLinks.changeAfter(now)) };
    copies.set(venueId, copy, { size: copy.rows.length + 1 });
    return copy;
  }

  return async (hena, venueId) => {
    // Before loading, so that the rows are at least as new as the revision that they are kept under.
    const { tokens } = await hena.db.one(findRevision, { venueId, topic });
    const now = hena.clock.now();
    const isCurrent = (copy) => copy?.tokens === tokens && now < copy.until;
    const kept = copies.get(venueId);
    if (isCurrent(kept)) return kept;

    const key = `${venueId} ${tokens}`;
    const joined = loading.has(key) && (await loading.get(key));
    if (isCurrent(joined)) return joined;
    const started = reload(hena, venueId, tokens, now).finally(() => loading.delete(key));
    loading.set(key, started);
    return started;
  };
}
