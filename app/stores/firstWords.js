import { api } from '../services/api';
import { Push } from '../services/push';
import { addChat, addOpener, findById } from '../utils/inboxChanges';
import { clientIdOfDraft, dropDraft } from './drafts';
import { useHere } from './here';
import { changeInbox, refreshInbox, useInbox } from './inbox';

/** How this person can be written to now. A line or chat that it names is in the inbox, unless deleted for me. */
export async function fetchContact(personId) {
  const contact = await api.get(`/people/${personId}/contact`);
  const { openers, chats } = useInbox.getState();
  const id = contact.chat_id ?? contact.opener_id;
  if (id && !findById([...openers, ...chats], id)) await refreshInbox();
  return contact;
}

export const fetchLine = async (openerId) => (await api.get(`/openers/${openerId}`)).opener;

// Someone who has just written is waiting for a reply, which makes it the moment to ask about notifications.
async function sendDraft(draftId, path, fields) {
  Push.register();
  const reply = await api.post(path, { ...fields, client_id: clientIdOfDraft(draftId) });
  dropDraft(draftId);
  return reply;
}

export async function sendLine(personId, text) {
  const venue_id = useHere.getState().venue?.id;
  const { opener } = await sendDraft(personId, '/openers', { to_id: personId, venue_id, text });
  if (opener.state === 'pending') changeInbox(addOpener(opener));
}

export async function answerLine(openerId, text) {
  const { chat } = await sendDraft(openerId, `/openers/${openerId}/answer`, { text });
  changeInbox(addChat(chat));
}

export async function writeToMatch(personId, matchId, text) {
  const { chat } = await sendDraft(personId, `/matches/${matchId}/messages`, { text });
  changeInbox(addChat(chat));
}

/** Brings back a chat that was deleted for me, without its earlier messages. */
export async function writeToHiddenChat(personId, chatId, text) {
  await sendDraft(personId, `/chats/${chatId}/messages`, { text });
  await refreshInbox();
}
