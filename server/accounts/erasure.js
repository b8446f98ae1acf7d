import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { CHAT_LIFE, DAY, EVIDENCE_AFTER_DELETION, HOUR } from '../../rules/limits.js';
import { removeDiscardedPhotos } from '../photos/photos.js';
import { soonest } from '../platform/jobs.js';
import { Refusal } from '../platform/refusal.js';
import { recountReactions } from '../wall/reactions.js';
import { withdraw } from './standing.js';
import { updateUser } from './users.js';

const NIGHTLY_AT_UTC = 2 * HOUR;
const PENDING = sql`state = 'pending'`;

/**
 * Accounts are erased together before dawn in Cairo, so that an anonymous post does not vanish at the same moment as
 * its author's name. Never before their chats have run out, which the other side may still report.
 */
function erasureTime(requestedAt) {
  const nextNight = (Math.floor((requestedAt - NIGHTLY_AT_UTC) / DAY) + 1) * DAY + NIGHTLY_AT_UTC;
  return Math.max(nextNight, requestedAt + CHAT_LIFE);
}

export async function requestDeletion(hena, viewer) {
  if (viewer.status === 'under_age') throw new Refusal('under_age');
  const now = hena.clock.now();
  const announce = await hena.db.transaction([viewer.id], async (tx) => {
    await updateUser(tx, viewer.id, { status: 'deleted' });
    await tx.query.deleteFrom('sessions').where('user_id', '=', viewer.id).execute();
    await tx.query
      .insertInto('deletion_requests')
      .values({ id: randomUUID(), user_id: viewer.id, state: 'pending', requested_at: now, erase_at: erasureTime(now) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return withdraw(hena, tx, viewer.id);
  });
  announce();
}

async function releaseReports({ query }, { id: requestId, user_id: userId, requested_at: requestedAt }) {
  const involving = (eb) => eb('subject_id', '=', userId).or('reporter_id', '=', userId);
  const theirWords = (eb) => eb('subject_id', '=', userId).or('sealed_evidence', 'is not', null);
  await query.deleteFrom('reports').where(involving).where('state', '<>', 'open').execute();
  await query
    .updateTable('reports')
    .set({ erase_by: sql`coalesce(erase_by, ${requestedAt + EVIDENCE_AFTER_DELETION})` })
    .where(involving)
    .where(theirWords)
    .execute();
  await query
    .updateTable('reports')
    .set({ target_id: requestId })
    .where('subject_id', '=', userId)
    .where('target_id', '=', userId)
    .execute();
}

/** Deleting the user's row takes everything that refers to it. This handles what that would leave wrong. */
async function eraseUser(tx, request, now) {
  const { query } = tx;
  const userId = request.user_id;
  await releaseReports(tx, request);
  await query.updateTable('photos').set({ discard_at: now }).where('owner_id', '=', userId).execute();
  const reacted = await query.deleteFrom('reactions').where('user_id', '=', userId).returning('post_id').execute();
  for (const { post_id: postId } of reacted) await recountReactions(tx, postId);
  const user = await query.deleteFrom('users').where('id', '=', userId).returning('email').executeTakeFirst();
  if (user) await query.deleteFrom('sign_in_links').where('email', '=', user.email).execute();
}

export const eraseAccounts = {
  name: 'erase accounts',
  dueAt: soonest('deletion_requests', 'erase_at', PENDING),
  async run(hena, now) {
    const { db } = hena;
    const due = (builder) => builder.where(PENDING).where('erase_at', '<=', now);
    const next = await due(db.query.selectFrom('deletion_requests'))
      .selectAll()
      .where('user_id', 'is not', null)
      .limit(1)
      .executeTakeFirst();
    if (next) {
      await db.transaction([next.user_id], (tx) => eraseUser(tx, next, now));
      return;
    }
    // A request is done only when the files have gone too, so a crash before then repeats this step.
    if ((await removeDiscardedPhotos.dueAt(hena)) <= now) {
      await removeDiscardedPhotos.run(hena, now);
      return;
    }
    await db.scrub();
    await due(db.query.updateTable('deletion_requests')).set({ state: 'done' }).execute();
  },
};
