/** Changes to the inbox as pure functions. Each may be applied twice, or to a reply that already holds it. */
export const EMPTY_INBOX = { super_likes: [], openers: [], chats: [], ended_chats: [], matches: [] };

export const findById = (list, id) => list.find((item) => item.id === id);
export const findWith = (list, personId) => list.find((item) => item.person.id === personId);

const without = (list, id) => list.filter((item) => item.id !== id);
const notWith = (list, personId) => list.filter((item) => item.person.id !== personId);
const changeChat = (inbox, chatId, change) => ({
  ...inbox,
  chats: inbox.chats.map((chat) => (chat.id === chatId ? change(chat) : chat)),
});

export const addOpener = (opener) => (inbox) =>
  findWith(inbox.chats, opener.person.id)
    ? inbox
    : { ...inbox, openers: [opener, ...without(inbox.openers, opener.id)] };

/** A pair has a line or a chat, never both, so the chat takes the place of the line that it answers. */
export const addChat = (chat) => (inbox) => ({
  ...inbox,
  openers: notWith(inbox.openers, chat.person.id),
  chats: findById(inbox.chats, chat.id) ? inbox.chats : [chat, ...inbox.chats],
});

export const addMessage = (chatId, message) => (inbox) =>
  changeChat(inbox, chatId, (chat) =>
    message.seq <= chat.last_seq
      ? chat
      : { ...chat, last_seq: message.seq, last_message: message, unread: chat.unread + (message.mine ? 0 : 1) },
  );

export const readUpTo = (chatId, seq) => (inbox) =>
  changeChat(inbox, chatId, (chat) => ({ ...chat, unread: Math.min(chat.unread, Math.max(0, chat.last_seq - seq)) }));

export const removeItem = (list, id) => (inbox) => ({ ...inbox, [list]: without(inbox[list], id) });

export const removeSuperLike = (personId) => (inbox) => ({
  ...inbox,
  super_likes: notWith(inbox.super_likes, personId),
});

/** A chat that ends early leaves a nameless row, from which it can be reported until its time is up. */
function endChats(inbox, isEnded) {
  const rows = inbox.chats.filter(isEnded).map(({ id, ends_at }) => ({ id, ends_at, reported: false }));
  return {
    ...inbox,
    chats: inbox.chats.filter((chat) => !isEnded(chat)),
    ended_chats: [...rows, ...inbox.ended_chats],
  };
}

export const endChat = (chatId) => (inbox) => endChats(inbox, (chat) => chat.id === chatId);

export const removePerson = (personId) => (inbox) => ({
  ...endChats(inbox, (chat) => chat.person.id === personId),
  super_likes: notWith(inbox.super_likes, personId),
  openers: notWith(inbox.openers, personId),
  matches: notWith(inbox.matches, personId),
});

export const awaitsMyAnswer = (opener) => !opener.mine && !opener.reported;

/** The waiting line to deal with before writing to someone. A match need not wait for an answer to their own. */
export function lineInTheWay({ openers, matches }, personId) {
  const opener = findWith(openers, personId);
  return opener?.mine && findWith(matches, personId) ? undefined : opener;
}

export const deadlineOf = (item) => Date.parse(item.expires_at ?? item.ends_at);

export function removeExpired(inbox, now) {
  const alive = (list) => {
    const kept = list.filter((item) => deadlineOf(item) > now);
    return kept.length === list.length ? list : kept;
  };
  return { ...inbox, openers: alive(inbox.openers), chats: alive(inbox.chats), ended_chats: alive(inbox.ended_chats) };
}

/** Infinity when nothing in the inbox runs out. */
export const soonestDeadline = ({ openers, chats, ended_chats }) =>
  Math.min(...[...openers, ...chats, ...ended_chats].map(deadlineOf));

/** How many rows want attention. Only its owner ever sees this number. */
export const waitingCount = ({ super_likes, openers, chats }) =>
  super_likes.length + openers.filter(awaitsMyAnswer).length + chats.filter((chat) => chat.unread > 0).length;
