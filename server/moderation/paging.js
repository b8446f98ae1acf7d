import { sql } from 'kysely';
import { ID, optional, TEXT } from '../platform/routing.js';

export const PAGE_SIZE = 25;
export const PAGED = { after: optional({ ...TEXT, pattern: ID.pattern.replace('^', '^[0-9]{1,15}_') }) };

/**
 * One page of a query in the order of its `time` column and then its `id`, both of which it selects. `next` names the
 * last row, so rows that come or go between two pages make none be skipped or repeated.
 */
export async function readPage(query, { table, time, direction = 'desc' }, after) {
  const columns = [`${table}.${time}`, `${table}.id`];
  const [afterTime, afterId] = after?.split('_') ?? [];
  const beyond = sql`(${sql.join(columns.map((column) => sql.ref(column)))}) ${sql.raw(direction === 'asc' ? '>' : '<')}
    (${Number(afterTime)}, ${afterId})`;
  const rows = await columns
    .reduce((ordered, column) => ordered.orderBy(column, direction), after ? query.where(beyond) : query)
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows[PAGE_SIZE - 1];
  return { rows: rows.slice(0, PAGE_SIZE), next: rows.length > PAGE_SIZE ? `${last[time]}_${last.id}` : null };
}
