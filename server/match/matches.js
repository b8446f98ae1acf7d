import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { CHAT_LIFE } from '../../rules/limits.js';
import { announceChat, createChat, readChat } from '../chat/chats.js';
import { announceEnded, endConversations, endLines } from '../chat/ending.js';
import { insertMessage, sendMessage } from '../chat/messages.js';
import { removeFollow } from '../people/follows.js';
import { personColumns, presentPerson } from '../people/present.js';
import { findRelation } from '../people/relation.js';
import { seal } from '../platform/cipher.js';
import { iso } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { Refusal, requireText } from '../platform/refusal.js';

// A match is two rows with one id, one for each side.
const matchesOf = (q, $) =>
  q
    .selectFrom('matches')
    .innerJoin('users', 'users.id', 'matches.other_id')
    .select(['matches.id', 'matches.created_at', ...personColumns($.viewerId)])
    .select(
      sql`(select chat_id from chat_members me join chats on chats.id = chat_id
        where me.user_id = matches.user_id and me.other_id = matches.other_id
          and me.hidden = 0 and state = 'active' and ends_at > ${$.now})`.as('chat_id'),
    )
    .where('matches.user_id', '=', $.viewerId)
    .where('users.status', '=', 'active');

const findAll = statement((q, $) => matchesOf(q, $).orderBy('matches.created_at', 'desc'));
const findWith = statement((q, $) => matchesOf(q, $).where('matches.other_id', '=', $.otherId));
const findById = statement((q, $) => matchesOf(q, $).where('matches.id', '=', $.id));
const insertSide = statement((q, $) =>
  q.insertInto('matches').values({ id: $.id, user_id: $.a, other_id: $.b, created_at: $.now }),
);
const deleteSide = statement((q, $) => q.deleteFrom('matches').where('user_id', '=', $.a).where('other_id', '=', $.b));
const deleteLike = statement((q, $) => q.deleteFrom('likes').where('from_id', '=', $.a).where('to_id', '=', $.b));

const bothWays = (a, b) => [
  { a, b },
  { a: b, b: a },
];

export async function createMatch(tx, userId, otherId, now) {
  const id = randomUUID();
  for (const side of bothWays(userId, otherId)) await tx.run(insertSide, { ...side, id, now });
}

/** The viewer's matches, or with `otherId` only the one with that user. */
export async function listMatches(hena, viewerId, otherId) {
  const rows = await hena.db.all(otherId ? findWith : findAll, { viewerId, otherId, now: hena.clock.now() });
  return rows.map((row) => ({
    id: row.id,
    person: presentPerson(hena, row),
    created_at: iso(row.created_at),
    chat_id: row.chat_id,
  }));
}

async function requirePartner(hena, viewer, id) {
  const match = await hena.db.one(findById, { id, viewerId: viewer.id, now: hena.clock.now() });
  if (!match) throw new Refusal('not_found');
  return match.person_id;
}

/** Ends everything between two people, and with it any permission to write. Pass the result to `announceEnded`. */
export async function separate(tx, userId, otherId) {
  for (const side of bothWays(userId, otherId)) {
    await tx.run(deleteSide, side);
    await tx.run(deleteLike, side);
    await removeFollow(tx, side.a, side.b);
  }
  return endConversations(tx, userId, otherId);
}

export async function unmatch(hena, viewer, id) {
  const pair = [viewer.id, await requirePartner(hena, viewer, id)];
  announceEnded(hena, await hena.db.transaction(pair, (tx) => separate(tx, ...pair)), pair);
}

/** Opens a chat with this message, unless the other side opened one first. */
async function openChat(hena, viewer, otherId, text, clientId) {
  const now = hena.clock.now();
  const chat = { key_id: randomUUID(), origin: 'match', opened_at: now, ends_at: now + CHAT_LIFE };
  const sealed = seal(await hena.keys.create(chat.key_id, chat.ends_at), text);

  return hena.db.transaction([viewer.id, otherId], async (tx) => {
    const relation = await findRelation(hena, tx, viewer, otherId);
    if (!relation.match_id) throw new Refusal('not_found');
    if (relation.chat_id) return { chatId: relation.chat_id };

    const chatId = await createChat(tx, chat, viewer.id, otherId, 1);
    await insertMessage(tx, {
      chat_id: chatId,
      seq: 1,
      sender_id: viewer.id,
      client_id: clientId,
      sealed,
      sent_at: now,
    });
    // A line still waiting could otherwise open a second chat.
    return { chatId, opened: true, lines: await endLines(tx, viewer.id, otherId) };
  });
}

export async function writeToMatch(hena, viewer, id, body) {
  const text = requireText('message', body.text);
  const otherId = await requirePartner(hena, viewer, id);
  const { chat_id: existing } = await findRelation(hena, hena.db, viewer, otherId);
  const { chatId, opened, lines } = existing
    ? { chatId: existing }
    : await openChat(hena, viewer, otherId, text, body.client_id);

  if (!opened) {
    const { message } = await sendMessage(hena, viewer, chatId, body);
    // Only a retry is the first message, and the first try may have died before it told anyone.
    if (message.seq === 1) hena.live.toUser(otherId, 'inbox:changed');
    return { chat: await readChat(hena, viewer.id, chatId), message };
  }
  const chat = await announceChat(hena, chatId, viewer.id, otherId);
  announceEnded(hena, { lines, chats: [] });
  return { chat, message: chat.last_message };
}
