import { sql as fragment } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const SLOTS = new Proxy({}, { get: (_, name) => new Slot(name) });
const names = new Map();
let count = 0;

/** A stable name for the SQL of a statement, so that the database can keep its plan; undefined for one-off SQL. */
export const statementName = (sql) => names.get(sql);

/**
 * A query that is compiled once per kind of database, because building one costs more than running it.
 * `build` gets Kysely, then `$`, whose properties stand for the values given at each run, and then that kind.
 */
export function statement(build) {
  const compiled = {};
  return (db, values) => {
    if (!compiled[db.kind]) {
      compiled[db.kind] = build(db.query, SLOTS, db.kind).compile();
      names.set(compiled[db.kind].sql, `s${(count += 1)}`);
    }
    const { sql, query, queryId, parameters } = compiled[db.kind];
    return {
      sql,
      query,
      queryId,
      parameters: parameters.map((p) => (p instanceof Slot ? (values[p.name] ?? null) : p)),
    };
  };
}

/** Keeps a time from PostgreSQL's planner, which on seeing it would plan the statement anew at every run. */
export const unplanned = (time) => fragment`(select cast(${time} as bigint))`;

/** `{ name: $.name }` for each name: the values of an insert or update. */
export const slots = ($, ...columns) => Object.fromEntries(columns.map((column) => [column, $[column]]));
