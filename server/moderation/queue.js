import { sql } from 'kysely';
import { findUser } from '../accounts/users.js';
import { iso } from '../platform/clock.js';
import { readEvidence } from '../safety/evidence.js';
import { earlierActions } from './audit.js';
import { readPage } from './paging.js';
import { decisionsFor } from './review.js';

const REPORTS_SHOWN = 50;

const openReports = (db) => db.query.selectFrom('reports').where(sql`state = 'open'`);
const countOf = async (reports) => (await reports.select(sql`count(*)`.as('count')).executeTakeFirst()).count;

/** Each different copy once: a profile can change, and a chat go on, between two reports. */
async function distinctCopies(hena, reports) {
  const copies = await Promise.all(reports.map((report) => readEvidence(hena, report)));
  const distinct = new Map(copies.filter(Boolean).map((copy) => [JSON.stringify(copy), copy]));
  return [...distinct.values()].map((copy) => ({ ...copy, photo: hena.photoLinks.present(copy.photo) }));
}

async function presentSide(hena, reports) {
  const [{ id, subject_id: subjectId }] = reports;
  const copies = await distinctCopies(hena, reports);
  const user = subjectId && (await findUser(hena.db, subjectId));
  const anonymous = copies.some((copy) => copy.anonymous);
  return {
    report_id: id,
    author: user ? { first_name: anonymous ? null : user.first_name, status: user.status } : null,
    reasons: reports.map(({ reason }) => reason),
    earlier: user ? await earlierActions(hena.db, user.id) : [],
    copies,
  };
}

async function presentTarget(hena, { target_id: id, target_type: type, created_at: since }) {
  const onTarget = openReports(hena.db).where('target_id', '=', id);
  const reports = await onTarget.selectAll().orderBy('created_at').limit(REPORTS_SHOWN).execute();
  const post = await hena.db.query.selectFrom('posts').select('state').where('id', '=', id).executeTakeFirst();
  // A chat has two sides when its members report each other. Everything else has one.
  const subjects = new Set(reports.map((report) => report.subject_id));
  const sides = [...subjects].map((subject) => reports.filter((report) => report.subject_id === subject));
  return {
    type,
    count: await countOf(onTarget),
    since: iso(since),
    waited_ms: hena.clock.now() - since,
    post_state: post?.state ?? null,
    decisions: decisionsFor(type),
    sides: await Promise.all(sides.map((side) => presentSide(hena, side))),
  };
}

const IS_FIRST_ON_TARGET = sql`not exists (select 1 from reports earlier
  where earlier.target_id = reports.target_id and earlier.state = 'open'
    and (earlier.created_at, earlier.id) < (reports.created_at, reports.id))`;

/** Open reports by target, oldest first. Neither the venue nor the reporter is given: both tell who was where. */
export async function listQueue(hena, after) {
  const { rows, next } = await readPage(
    openReports(hena.db).select(['id', 'target_id', 'target_type', 'created_at']).where(IS_FIRST_ON_TARGET),
    { table: 'reports', time: 'created_at', direction: 'asc' },
    after,
  );
  const targets = await Promise.all(rows.map((row) => presentTarget(hena, row)));
  // Another moderator may have closed one between the two reads.
  return {
    targets: targets.filter(({ sides }) => sides.length > 0),
    next,
    waiting: await countOf(openReports(hena.db)),
  };
}
