import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../rules/limits.js';
import { newKey } from './cipher.js';
import { statement } from './database/statement.js';
import { BATCH, soonest } from './jobs.js';

const register = statement((q, $) => q.insertInto('key_deadlines').values({ id: $.id, destroy_at: $.destroyAt }));
const moveDeadline = statement((q, $) =>
  q.updateTable('key_deadlines').set({ destroy_at: $.destroyAt }).where('id', '=', $.id).where('doomed', '=', 0),
);
const doomDue = statement((q, $) =>
  q
    .updateTable('key_deadlines')
    .set({ doomed: 1 })
    .where('id', 'in', q.selectFrom('key_deadlines').select('id').where('destroy_at', '<=', $.now).limit(BATCH))
    .where('destroy_at', '<=', $.now)
    .returning('id'),
);
const findDestroyed = statement((q, $) =>
  q
    .selectFrom(sql`unnest(cast(${$.ids} as text[]))`.as('remembered'))
    .select('remembered as id')
    .where(sql`not exists (select 1 from key_deadlines where id = remembered and doomed = 0)`),
);

/**
 * One key per conversation, kept outside the database, because deleting a row does not erase it.
 * The database holds only each key's deadline, written before the key, so no crash can leave a key without one.
 */
export function createKeyring({ db, store, live }) {
  // The time limit clears a key even from an instance that can reach neither Redis nor the database.
  const remembered = new LRUCache({
    max: 20_000,
    ttl: 2 * MINUTE,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: async (id) => (await store.get(id)) ?? undefined,
  });
  live.onAnnouncement('keys:destroyed', (ids) => ids.forEach((id) => remembered.delete(id)));

  return {
    async create(id, destroyAt) {
      const key = newKey();
      await db.run(register, { id, destroyAt });
      await store.put(id, key);
      remembered.set(id, key);
      return key;
    },

    /** The key, or undefined once it is destroyed. */
    get: (id) => remembered.fetch(id),

    /** Forgets the keys whose destruction this instance was not told of. PostgreSQL only. */
    async forgetDestroyed() {
      for (const { id } of await db.all(findDestroyed, { ids: [...remembered.keys()] })) remembered.delete(id);
    },

    /** Moves a key's deadline; null means until further notice. False if its destruction has begun. */
    keepUntil: async (tx, id, destroyAt) => (await tx.run(moveDeadline, { id, destroyAt })) === 1,

    job: {
      name: 'destroy keys',
      dueAt: soonest('key_deadlines', 'destroy_at'),
      async run(hena, now) {
        const ids = (await db.all(doomDue, { now })).map(({ id }) => id);
        if (ids.length === 0) return;
        await store.remove(ids);
        live.announce('keys:destroyed', ids);
        await db.query.deleteFrom('key_deadlines').where('id', 'in', ids).execute();
      },
    },
  };
}
