import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { HOUR, REPORTS_TO_HIDE } from '../../rules/limits.js';
import { photoIdOf } from '../photos/photos.js';
import { seal } from '../platform/cipher.js';
import { slots, statement } from '../platform/database/statement.js';
import { soonest } from '../platform/jobs.js';
import { Refusal, requireText } from '../platform/refusal.js';
import { hidePost } from '../wall/posts.js';
import { GATHER_EVIDENCE } from './evidence.js';
import { coversForReporter } from './visibility.js';

const OPEN = sql`state = 'open'`;

const findRepeat = statement((q, $) =>
  q
    .selectFrom('reports')
    .select('id')
    .where('reporter_id', '=', $.reporter_id)
    .where('target_id', '=', $.target_id)
    .where(coversForReporter),
);
const insertReport = statement((q, $) =>
  q.insertInto('reports').values({
    state: 'open',
    ...slots($, 'id', 'reporter_id', 'subject_id', 'target_type', 'target_id', 'reason', 'created_at'),
    ...slots($, 'evidence', 'sealed_evidence', 'photo_id'),
  }),
);
const countOpen = statement((q, $) =>
  q
    .selectFrom('reports')
    .select(sql`count(*)`.as('count'))
    .where('target_id', '=', $.id)
    .where(OPEN),
);
const closeOpen = statement((q, $) =>
  q
    .updateTable('reports')
    .set({ state: $.state, reviewer_id: $.reviewerId, evidence: null, sealed_evidence: null, photo_id: null })
    .where('target_id', '=', $.targetId)
    .where(OPEN)
    .returning(['id', 'target_type', 'subject_id']),
);
const deleteOverdue = statement((q, $) => q.deleteFrom('reports').where('erase_by', '<=', $.now).returning('id'));

async function file(hena, viewer, report) {
  const { authorId, evidence, secret } = await GATHER_EVIDENCE[report.target_type](hena, viewer, report.target_id);
  if (authorId === viewer.id) throw new Refusal('own_target');
  const copy = JSON.stringify(evidence);
  // Chat text gets a key of its own, like a chat. The first deadline clears the key away if the insert never happens.
  const kept = secret
    ? { sealed_evidence: seal(await hena.keys.create(report.id, report.created_at + HOUR), copy) }
    : { evidence: copy, photo_id: photoIdOf(evidence.photo) };

  return hena.db.transaction([report.target_id], async (tx) => {
    const repeat = await tx.one(findRepeat, report);
    if (repeat) return repeat;
    await tx.run(insertReport, { ...report, ...kept, subject_id: authorId });
    if (secret) await hena.keys.keepUntil(tx, report.id, null);
    return report;
  });
}

export async function report(hena, viewer, { target_type: type, target_id: targetId, reason }) {
  const draft = {
    id: randomUUID(),
    reporter_id: viewer.id,
    target_type: type,
    target_id: targetId,
    reason: requireText('reason', reason, 'reason'),
    created_at: hena.clock.now(),
  };
  const { id } = (await hena.db.one(findRepeat, draft)) ?? (await file(hena, viewer, draft));

  if (type === 'post' && (await hena.db.one(countOpen, { id: targetId })).count >= REPORTS_TO_HIDE)
    await hidePost(hena, targetId);
  hena.live.toUser(viewer.id, 'wall:changed');
  hena.live.toUser(viewer.id, 'inbox:changed');
  return { report: { id } };
}

/**
 * Closes a target's open reports as 'actioned' or 'dismissed' and gives up their evidence, whose keys and photos go
 * when the jobs next run. Resolves to the closed rows: none if another moderator came first.
 */
export async function closeReports(hena, tx, targetId, state, reviewerId) {
  const closed = await tx.all(closeOpen, { targetId, state, reviewerId });
  for (const { id } of closed) await hena.keys.keepUntil(tx, id, hena.clock.now());
  return closed;
}

/** A report that involves an erased account waits for review only until `erase_by`. */
export const eraseOverdueReports = {
  name: 'erase overdue reports',
  dueAt: soonest('reports', 'erase_by'),
  run: (hena, now) =>
    hena.db.transaction([], async (tx) => {
      for (const { id } of await tx.all(deleteOverdue, { now })) await hena.keys.keepUntil(tx, id, now);
    }),
};
