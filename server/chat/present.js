import { presentPerson } from '../people/present.js';
import { unseal } from '../platform/cipher.js';
import { iso } from '../platform/clock.js';

/** `row.text` spares decrypting a message that was written a moment ago. */
export function presentMessage(row, key, viewerId) {
  const mine = row.sender_id === viewerId;
  return {
    id: row.id,
    seq: row.seq,
    text: row.reported ? null : (row.text ?? unseal(key, row.sealed)),
    mine,
    client_id: mine ? row.client_id : null,
    sent_at: iso(row.sent_at),
    reported: Boolean(row.reported),
  };
}

export const presentChat = (hena, row, lastMessage) => ({
  id: row.id,
  origin: row.origin,
  person: presentPerson(hena, row),
  opened_at: iso(row.opened_at),
  ends_at: iso(row.ends_at),
  match_id: row.match_id,
  unread: row.unread,
  last_seq: row.last_seq,
  last_message: lastMessage,
  together: Boolean(row.together),
});

export const presentEndedChat = (row) => ({ id: row.id, ends_at: iso(row.ends_at), reported: Boolean(row.reported) });

/** Its sender is never told that a line was declined. */
export function openerState(row, viewerId, now) {
  if (row.declined && row.to_id === viewerId) return 'declined';
  return row.state === 'pending' && row.expires_at <= now ? 'lapsed' : row.state;
}

export const presentOpener = (hena, row, state, key, viewerId) => ({
  id: row.id,
  state,
  text: key && !row.reported ? unseal(key, row.sealed) : null,
  mine: row.from_id === viewerId,
  person: presentPerson(hena, row),
  sent_at: iso(row.sent_at),
  expires_at: iso(row.expires_at),
  chat_id: row.chat_id,
  reported: Boolean(row.reported),
});
