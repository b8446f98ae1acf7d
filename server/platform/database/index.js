import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

/** Runs statements on a database or inside one of its transactions. `query` is Kysely, for one-off queries. */
class Handle {
  constructor(kind, query) {
    this.kind = kind;
    this.query = query;
  }

  async all(statement, values) {
    return (await this.query.executeQuery(statement(this, values))).rows;
  }

  async one(statement, values) {
    return (await this.query.executeQuery(statement(this, values))).rows[0];
  }

  /** Resolves to the number of rows changed. */
  async run(statement, values) {
    return Number((await this.query.executeQuery(statement(this, values))).numAffectedRows);
  }
}

class Database extends Handle {
  #engine;

  constructor(engine) {
    super(engine.kind, engine.query);
    this.#engine = engine;
    this.scrub = engine.scrub;
    this.close = engine.close;
  }

  /**
   * Runs `work` in a transaction that excludes all others naming any of the same keys, usually ids.
   * Inside, use only `tx`, and do no other I/O: on SQLite everything else waits for it.
   */
  transaction(keys, work) {
    return this.#engine.inTransaction(async (query) => {
      const tx = new Handle(this.kind, query);
      await this.#engine.lock(tx, keys);
      return work(tx);
    });
  }

  /** Like `one`, for a frequent write that is whole in one statement: on SQLite it shares its commit with others. */
  write(statement, values) {
    return this.#engine.alone((query) => new Handle(this.kind, query).one(statement, values));
  }

  /** Like `run`, without waiting for the disk: for writes that are repeated soon anyway. */
  runRelaxed(statement, values) {
    return this.#engine.relaxed((query) => new Handle(this.kind, query).run(statement, values));
  }
}

function openEngine({ databaseUrl, memory, dataDir }, log) {
  if (memory) return openSqlite(':memory:');
  if (databaseUrl) return openPostgres(databaseUrl, log);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(join(dataDir, 'hena.sqlite'));
}

export async function openDatabase(config, log) {
  const engine = openEngine(config, log);
  const db = new Database(engine);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  // Only now, because a migration may rightly take long.
  engine.limitQueries?.(config.queryTimeout);
  return db;
}
