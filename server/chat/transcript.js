// What a report copies from a conversation. Unlike every other reader, this may look into one that was ended early.
import { EVIDENCE_MESSAGES_BEFORE } from '../../rules/limits.js';
import { unseal } from '../platform/cipher.js';
import { iso } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/refusal.js';
import { requireChatOrEnded } from './chats.js';

const LARGEST_SEQ = 2 ** 31 - 1;

const findMessage = statement((q, $) =>
  q.selectFrom('messages').select(['chat_id', 'seq', 'sender_id']).where('id', '=', $.id),
);
const findUpTo = statement((q, $) =>
  q
    .selectFrom('messages')
    .select(['sender_id', 'sealed', 'sent_at'])
    .where('chat_id', '=', $.chatId)
    .where('seq', '<=', $.seq)
    .orderBy('seq', 'desc')
    .limit(EVIDENCE_MESSAGES_BEFORE + 1),
);
const findLine = statement((q, $) =>
  q
    .selectFrom('openers')
    .select(['from_id as sender_id', 'sealed', 'sent_at'])
    .where('id', '=', $.id)
    .where((eb) => eb('from_id', '=', $.viewerId).or('to_id', '=', $.viewerId))
    .where('sealed', 'is not', null)
    .where('expires_at', '>', $.now),
);

const copy = (rows, key, viewerId) =>
  rows.map((row) => ({
    from: row.sender_id === viewerId ? 'reporter' : 'subject',
    text: unseal(key, row.sealed),
    sent_at: iso(row.sent_at),
  }));

/** The other person and the chat's last messages, up to `seq`. */
export async function copyChat(hena, viewerId, chatId, seq = LARGEST_SEQ) {
  const { chat, key } = await requireChatOrEnded(hena, viewerId, chatId);
  const rows = await hena.db.all(findUpTo, { chatId, seq });
  return { authorId: chat.other_id, messages: copy(rows.reverse(), key, viewerId) };
}

/** The author of a message, or of a line still waiting, and that text with the ones before it. */
export async function copyMessage(hena, viewerId, id) {
  const message = await hena.db.one(findMessage, { id });
  if (message)
    return { ...(await copyChat(hena, viewerId, message.chat_id, message.seq)), authorId: message.sender_id };

  const line = await hena.db.one(findLine, { id, viewerId, now: hena.clock.now() });
  const key = line && (await hena.keys.get(id));
  if (!key) throw new Refusal('chat_gone');
  return { authorId: line.sender_id, messages: copy([line], key, viewerId) };
}
