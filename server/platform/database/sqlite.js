import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, SqliteDriver } from 'kysely';
import { statementName } from './statement.js';

// A plain BEGIN fails at once, instead of waiting, when an operator's command is writing from another process.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function keepingStatements(file) {
  const kept = new Map();
  return {
    close: () => file.close(),
    prepare(sql) {
      const prepared = kept.get(sql) ?? file.prepare(sql);
      if (statementName(sql)) kept.set(sql, prepared);
      return prepared;
    },
  };
}

export function openSqlite(path) {
  const file = new Database(path);
  file.exec(`
    pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on;
    pragma secure_delete = on; pragma cache_size = -65536;
  `);
  const config = { database: keepingStatements(file) };
  const dialect = Object.assign(new SqliteDialect(config), { createDriver: () => new ImmediateDriver(config) });
  const query = new Kysely({ dialect });

  return {
    kind: 'sqlite',
    query,
    // Kysely runs one transaction at a time on the single connection, which is every lock at once.
    lock: () => {},
    executeRelaxed: (compiled) =>
      query.connection().execute(async (connection) => {
        file.exec('pragma synchronous = normal');
        try {
          return await connection.executeQuery(compiled);
        } finally {
          file.exec('pragma synchronous = full');
        }
      }),
    // Deleted rows linger in the file's pages and log until both are written anew.
    scrub: () => query.connection().execute(async () => void file.exec('vacuum; pragma wal_checkpoint(truncate)')),
    close: () => query.destroy(),
  };
}
