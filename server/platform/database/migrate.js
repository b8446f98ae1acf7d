import { MIGRATIONS } from '../migrations/index.js';
import { SetupError } from '../setupError.js';

/** Applies the missing migrations, all or none. Kysely's own migrator would leave SQLite half changed after a crash. */
export function migrate(db) {
  return db.transaction(['migrations'], async ({ query }) => {
    await query.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('number', 'integer', (column) => column.primaryKey())
      .execute();
    const applied = (await query.selectFrom('migrations').select('number').execute()).length;
    if (applied > MIGRATIONS.length) {
      throw new SetupError('This database was written by a newer release of Hena. Upgrade Hena to open it.');
    }
    for (let number = applied + 1; number <= MIGRATIONS.length; number += 1) {
      await MIGRATIONS[number - 1](query, db.kind);
      await query.insertInto('migrations').values({ number }).execute();
    }
  });
}
