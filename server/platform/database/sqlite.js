import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { groupCommit } from './groupCommit.js';
import { statementName } from './statement.js';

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
  const query = new Kysely({ dialect: new SqliteDialect({ database: keepingStatements(file) }) });
  const synced = groupCommit(file, query, { synchronous: 'full' });

  return {
    kind: 'sqlite',
    query,
    // One transaction runs at a time on the single connection, which is every lock at once.
    lock: () => {},
    inTransaction: synced,
    alone: synced,
    relaxed: groupCommit(file, query, { synchronous: 'normal' }),
    // Deleted rows linger in the file's pages and log until both are written anew.
    scrub: () => query.connection().execute(async () => void file.exec('vacuum; pragma wal_checkpoint(truncate)')),
    close: () => query.destroy(),
  };
}
