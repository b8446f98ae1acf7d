import { editProfile } from '../accounts/profile.js';
import { Refusal } from '../platform/refusal.js';
import { closeReports } from '../safety/reports.js';
import { removeComment } from '../wall/comments.js';
import { removePost, restorePost } from '../wall/posts.js';
import { suspendAccount } from './accounts.js';
import { record } from './audit.js';

export const DECISIONS = ['dismiss', 'remove', 'remove_photo', 'remove_line', 'suspend'];

const onTarget = (act) => (hena, report) => act(hena, report.target_id);
const clearing = (fields) => (hena, report) => report.subject_id && editProfile(hena, report.subject_id, fields);

/** What each decision does to the reported content. Chat text has no entry, since it expires by itself. */
const EFFECTS = {
  post: { dismiss: onTarget(restorePost), remove: onTarget(removePost), suspend: onTarget(removePost) },
  comment: { remove: onTarget(removeComment), suspend: onTarget(removeComment) },
  user: {
    remove_photo: clearing({ photo_id: null }),
    remove_line: clearing({ line: null }),
    remove: clearing({ photo_id: null, line: null }),
  },
};

export const decisionsFor = (type) =>
  DECISIONS.filter((decision) => decision === 'dismiss' || decision === 'suspend' || EFFECTS[type]?.[decision]);

const findOpen = (db, id) =>
  db.query
    .selectFrom('reports')
    .select(['target_id', 'target_type', 'subject_id'])
    .where('id', '=', id)
    .where('state', '=', 'open')
    .executeTakeFirst();

/** Decides a report together with the others on its target. Of two moderators at once, the second is refused. */
export async function decide(hena, moderator, reportId, decision) {
  const report = await findOpen(hena.db, reportId);
  if (!report) throw new Refusal('report_closed');
  const { target_id: targetId, target_type: type, subject_id: subjectId } = report;
  if (!decisionsFor(type).includes(decision)) throw new Refusal('invalid_field', { field: 'decision' });
  if (decision === 'suspend' && subjectId === moderator.id) throw new Refusal('own_target');

  await hena.db.transaction([targetId], async (tx) => {
    if (!(await findOpen(tx, reportId))) throw new Refusal('report_closed');
    await closeReports(hena, tx, targetId, decision === 'dismiss' ? 'dismissed' : 'actioned', moderator.id);
    const action = decision === 'suspend' ? 'uphold' : decision;
    await record(hena, tx, { moderatorId: moderator.id, action, subjectId, detail: type });
  });
  await EFFECTS[type]?.[decision]?.(hena, report);
  if (decision === 'suspend' && subjectId) await suspendAccount(hena, moderator, subjectId);
  await hena.jobs.runDue();
}
