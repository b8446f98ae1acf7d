// What a decision does is ordered in the transaction that records it, and carried out after that has committed. An
// order stays until it is done, so a crash in between delays the effect and never loses it.
import { SECOND } from '../../rules/limits.js';
import { editProfile } from '../accounts/profile.js';
import { reinstate, suspend } from '../accounts/standing.js';
import { findUser } from '../accounts/users.js';
import { soonest } from '../platform/jobs.js';
import { removeComment } from '../wall/comments.js';
import { removePost, restorePost } from '../wall/posts.js';

// How long whoever took an order has before the job takes it over.
export const TAKEN_FOR = 5 * SECOND;

const clearing = (fields) => async (hena, userId) =>
  (await findUser(hena.db, userId)) && editProfile(hena, userId, fields);

/** Each takes `(hena, targetId)`, and does no harm when repeated. */
const EFFECTS = {
  suspend,
  reinstate,
  restore_post: restorePost,
  remove_post: removePost,
  remove_comment: removeComment,
  clear_photo: clearing({ photo_id: null }),
  clear_line: clearing({ line: null }),
  clear_profile: clearing({ photo_id: null, line: null }),
};

/**
 * Resolves to the order, or to nothing if the same one is waiting already. The caller passes it to `carryOut` after
 * the commit, or gives a `dueAt` and leaves it to the job.
 */
export const order = (hena, tx, effect, targetId, dueAt = hena.clock.now() + TAKEN_FOR) =>
  tx.query
    .insertInto('pending_effects')
    .values({ effect, target_id: targetId, due_at: dueAt })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

const only = (query, { effect, target_id: targetId }) =>
  query.where('effect', '=', effect).where('target_id', '=', targetId);

export async function carryOut(hena, ordered) {
  await EFFECTS[ordered.effect](hena, ordered.target_id);
  await only(hena.db.query.deleteFrom('pending_effects'), ordered).execute();
}

export const carryOutDueEffects = {
  name: 'carry out decisions',
  dueAt: soonest('pending_effects', 'due_at'),
  async run(hena, now) {
    const { query } = hena.db;
    const next = await query.selectFrom('pending_effects').selectAll().orderBy('due_at').limit(1).executeTakeFirst();
    if (!next) return;
    const taken = await only(query.updateTable('pending_effects'), next)
      .set({ due_at: now + TAKEN_FOR })
      .where('due_at', '<=', now)
      .returningAll()
      .executeTakeFirst();
    if (taken) await carryOut(hena, taken);
  },
};
