import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { statement, statementName } from './statement.js';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const clientWithin = (limits) =>
  class extends pg.Client {
    query(text, values) {
      const result = super.query({ name: statementName(text), text, values });
      if (!limits.queryTimeout) return result;
      // pg's own timeout would put the connection back in the pool, perhaps in the middle of a transaction.
      const timer = setTimeout(() => this.connection.stream.destroy(), limits.queryTimeout);
      return result.finally(() => clearTimeout(timer));
    }
  };

function connect(url, log, settings) {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 3000,
    ...settings,
  });
  // A lost connection is reported to the query that was using it; unheard, the same error would end the process.
  pool.on('error', (error) => log.warn({ err: error }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

const takeLocks = statement((q, $) =>
  q
    .selectFrom(sql`unnest(cast(${$.keys} as text[]))`.as('key'))
    .select(sql`pg_advisory_xact_lock(hashtextextended(key, 0))`.as('held')),
);

export function openPostgres(url, log) {
  const limits = {};
  const Client = clientWithin(limits);
  const query = connect(url, log, { Client, max: 16 });
  const relaxed = connect(url, log, { Client, max: 4, options: '-c synchronous_commit=off' });
  return {
    kind: 'postgres',
    query,
    limitQueries: (queryTimeout) => Object.assign(limits, { queryTimeout }),
    // Always in one order, so that two transactions cannot wait for each other.
    lock: (tx, keys) => tx.run(takeLocks, { keys: keys.toSorted() }),
    inTransaction: (work) => query.transaction().execute(work),
    alone: (work) => work(query),
    relaxed: (work) => work(relaxed),
    // Autovacuum reclaims deleted rows in its own time, and no command clears them from the write-ahead log.
    scrub: () => {},
    close: () => Promise.all([query.destroy(), relaxed.destroy()]),
  };
}
