import { DAY, HOUR, MINUTE, SUPER_LIKE_EVERY } from '../../rules/limits.js';
import { iso } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/refusal.js';

const findLastSpent = statement((q, $) => q.selectFrom('users').select('super_liked_at').where('id', '=', $.userId));
const markSpent = statement((q, $) => q.updateTable('users').set({ super_liked_at: $.now }).where('id', '=', $.userId));

/** When the user of this row may super like again, or null if they may now. */
export const nextSuperLike = ({ super_liked_at: spentAt }, now) =>
  spentAt !== null && spentAt + SUPER_LIKE_EVERY > now ? iso(spentAt + SUPER_LIKE_EVERY) : null;

export const readNextSuperLike = async (db, userId, now) => nextSuperLike(await db.one(findLastSpent, { userId }), now);

function describeWait(ms, language) {
  const [unit, size] = Object.entries({ day: DAY, hour: HOUR }).find(([, span]) => ms > span) ?? ['minute', MINUTE];
  return Math.ceil(ms / size).toLocaleString(language, { style: 'unit', unit, unitDisplay: 'long' });
}

/** Call with the viewer's id locked. */
export async function spendSuperLike(tx, viewer, now) {
  const next = await readNextSuperLike(tx, viewer.id, now);
  if (next)
    throw new Refusal(
      'super_like_spent',
      { retry_at: next },
      { wait: describeWait(Date.parse(next) - now, viewer.language) },
    );
  await tx.run(markSpent, { userId: viewer.id, now });
}
