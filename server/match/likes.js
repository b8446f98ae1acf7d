import { sql } from 'kysely';
import { PASS_LIFE } from '../../rules/limits.js';
import { personColumns, presentPerson } from '../people/present.js';
import { findRelation, requireReach } from '../people/relation.js';
import { iso } from '../platform/clock.js';
import { slots, statement } from '../platform/database/statement.js';
import { createMatch, listMatches } from './matches.js';
import { readNextSuperLike, spendSuperLike } from './superLikes.js';

const CHOICE = ['kind', 'created_at', 'forget_at'];

const storeChoice = statement((q, $) =>
  q
    .insertInto('likes')
    .values(slots($, 'from_id', 'to_id', ...CHOICE))
    .onConflict((conflict) => conflict.columns(['from_id', 'to_id']).doUpdateSet(slots($, ...CHOICE))),
);
const dismissTheirs = statement((q, $) =>
  q.updateTable('likes').set({ dismissed: 1 }).where('from_id', '=', $.to_id).where('to_id', '=', $.from_id),
);
const findSuperLikes = statement((q, $) =>
  q
    .selectFrom('likes')
    .innerJoin('users', 'users.id', 'likes.from_id')
    .select(['likes.created_at', ...personColumns($.viewerId)])
    .where('to_id', '=', $.viewerId)
    .where('kind', '=', 'super')
    .where('dismissed', '=', 0)
    .where('users.status', '=', 'active')
    .where(sql`not exists (select 1 from matches where user_id = likes.to_id and other_id = likes.from_id)`)
    .orderBy('likes.created_at', 'desc'),
);

/** Records the choice, and resolves to the users whose inboxes it changed. A plain like or pass tells the other nothing. */
async function choose(hena, tx, viewer, toId, kind) {
  const now = hena.clock.now();
  const relation = await findRelation(hena, tx, viewer, toId);
  if (relation.match_id) return [];
  requireReach(hena, viewer, relation);
  // A super like was shown to the other and cannot be taken back or spent on them twice.
  if (relation.my_like === 'super') return [];

  if (kind === 'super') await spendSuperLike(tx, viewer, now);
  const choice = {
    from_id: viewer.id,
    to_id: toId,
    kind,
    created_at: now,
    forget_at: kind === 'pass' ? now + PASS_LIFE : null,
  };
  await tx.run(storeChoice, choice);

  if (kind === 'pass') {
    if (relation.their_like !== 'super') return [];
    await tx.run(dismissTheirs, choice);
    return [viewer.id];
  }
  if (relation.their_like === 'like' || relation.their_like === 'super') {
    await createMatch(tx, viewer.id, toId, now);
    return [viewer.id, toId];
  }
  return kind === 'super' ? [toId] : [];
}

export async function like(hena, viewer, { to_id: toId, kind }) {
  const changed = await hena.db.transaction([viewer.id, toId], (tx) => choose(hena, tx, viewer, toId, kind));
  for (const userId of changed) hena.live.toUser(userId, 'inbox:changed');
  const [match = null] = await listMatches(hena, viewer.id, toId);
  return { match, super_like_at: await readNextSuperLike(hena.db, viewer.id, hena.clock.now()) };
}

export async function listSuperLikes(hena, viewerId) {
  const rows = await hena.db.all(findSuperLikes, { viewerId });
  return rows.map((row) => ({ person: presentPerson(hena, row), created_at: iso(row.created_at) }));
}
