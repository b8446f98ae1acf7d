import { findById, findWith } from '../utils/inboxChanges';
import { refreshInbox, useInbox } from './inbox';
import { peopleDeck } from './people';

/** Fetches again whatever shows this person, for a photo whose link has expired, and resolves to the photo afresh. */
export async function renewPhotoOf({ id }) {
  await Promise.all([peopleDeck.refresh(), refreshInbox()]);
  const { super_likes, openers, matches } = useInbox.getState();
  const inInbox = findWith([...super_likes, ...openers, ...matches], id)?.person;
  return (inInbox ?? findById(peopleDeck.useCards.getState().cards ?? [], id))?.photo;
}
