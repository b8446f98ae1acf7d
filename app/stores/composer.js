import { createSignal } from '../../rules/signal';
import { api } from '../services/api';
import { uploadPhoto } from '../services/photos';
import { newClientId } from '../utils/clientId';
import { readText } from '../utils/text';
import { createAccountStore } from './accountStore';
import { useHere } from './here';
import { addPost } from './wall';

/**
 * The post being written. It outlasts a failure and the composer's closing, in memory, but does not follow its writer
 * to another venue. `clientId` and `photoId` are what a retry repeats, so that it cannot post twice.
 */
export const useComposer = createAccountStore(() => ({
  venueId: null,
  text: '',
  photo: null,
  anonymous: false,
  promptId: null,
  clientId: null,
  photoId: null,
}));

const posted = createSignal();

export const onPosted = posted.listen;

const clearDraft = () => useComposer.setState(useComposer.getInitialState(), true);

useHere.subscribe(({ venue }) => {
  const { venueId } = useComposer.getState();
  if (venue && venueId && venue.id !== venueId) clearDraft();
});

/** A changed draft is a new post to the server. */
export function changeDraft(changes) {
  const venueId = useHere.getState().venue?.id ?? useComposer.getState().venueId;
  useComposer.setState({ ...changes, venueId, clientId: null, photoId: null });
}

export async function postDraft({ venueId, promptId, onProgress }) {
  const draft = useComposer.getState();
  const clientId = draft.clientId ?? newClientId();
  const photoId = draft.photo && (draft.photoId ?? (await uploadPhoto(draft.photo, onProgress)));
  useComposer.setState({ clientId, photoId });
  try {
    const { post } = await api.post('/posts', {
      venue_id: venueId,
      text: readText('post', draft.text).text || undefined,
      photo_id: photoId ?? undefined,
      prompt_id: promptId ?? undefined,
      anonymous: draft.anonymous,
      client_id: clientId,
    });
    addPost(post);
  } catch (refusal) {
    if (refusal.code !== 'photo_unusable' || !draft.photoId) throw refusal;
    // An upload is kept for an hour only.
    useComposer.setState({ photoId: null });
    return postDraft({ venueId, promptId, onProgress });
  }
  clearDraft();
  posted.announce();
}
