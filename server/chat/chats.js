import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { personColumns } from '../people/present.js';
import { slots, statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/refusal.js';
import { reportedBy } from '../safety/visibility.js';
import { presentChat, presentEndedChat, presentMessage } from './present.js';
import { areTogether } from './together.js';

export const LAST_SEQ = sql`(select coalesce(max(seq), 0) from messages where messages.chat_id = chats.id)`;

/** The viewer's chats before their deadline, those ended early included, with the viewer's side as `me`. */
const chatsOf = (q, $) =>
  q
    .selectFrom('chat_members as me')
    .innerJoin('chats', 'chats.id', 'me.chat_id')
    .select(['chats.id', 'chats.key_id', 'chats.state', 'chats.ends_at', 'me.other_id', 'me.hidden', 'me.cleared_seq'])
    .where('me.user_id', '=', $.viewerId)
    .where('chats.ends_at', '>', $.now);

const summaries = (q, $) =>
  chatsOf(q, $)
    .innerJoin('users', 'users.id', 'me.other_id')
    .innerJoin('messages as last', (join) => join.onRef('last.chat_id', '=', 'chats.id').on('last.seq', '=', LAST_SEQ))
    .select(['chats.origin', 'chats.opened_at', ...personColumns($.viewerId)])
    .select([
      'last.id as last_id',
      'last.seq as last_seq',
      'last.sender_id',
      'last.client_id',
      'last.sealed',
      'last.sent_at',
    ])
    .select([
      reportedBy($.viewerId, 'last.id').as('last_reported'),
      reportedBy($.viewerId, 'chats.id').as('reported'),
      areTogether($.viewerId, $.now).as('together'),
      sql`(select id from matches where user_id = me.user_id and other_id = me.other_id)`.as('match_id'),
      sql`(select count(*) from messages where messages.chat_id = chats.id and seq > me.read_seq
        and sender_id = me.other_id and me.hidden = 0)`.as('unread'),
    ]);

const findChat = statement((q, $) => chatsOf(q, $).where('chats.id', '=', $.id));
const findSummary = statement((q, $) =>
  summaries(q, $).where('chats.id', '=', $.id).where('chats.state', '=', 'active'),
);
const findInbox = statement((q, $) =>
  summaries(q, $).where('me.hidden', '=', 0).orderBy('last.sent_at', 'desc').orderBy('chats.id'),
);
const insertChat = statement((q, $) =>
  q.insertInto('chats').values({ state: 'active', ...slots($, 'id', 'key_id', 'origin', 'opened_at', 'ends_at') }),
);
const insertMember = statement((q, $) =>
  q.insertInto('chat_members').values(slots($, 'chat_id', 'user_id', 'other_id', 'read_seq')),
);
const endNow = statement((q, $) => q.updateTable('chats').set({ ends_at: $.now }).where('id', '=', $.id));
const updateMySide = (q, $) =>
  q.updateTable('chat_members').where('chat_id', '=', $.id).where('user_id', '=', $.viewerId);
const hide = statement((q, $) => updateMySide(q, $).set({ hidden: 1 }));
const advanceRead = statement((q, $) =>
  updateMySide(q, $)
    .set({ read_seq: $.seq })
    .where('read_seq', '<', $.seq)
    .where(sql`exists (select 1 from messages where messages.chat_id = chat_members.chat_id and seq = ${$.seq})`),
);

/** A chat's key. A chat without one, as after restoring a backup, is over. */
async function keyOf(hena, chat) {
  const key = await hena.keys.get(chat.key_id);
  if (!key) await hena.db.run(endNow, { id: chat.id, now: hena.clock.now() });
  return key;
}

async function requireRow(hena, find, viewerId, id) {
  const chat = await hena.db.one(find, { id, viewerId, now: hena.clock.now() });
  const key = chat && (await keyOf(hena, chat));
  if (!key) throw new Refusal('chat_gone');
  return { chat, key };
}

/** One of the viewer's chats and its key, even if it ended early. Only reporting may read such a chat. */
export const requireChatOrEnded = (hena, viewerId, id) => requireRow(hena, findChat, viewerId, id);

export async function requireChat(hena, viewerId, id) {
  const found = await requireChatOrEnded(hena, viewerId, id);
  if (found.chat.state !== 'active') throw new Refusal('chat_gone');
  return found;
}

function presentSummary(hena, row, key, viewerId) {
  const last = { ...row, id: row.last_id, seq: row.last_seq, reported: row.last_reported };
  return presentChat(hena, row, row.hidden ? null : presentMessage(last, key, viewerId));
}

export async function readChat(hena, viewerId, id) {
  const { chat, key } = await requireRow(hena, findSummary, viewerId, id);
  return presentSummary(hena, chat, key, viewerId);
}

export async function listChats(hena, viewerId) {
  const rows = await hena.db.all(findInbox, { viewerId, now: hena.clock.now() });
  const keys = await Promise.all(rows.map((row) => keyOf(hena, row)));
  const inbox = { chats: [], ended_chats: [] };
  rows.forEach((row, index) => {
    if (!keys[index]) return;
    if (row.state === 'active') inbox.chats.push(presentSummary(hena, row, keys[index], viewerId));
    else inbox.ended_chats.push(presentEndedChat(row));
  });
  return inbox;
}

/** Creates a chat with no messages, in which `writerId` will have read the first `readSeq`. Returns its id. */
export async function createChat(tx, chat, writerId, otherId, readSeq) {
  const id = randomUUID();
  await tx.run(insertChat, { ...chat, id });
  await tx.run(insertMember, { chat_id: id, user_id: writerId, other_id: otherId, read_seq: readSeq });
  await tx.run(insertMember, { chat_id: id, user_id: otherId, other_id: writerId, read_seq: 0 });
  return id;
}

/** Tells both people of their new chat and of the message that opened it. Resolves to the writer's view. */
export async function announceChat(hena, id, writerId, otherId) {
  const views = await Promise.all([writerId, otherId].map((userId) => readChat(hena, userId, id)));
  [writerId, otherId].forEach((userId, side) => {
    hena.live.toUser(userId, 'chat:opened', { chat: views[side] });
    hena.live.toUser(userId, 'chat:message', { chat_id: id, message: views[side].last_message });
  });
  return views[0];
}

export async function deleteChatForMe(hena, viewer, id) {
  if (!(await hena.db.run(hide, { id, viewerId: viewer.id }))) throw new Refusal('chat_gone');
  hena.live.toUser(viewer.id, 'inbox:changed');
}

/** Moves the viewer's own unread mark. Nothing that the other side can observe depends on it. */
export async function markRead(hena, viewer, id, seq) {
  await requireChat(hena, viewer.id, id);
  if (await hena.db.runRelaxed(advanceRead, { id, viewerId: viewer.id, seq })) {
    hena.live.toUser(viewer.id, 'chat:read', { chat_id: id, seq });
  }
}
