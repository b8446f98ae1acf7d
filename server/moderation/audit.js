import { randomUUID } from 'node:crypto';
import { iso } from '../platform/clock.js';
import { readPage } from './paging.js';

/**
 * Notes who did what. `moderatorId` is absent for an operator's command. `detail` is a short text that outlives
 * erased accounts, so it never holds an email, a user's id or their words.
 */
export const record = (hena, db, { moderatorId = null, action, subjectId = null, detail = null }) =>
  db.query
    .insertInto('audit')
    .values({
      id: randomUUID(),
      moderator_id: moderatorId,
      subject_id: subjectId,
      action,
      detail,
      created_at: hena.clock.now(),
    })
    .execute();

const NAMES_ITS_SUBJECT = new Set(['suspend', 'reinstate', 'moderator_add', 'moderator_remove']);
const EARLIER_SHOWN = 10;

/** Newest first. Only actions on an account name it, so that dismissing or removing a post unmasks nobody. */
export async function listAudit({ db }, after) {
  const { rows, next } = await readPage(
    db.query
      .selectFrom('audit')
      .leftJoin('users as moderator', 'moderator.id', 'audit.moderator_id')
      .leftJoin('users as subject', 'subject.id', 'audit.subject_id')
      .select(['audit.id', 'action', 'detail', 'audit.created_at'])
      .select(['moderator.email as moderator', 'subject.email as subject']),
    { table: 'audit', time: 'created_at' },
    after,
  );
  const entries = rows.map((row) => ({
    ...row,
    subject: NAMES_ITS_SUBJECT.has(row.action) ? row.subject : null,
    created_at: iso(row.created_at),
  }));
  return { entries, next };
}

/** The latest actions against a user. A dismissed report is not one. */
export async function earlierActions(db, userId) {
  const rows = await db.query
    .selectFrom('audit')
    .select(['id', 'action', 'detail', 'created_at'])
    .where('subject_id', '=', userId)
    .where('action', 'in', ['remove', 'remove_photo', 'remove_line', 'suspend', 'reinstate'])
    .orderBy('created_at', 'desc')
    .limit(EARLIER_SHOWN)
    .execute();
  return rows.map((row) => ({ ...row, created_at: iso(row.created_at) }));
}

export async function lastSuspendedAt(db, userId) {
  const { at } = await db.query
    .selectFrom('audit')
    .select(({ fn }) => fn.max('created_at').as('at'))
    .where('subject_id', '=', userId)
    .where('action', '=', 'suspend')
    .executeTakeFirst();
  return at ?? -Infinity;
}
