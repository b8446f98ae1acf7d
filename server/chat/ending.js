import { sql } from 'kysely';
import { DAY } from '../../rules/limits.js';
import { statement } from '../platform/database/statement.js';
import { BATCH, soonest } from '../platform/jobs.js';

const dueIds = (q, $, table, column) =>
  q.selectFrom(table).select('id').where(column, '<=', $.now).orderBy(column).limit(BATCH);

const findDueMembers = statement((q, $) =>
  q
    .selectFrom('chat_members')
    .select(['chat_id', 'user_id'])
    .where('chat_id', 'in', dueIds(q, $, 'chats', 'ends_at')),
);
const deleteDueChats = statement((q, $) =>
  q
    .deleteFrom('chats')
    .where('id', 'in', dueIds(q, $, 'chats', 'ends_at'))
    .returning('id'),
);
const lapseDueLines = statement((q, $) =>
  q
    .updateTable('openers')
    .set({
      sealed: null,
      state: sql`case state when 'pending' then 'lapsed' else state end`,
      due_at: sql`sent_at + ${sql.lit(DAY)}`,
    })
    .where('id', 'in', dueIds(q, $, 'openers', 'due_at'))
    .where('sealed', 'is not', null)
    .returning(['from_id', 'to_id']),
);
const deleteOldLines = statement((q, $) =>
  q
    .deleteFrom('openers')
    .where('id', 'in', dueIds(q, $, 'openers', 'due_at'))
    .where('sealed', 'is', null),
);

/** Ends the lines between a user and one other, or everyone. A waiting line's text stays until it lapses, for a report. */
export function endLines({ query }, userId, otherId) {
  const sentBy = (eb, mine, theirs) => eb.and({ [mine]: userId, ...(otherId && { [theirs]: otherId }) });
  return query
    .updateTable('openers')
    .set({ state: 'ended' })
    .where((eb) => eb.or([sentBy(eb, 'from_id', 'to_id'), sentBy(eb, 'to_id', 'from_id')]))
    .returning(['from_id', 'to_id'])
    .execute();
}

/**
 * Ends a user's lines and chats with one other user, or with everyone. Nobody can read them from here on, but the rows
 * and keys stay until their deadlines, so that either side can still report. Pass the result to `announceEnded`.
 */
export async function endConversations(tx, userId, otherId) {
  const lines = await endLines(tx, userId, otherId);
  const chats = await tx.query
    .selectFrom('chat_members')
    .innerJoin('chats', 'chats.id', 'chat_members.chat_id')
    .select(['chat_id', 'user_id', 'other_id'])
    .where((eb) => eb.and({ user_id: userId, state: 'active', ...(otherId && { other_id: otherId }) }))
    .execute();
  for (const { chat_id: id } of chats)
    await tx.query.updateTable('chats').set({ state: 'ended' }).where('id', '=', id).execute();
  return { lines, chats };
}

/** The same events whatever the cause, so that a block cannot be told from anything else. */
export function announceEnded({ live }, { lines, chats }, alsoAffected = []) {
  for (const chat of chats) {
    for (const userId of [chat.user_id, chat.other_id]) live.toUser(userId, 'chat:ended', { chat_id: chat.chat_id });
  }
  const affected = [
    ...lines.flatMap((line) => [line.from_id, line.to_id]),
    ...chats.flatMap((chat) => [chat.user_id, chat.other_id]),
  ];
  for (const userId of new Set([...affected, ...alsoAffected])) live.toUser(userId, 'inbox:changed');
}

export const eraseChats = {
  name: 'erase chats',
  dueAt: soonest('chats', 'ends_at'),
  async run({ db, live }, now) {
    const members = await db.transaction(['erase chats'], async (tx) => {
      const due = await tx.all(findDueMembers, { now });
      const erased = new Set((await tx.all(deleteDueChats, { now })).map(({ id }) => id));
      return due.filter((member) => erased.has(member.chat_id));
    });
    for (const member of members) live.toUser(member.user_id, 'chat:ended', { chat_id: member.chat_id });
  },
};

export const lapseOpeners = {
  name: 'lapse openers',
  dueAt: soonest('openers', 'due_at'),
  async run(hena, now) {
    announceEnded(hena, { lines: await hena.db.all(lapseDueLines, { now }), chats: [] });
    await hena.db.run(deleteOldLines, { now });
  },
};
