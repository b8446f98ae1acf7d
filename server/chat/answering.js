import { CHAT_LIFE, DAY } from '../../rules/limits.js';
import { seal } from '../platform/cipher.js';
import { statement } from '../platform/database/statement.js';
import { Refusal, requireText } from '../platform/refusal.js';
import { announceChat, createChat, readChat } from './chats.js';
import { findRepeatedMessage, insertMessage } from './messages.js';
import { requireAnswerable, requireOpener } from './openers.js';

const markAnswered = statement((q, $) =>
  q
    .updateTable('openers')
    .set({ state: 'answered', sealed: null, chat_id: $.chatId, due_at: $.dueAt })
    .where('id', '=', $.id)
    .where('state', '=', 'pending'),
);

/** Opens the three-hour chat. It inherits the line's key, and the line and its answer are its first two messages. */
export async function answerOpener(hena, viewer, id, body) {
  const text = requireText('message', body.text);
  const { from_id: senderId } = await requireOpener(hena.db, viewer.id, id);
  const key = await hena.keys.get(id);

  const { chatId, repeated } = await hena.db.transaction([viewer.id, senderId], async (tx) => {
    const now = hena.clock.now();
    const line = await requireOpener(tx, viewer.id, id);
    const answer = { chat_id: line.chat_id, sender_id: viewer.id, client_id: body.client_id };
    if (await findRepeatedMessage(tx, answer)) return { chatId: line.chat_id, repeated: true };
    requireAnswerable(line, viewer.id, now);
    if (line.declined) throw new Refusal('opener_declined');

    const chat = { key_id: id, origin: 'opener', opened_at: now, ends_at: now + CHAT_LIFE };
    answer.chat_id = await createChat(tx, chat, viewer.id, senderId, 2);
    // In the last instant the jobs, which take no locks, may have claimed the line or its key first.
    const inTime =
      key &&
      (await hena.keys.keepUntil(tx, id, chat.ends_at)) &&
      (await tx.run(markAnswered, { id, chatId: answer.chat_id, dueAt: line.sent_at + DAY }));
    if (!inTime) throw new Refusal('opener_lapsed');

    // The first message keeps the line's id, so that a report of the line covers it too.
    await insertMessage(tx, { ...line, chat_id: answer.chat_id, seq: 1, sender_id: senderId });
    await insertMessage(tx, { ...answer, seq: 2, sealed: seal(key, text), sent_at: now });
    return { chatId: answer.chat_id };
  });
  if (!repeated) return { chat: await announceChat(hena, chatId, viewer.id, senderId) };
  const chat = await readChat(hena, viewer.id, chatId);
  // The first try may have died before it told anyone.
  hena.live.toUser(senderId, 'inbox:changed');
  return { chat };
}
