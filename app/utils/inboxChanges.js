/** Changes to the inbox as pure functions. Each may be applied twice, or to a reply that already holds it. */
export const EMPTY_INBOX = { super_likes: [], openers: [], chats: [], ended_chats: [], matches: [] };

const without = (list, id) => list.filter((item) => item.id !== id);
const notWith = (list, personId) => list.filter((item) => item.person.id !== personId);
const changeChat = (inbox, chatId, change) => ({
  ...inbox,
  chats: inbox.chats.map((chat) => (chat.id === chatId ? change(chat) : chat)),
});

export const addOpener = (opener) => (inbox) => ({
  ...inbox,
  openers: [opener, ...without(inbox.openers, opener.id)],
});

/** A pair has a line or a chat, never both, so the chat takes the place of the line that it answers. */
export const addChat = (chat) => (inbox) => ({
  ...inbox,
  openers: notWith(inbox.openers, chat.person.id),
  chats: inbox.chats.some(({ id }) => id === chat.id) ? inbox.chats : [chat, ...inbox.chats],
});

export const addMessage = (chatId, message) => (inbox) =>
  changeChat(inbox, chatId, (chat) =>
    message.seq <= chat.last_seq
      ? chat
      : { ...chat, last_seq: message.seq, last_message: message, unread: message.mine ? 0 : chat.unread + 1 },
  );

export const readUpTo = (chatId, seq) => (inbox) =>
  changeChat(inbox, chatId, (chat) => ({ ...chat, unread: Math.min(chat.unread, Math.max(0, chat.last_seq - seq)) }));

export const removeItem = (list, id) => (inbox) => ({ ...inbox, [list]: without(inbox[list], id) });

export const removeSuperLike = (personId) => (inbox) => ({
  ...inbox,
  super_likes: notWith(inbox.super_likes, personId),
});

export const removePerson = (personId) => (inbox) => ({
  ...inbox,
  super_likes: notWith(inbox.super_likes, personId),
  openers: notWith(inbox.openers, personId),
  chats: notWith(inbox.chats, personId),
  matches: notWith(inbox.matches, personId),
});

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
  super_likes.length +
  openers.filter((opener) => !opener.mine && !opener.reported).length +
  chats.filter((chat) => chat.unread > 0).length;
