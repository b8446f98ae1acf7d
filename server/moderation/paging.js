import { DIGITS, optional } from '../platform/routing.js';

export const PAGE_SIZE = 25;
export const PAGED = { after: optional(DIGITS) };

/** One page of an ordered query, and the `after` that gives the next page, if there is one. */
export async function readPage(query, after) {
  const skipped = Number(after ?? 0);
  const rows = await query
    .limit(PAGE_SIZE + 1)
    .offset(skipped)
    .execute();
  return { rows: rows.slice(0, PAGE_SIZE), next: rows.length > PAGE_SIZE ? String(skipped + PAGE_SIZE) : null };
}
