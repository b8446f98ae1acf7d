import { createAccountStore } from './accountStore';
import { onConversationGone } from './inbox';

/** By chat id, the names of the quiet notices that have been closed, so that they stay closed on the next visit. */
export const useDismissedNotices = createAccountStore(() => ({}));

export const dismissChatNotice = (chatId, name) =>
  useDismissedNotices.setState((chats) => ({ [chatId]: { ...chats[chatId], [name]: true } }));

onConversationGone((id) => useDismissedNotices.setState(({ [id]: gone, ...kept }) => kept, true));
