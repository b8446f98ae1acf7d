import { createSignal } from '../../rules/signal';
import { api } from '../services/api';
import { atServerTime, serverNow } from '../services/clock';
import * as changes from '../utils/inboxChanges';
import { createAccountStore } from './accountStore';
import { createLiveCopy } from './syncing';

/** `GET /inbox`, kept live. It holds lines and previews, so it is never written to storage. */
export const useInbox = createAccountStore(() => ({ ...changes.EMPTY_INBOX, loaded: false, failure: null }));

export const useWaitingCount = () => useInbox(changes.waitingCount);

export const { change: changeInbox, refresh: refreshInbox } = createLiveCopy({
  fetchCopy: async () => ({ ...(await api.get('/inbox')), loaded: true, failure: null }),
  read: useInbox.getState,
  write: (inbox) => useInbox.setState(changes.removeExpired(inbox, serverNow())),
  onRefused: (failure) => useInbox.setState({ failure }),
});

const gone = createSignal();

/** Calls back with the id of each line or chat that leaves the inbox, for whatever reason. What it owned must go too. */
export const onConversationGone = gone.listen;

const eraseExpired = () => useInbox.setState((inbox) => changes.removeExpired(inbox, serverNow()));

let cancelErasure;

// One timer, aimed at the soonest deadline, so that erasure needs no word from the server.
useInbox.subscribe((inbox, before) => {
  cancelErasure?.();
  const deadline = changes.soonestDeadline(inbox);
  cancelErasure = deadline === Infinity ? null : atServerTime(deadline, eraseExpired);

  const kept = new Set([...inbox.openers, ...inbox.chats].map(({ id }) => id));
  for (const { id } of [...before.openers, ...before.chats]) if (!kept.has(id)) gone.announce(id);
});

/** Takes a row away once the server has, or if the server no longer has it either. */
async function removeRow(request, edit) {
  await request.catch((refusal) => {
    if (refusal.status !== 404 && refusal.status !== 410) throw refusal;
  });
  changeInbox(edit);
}

export const declineLine = (id) => removeRow(api.post(`/openers/${id}/decline`), changes.removeItem('openers', id));

export const deleteLine = (id) => removeRow(api.delete(`/openers/${id}`), changes.removeItem('openers', id));

export const deleteChat = (id) =>
  removeRow(api.delete(`/chats/${id}`), (inbox) =>
    changes.removeItem('ended_chats', id)(changes.removeItem('chats', id)(inbox)),
  );

export async function unmatch(matchId) {
  await removeRow(api.delete(`/matches/${matchId}`), changes.removeItem('matches', matchId));
  await refreshInbox();
}
