import { randomInt } from 'node:crypto';
import { ANONYMOUS_REMOVAL_DELAY } from '../../rules/moderation.js';
import { Refusal } from '../platform/refusal.js';
import { closeReports } from '../safety/reports.js';
import { orderStanding } from './accounts.js';
import { lastSuspendedAt, record } from './audit.js';
import { carryOut, order } from './effects.js';

export const DECISIONS = ['dismiss', 'remove', 'remove_photo', 'remove_line', 'suspend'];

/** What each decision does to the reported content. Chat text has no entry, since it expires by itself. */
const CONTENT_EFFECTS = {
  post: { dismiss: 'restore_post', remove: 'remove_post', suspend: 'remove_post' },
  comment: { remove: 'remove_comment', suspend: 'remove_comment' },
  user: { remove_photo: 'clear_photo', remove_line: 'clear_line', remove: 'clear_profile' },
};

export const decisionsFor = (type) =>
  DECISIONS.filter((decision) => decision === 'dismiss' || decision === 'suspend' || CONTENT_EFFECTS[type]?.[decision]);

const findOpen = (db, id) =>
  db.query
    .selectFrom('reports')
    .select(['target_id', 'target_type', 'subject_id', 'evidence'])
    .where('id', '=', id)
    .where('state', '=', 'open')
    .executeTakeFirst();

/**
 * When to remove an anonymous item whose author has only just been suspended, and otherwise nothing. If it left the
 * wall together with a face, anyone watching would know whose it was.
 */
async function postponedUntil(hena, tx, report) {
  if (!report.subject_id || !JSON.parse(report.evidence)?.anonymous) return undefined;
  const suspendedAt = await lastSuspendedAt(tx, report.subject_id);
  const { min, max } = ANONYMOUS_REMOVAL_DELAY;
  return hena.clock.now() < suspendedAt + min ? suspendedAt + randomInt(min, max) : undefined;
}

/** Orders what the decision does to the content: `ordered` is to be carried out at once, and `postponed` by the job. */
async function orderForContent(hena, tx, report, decision) {
  const effect = CONTENT_EFFECTS[report.target_type]?.[decision];
  if (!effect) return {};
  const dueAt = decision === 'dismiss' ? undefined : await postponedUntil(hena, tx, report);
  await order(hena, tx, effect, report.target_id, dueAt);
  return dueAt ? { postponed: true } : { ordered: { effect, target_id: report.target_id } };
}

/** Decides a report together with the others on its target. Of two moderators at once, the second is refused. */
export async function decide(hena, moderator, reportId, decision) {
  const report = await findOpen(hena.db, reportId);
  if (!report) throw new Refusal('report_closed');
  const { target_id: targetId, target_type: type, subject_id: subjectId } = report;
  if (!decisionsFor(type).includes(decision)) throw new Refusal('invalid_field', { field: 'decision' });

  const { suspension, content } = await hena.db.transaction([targetId, subjectId].filter(Boolean), async (tx) => {
    if (!(await findOpen(tx, reportId))) throw new Refusal('report_closed');
    await closeReports(hena, tx, targetId, decision === 'dismiss' ? 'dismissed' : 'actioned', moderator.id);
    const action = decision === 'suspend' ? 'uphold' : decision;
    await record(hena, tx, { moderatorId: moderator.id, action, subjectId, detail: type });
    return {
      suspension:
        decision === 'suspend' && subjectId && (await orderStanding(hena, tx, moderator, 'suspend', subjectId)),
      content: await orderForContent(hena, tx, report, decision),
    };
  });
  for (const ordered of [suspension, content.ordered].filter(Boolean)) await carryOut(hena, ordered);
  await hena.jobs.runDue();
  return { removal_postponed: Boolean(content.postponed) };
}
