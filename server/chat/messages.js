import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { seal } from '../platform/cipher.js';
import { slots, statement } from '../platform/database/statement.js';
import { Refusal, requireText } from '../platform/refusal.js';
import { reportedBy } from '../safety/visibility.js';
import { LAST_SEQ, requireChat } from './chats.js';
import { presentMessage } from './present.js';

const PAGE = 500;
const COLUMNS = ['id', 'seq', 'sender_id', 'client_id', 'sealed', 'sent_at'];

const insert = statement((q, $) => q.insertInto('messages').values(slots($, 'chat_id', ...COLUMNS)));
const findRepeat = statement((q, $) =>
  q
    .selectFrom('messages')
    .select([...COLUMNS, reportedBy($.other_id, 'messages.id').as('covered')])
    .where('chat_id', '=', $.chat_id)
    .where('sender_id', '=', $.sender_id)
    .where('client_id', '=', $.client_id),
);
const findStanding = statement((q, $) =>
  q
    .selectFrom('chats')
    .select([
      LAST_SEQ.as('last_seq'),
      sql`(select hidden from chat_members where chat_id = chats.id and user_id <> ${$.sender_id})`.as('silenced'),
      sql`exists (select 1 from messages where chat_id = chats.id and sender_id = ${$.sender_id} and client_id = ${$.client_id})`.as(
        'repeated',
      ),
    ])
    .where('id', '=', $.chat_id)
    .where('state', '=', 'active')
    .where('ends_at', '>', $.sent_at),
);
const bringBack = statement((q, $) =>
  q
    .updateTable('chat_members')
    .set({ hidden: 0, cleared_seq: $.seq, read_seq: $.seq })
    .where('chat_id', '=', $.chatId)
    .where('user_id', '=', $.userId)
    .where('hidden', '=', 1),
);
const findPage = statement((q, $) =>
  q
    .selectFrom('messages')
    .select([...COLUMNS, reportedBy($.viewerId, 'messages.id').as('reported')])
    .where('chat_id', '=', $.chatId)
    .where('seq', '>', $.after)
    .orderBy('seq')
    .limit(sql.lit(PAGE + 1)),
);

export const insertMessage = (tx, message) => tx.run(insert, { id: randomUUID(), ...message });

/** The message that this sender already wrote under this client id, if any. */
export const findRepeatedMessage = (db, message) => db.one(findRepeat, message);

export async function sendMessage(hena, viewer, chatId, body) {
  const text = requireText('message', body.text);
  const { chat, key } = await requireChat(hena, viewer.id, chatId);
  const message = {
    id: randomUUID(),
    chat_id: chatId,
    sender_id: viewer.id,
    client_id: body.client_id ?? null,
    sealed: seal(key, text),
  };

  // The lock on both people gives the messages one order, and puts a block wholly before or after this one.
  const { stored, isNews } = await hena.db.transaction([viewer.id, chat.other_id], async (tx) => {
    message.sent_at = hena.clock.now();
    const standing = await tx.one(findStanding, message);
    if (!standing) throw new Refusal('chat_gone');
    if (standing.repeated) {
      // The first try may have died before it told anyone, and only a later message would show the gap.
      const repeat = await findRepeatedMessage(tx, { ...message, other_id: chat.other_id });
      return { stored: repeat, isNews: !standing.silenced && repeat.seq === standing.last_seq && !repeat.covered };
    }

    message.seq = standing.last_seq + 1;
    await tx.run(insert, message);
    if (chat.hidden) await tx.run(bringBack, { chatId, userId: viewer.id, seq: standing.last_seq });
    return { stored: Object.assign(message, { text }), isNews: !standing.silenced };
  });

  const mine = presentMessage(stored, key, viewer.id);
  if (stored === message) {
    hena.live.toUser(viewer.id, 'chat:message', { chat_id: chatId, message: mine });
    if (chat.hidden) hena.live.toUser(viewer.id, 'inbox:changed');
  }
  if (isNews) {
    const theirs = presentMessage(stored, key, chat.other_id);
    hena.live.toUser(chat.other_id, 'chat:message', { chat_id: chatId, message: theirs });
  }
  return { message: mine };
}

export async function readMessages(hena, viewer, chatId, after = 0) {
  const { chat, key } = await requireChat(hena, viewer.id, chatId);
  const about = { chatId, viewerId: viewer.id, after: Math.max(Number(after), chat.cleared_seq) };
  const rows = chat.hidden ? [] : await hena.db.all(findPage, about);
  const messages = rows.slice(0, PAGE).map((row) => presentMessage(row, key, viewer.id));
  return { messages, next: rows.length > PAGE ? messages.at(-1).seq : null };
}
