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
const openChat = (q, $) =>
  q.selectFrom('chats').where('id', '=', $.chat_id).where('state', '=', 'active').where('ends_at', '>', $.sent_at);
const silenced = ($) =>
  sql`(select hidden from chat_members where chat_id = ${$.chat_id} and user_id = ${$.other_id})`.as('silenced');
const findStanding = statement((q, $) => openChat(q, $).select([LAST_SEQ.as('last_seq'), silenced($)]));
const append = statement((q, $, kind) =>
  q
    .insertInto('messages')
    .columns(['chat_id', ...COLUMNS])
    .expression(
      openChat(q, $)
        .select(
          ['chat_id', ...COLUMNS].map((name) =>
            (name === 'seq' ? sql`${LAST_SEQ} + 1` : sql.val($[name])).as(`new_${name}`),
          ),
        )
        // The chat's row lock puts a block wholly before or after this message.
        .$if(kind === 'postgres', (select) => select.forShare()),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['seq', silenced($)]),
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

/** Stores a message as its chat's next, unless it is a repeat. `isNews` says whether the other side should hear of it. */
async function store({ db, clock }, chat, message) {
  async function appendAndBringBack(tx) {
    const added = await tx.one(append, message);
    if (added) await tx.run(bringBack, { chatId: chat.id, userId: message.sender_id, seq: added.seq - 1 });
    return added;
  }

  // Only another message that took the same place in the chat leads to another round.
  for (;;) {
    message.sent_at = clock.now();
    const added = await (chat.hidden
      ? db.transaction([message.sender_id], appendAndBringBack)
      : db.write(append, message));
    if (added) return { stored: Object.assign(message, { seq: added.seq }), isNews: !added.silenced };

    const repeat = await findRepeatedMessage(db, message);
    const standing = await db.one(findStanding, message);
    if (!standing) throw new Refusal('chat_gone');
    // The first try may have died before it told anyone, and only a later message would show the gap.
    if (repeat)
      return { stored: repeat, isNews: !standing.silenced && repeat.seq === standing.last_seq && !repeat.covered };
  }
}

export async function sendMessage(hena, viewer, chatId, body) {
  const text = requireText('message', body.text);
  const { chat, key } = await requireChat(hena, viewer.id, chatId);
  const message = {
    id: randomUUID(),
    chat_id: chatId,
    sender_id: viewer.id,
    other_id: chat.other_id,
    client_id: body.client_id ?? null,
    text,
    sealed: seal(key, text),
  };
  const { stored, isNews } = await store(hena, chat, message);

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
