import { newClientId } from '../utils/clientId';
import { createAccountStore } from './accountStore';
import { onConversationGone } from './inbox';

/** Unsent words, in memory only, under the id of their post, chat or line or, before either exists, their person. */
export const useDrafts = createAccountStore(() => ({}));

export const useDraft = (id) => useDrafts((drafts) => drafts[id]?.text ?? '');

const draftOf = (id) => useDrafts.getState()[id]?.text ?? '';

/** A comment's draft also holds `anonymous` and `parentId`. Any change makes it a new write to the server. */
export const editDraft = (id, changes) =>
  useDrafts.setState((drafts) => ({ [id]: { ...drafts[id], ...changes, clientId: undefined } }));

export const setDraft = (id, text) => editDraft(id, { text });

export const dropDraft = (id) => useDrafts.setState(({ [id]: dropped, ...kept }) => kept, true);

/** The same `client_id` until the words change, so that sending them again cannot double them. */
export function clientIdOfDraft(id) {
  const { clientId = newClientId(), ...draft } = useDrafts.getState()[id];
  useDrafts.setState({ [id]: { ...draft, clientId } });
  return clientId;
}

/** Carries words over to a line or chat that has appeared, unless they are the very words that started it. */
export function moveDraft(personId, conversation) {
  const draft = useDrafts.getState()[personId];
  const alreadySent = draft?.clientId && conversation.mine !== false;
  if (draft && !alreadySent && !draftOf(conversation.id)) setDraft(conversation.id, draft.text);
  dropDraft(personId);
}

onConversationGone(dropDraft);
