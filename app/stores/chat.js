import { api, ignoreRefusal } from '../services/api';
import { backoff } from '../utils/backoff';
import { newClientId } from '../utils/clientId';
import { addMessage, endChat, findById, readUpTo } from '../utils/inboxChanges';
import { EMPTY_THREAD, hasGap, withMessages, withOutboxStatus, withPage } from '../utils/thread';
import { createAccountStore } from './accountStore';
import { changeInbox, onConversationGone, refreshInbox, useInbox } from './inbox';
import { createSyncer } from './syncing';

const QUIET_RETRIES = 2;

/** The threads of opened chats by chat id, in memory only. A thread exists only while its chat is in the inbox. */
export const useThreads = createAccountStore(() => ({}));

const threadOf = (chatId) => useThreads.getState()[chatId];
const workers = new Map();

// Whatever arrives after the erasure finds no thread and is dropped.
function changeThread(chatId, edit) {
  if (threadOf(chatId)) useThreads.setState({ [chatId]: edit(threadOf(chatId)) });
}

onConversationGone((id) => {
  workers.delete(id);
  useThreads.setState(({ [id]: erased, ...kept }) => kept, true);
});

export function closeChat(chatId) {
  changeInbox(endChat(chatId));
  refreshInbox();
}

async function fetchMissing(chatId) {
  while (threadOf(chatId)) {
    const { messages, next } = await api.get(`/chats/${chatId}/messages`, { after: threadOf(chatId).syncedSeq });
    changeThread(chatId, (thread) => ({
      ...withPage(thread, messages),
      loaded: thread.loaded || !next,
      failure: null,
    }));
    if (!next) return;
  }
}

/** Starts holding a chat's thread, or brings it up to date. */
export async function syncThread(chatId) {
  if (!findById(useInbox.getState().chats, chatId)) return;
  if (!threadOf(chatId)) {
    const onRefused = (failure) =>
      failure.code === 'chat_gone' ? closeChat(chatId) : changeThread(chatId, (thread) => ({ ...thread, failure }));
    workers.set(chatId, { sync: createSyncer(() => fetchMissing(chatId), onRefused), sending: false });
    useThreads.setState({ [chatId]: EMPTY_THREAD });
  }
  await workers.get(chatId).sync();
}

export const syncThreads = () => Promise.all(Object.keys(useThreads.getState()).map(syncThread));

/** Takes in a message from an event or a reply, and fetches any that were missed before it. */
export function receiveMessage(chatId, message) {
  changeThread(chatId, (thread) => withMessages(thread, [message]));
  changeInbox(addMessage(chatId, message));
  if (threadOf(chatId) && hasGap(threadOf(chatId))) syncThread(chatId);
}

const nextToSend = (chatId) => threadOf(chatId)?.outbox.find((entry) => entry.status === 'sending');
const pause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

// One at a time, and a failure holds back the rest, so that they arrive in the order in which they were typed.
async function emptyOutbox(chatId) {
  const worker = workers.get(chatId);
  if (!worker || worker.sending) return;
  worker.sending = true;
  let retries = 0;
  while (workers.get(chatId) === worker && nextToSend(chatId)) {
    const entry = nextToSend(chatId);
    try {
      const { message } = await api.post(`/chats/${chatId}/messages`, { text: entry.text, client_id: entry.client_id });
      receiveMessage(chatId, message);
      retries = 0;
    } catch (refusal) {
      ignoreRefusal(refusal);
      // The socket may have acknowledged the message whose reply was lost.
      if (nextToSend(chatId)?.client_id !== entry.client_id) continue;
      if (refusal.code === 'chat_gone') closeChat(chatId);
      else if (refusal.temporary && retries < QUIET_RETRIES) await pause(backoff(retries++));
      else {
        const reason = refusal.temporary ? null : refusal.message;
        changeThread(chatId, (thread) => withOutboxStatus(thread, 'sending', 'failed', reason));
      }
    }
  }
  worker.sending = false;
}

/** Shows the message at once and sends it. Unsent ones before it are tried again first. */
export function sendMessage(chatId, text) {
  const entry = { client_id: newClientId(), text, mine: true, status: 'sending' };
  changeThread(chatId, (thread) => ({ ...thread, outbox: [...thread.outbox, entry] }));
  return retryUnsent(chatId);
}

export function retryUnsent(chatId) {
  changeThread(chatId, (thread) => withOutboxStatus(thread, 'failed', 'sending'));
  return emptyOutbox(chatId);
}

export const discardUnsent = (chatId, clientId) =>
  changeThread(chatId, (thread) => ({
    ...thread,
    outbox: thread.outbox.filter((entry) => entry.client_id !== clientId),
  }));

export function hideReported(chatId, messageId) {
  const message = findById(threadOf(chatId)?.messages ?? [], messageId);
  if (message) changeThread(chatId, (thread) => withMessages(thread, [{ ...message, text: null, reported: true }]));
}

/** Clears this user's own unread mark. Nothing that the other person can observe changes. */
export async function markRead(chatId, seq) {
  const edit = readUpTo(chatId, seq);
  changeInbox(edit);
  await api.put(`/chats/${chatId}/read`, { seq }).then(() => changeInbox(edit), ignoreRefusal);
}
