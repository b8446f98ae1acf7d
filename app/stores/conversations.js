import { stopAll } from '../../rules/signal';
import { onForegroundChange } from '../services/foreground';
import { onBackOnline } from '../services/network';
import { Push } from '../services/push';
import { onServerEvent } from '../services/realtime';
import { addChat, addOpener, deadlineOf, findById, findWith, readUpTo } from '../utils/inboxChanges';
import { closeChat, receiveMessage, syncThreads } from './chat';
import { changeInbox, onConversationGone, refreshInbox, useInbox } from './inbox';
import { watchReminders } from './reminders';
import { onSafetyChange } from './safety';

const inInbox = (list, id) => findById(useInbox.getState()[list], id);

/** Only for what is in the inbox, so nothing that has ended or was deleted for me can ring. */
function raise(kind, conversation, more) {
  if (conversation) Push.raise({ kind, id: conversation.id, until: deadlineOf(conversation), ...more });
}

function onOpener({ opener }) {
  const known = inInbox('openers', opener.id);
  changeInbox(addOpener(opener));
  if (!known && !opener.mine) raise('line', inInbox('openers', opener.id));
}

function onChatOpened({ chat }) {
  const known = inInbox('chats', chat.id);
  const line = findWith(useInbox.getState().openers, chat.person.id);
  changeInbox(addChat(chat));
  if (known || chat.last_message?.mine) return;
  raise(chat.origin === 'opener' ? 'answer' : 'message', inInbox('chats', chat.id), { openerId: line?.id });
}

function onMessage({ chat_id, message }) {
  const chat = inInbox('chats', chat_id);
  receiveMessage(chat_id, message);
  // An event was missed, so the row or its unread count is too.
  if (!chat || message.seq > chat.last_seq + 1) refreshInbox();
  if (chat && !message.mine && message.seq > chat.last_seq) raise('message', inInbox('chats', chat_id));
}

const catchUp = () => Promise.all([refreshInbox(), syncThreads()]);

/** Keeps the inbox, open threads and notifications in step with the server. Returns how to stop. */
export function watchConversations() {
  const stops = [
    onServerEvent('opener:new', onOpener),
    onServerEvent('chat:opened', onChatOpened),
    onServerEvent('chat:message', onMessage),
    onServerEvent('chat:read', ({ chat_id, seq }) => changeInbox(readUpTo(chat_id, seq))),
    onServerEvent('chat:ended', ({ chat_id }) => closeChat(chat_id)),
    onServerEvent('inbox:changed', refreshInbox),
    onServerEvent('connect', catchUp),
    onBackOnline(catchUp),
    onForegroundChange((shown) => shown && catchUp()),
    onSafetyChange(refreshInbox),
    onConversationGone(Push.withdraw),
    watchReminders(),
    Push.withdrawAll,
  ];
  // What an earlier run left behind may speak of a chat that has since been erased.
  Push.withdrawAll();
  refreshInbox();
  return stopAll(stops);
}
