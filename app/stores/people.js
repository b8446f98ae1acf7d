import { api } from '../services/api';
import { removePerson, removeSuperLike } from '../utils/inboxChanges';
import { createAccountStore } from './accountStore';
import { dropDraft } from './drafts';
import { useHere } from './here';
import { changeInbox, refreshInbox } from './inbox';
import { createLiveCopy } from './syncing';

const UNLOADED = { cards: null, failure: null };

/** When the next super like can be spent, or null if now. */
export const useNextSuperLike = createAccountStore(() => ({ at: null }));

/** Cards already dealt keep their places, so that the deck does not reshuffle under a thumb. */
function inDealtOrder(dealt, fetched) {
  const places = new Map(dealt?.map(({ id }, place) => [id, place]));
  const placeOf = ({ id }) => places.get(id) ?? places.size;
  return [...fetched].sort((a, b) => placeOf(a) - placeOf(b));
}

const venueId = () => useHere.getState().venue?.id;

function createDeck(route) {
  const useCards = createAccountStore(() => UNLOADED);
  let holders = 0;
  const reset = () => useCards.setState(UNLOADED);

  async function fetchCopy() {
    const askedFor = venueId();
    if (!askedFor) return null;
    const { people, super_like_at } = await api.get(`/venues/${askedFor}/${route}`);
    if (super_like_at !== undefined) useNextSuperLike.setState({ at: super_like_at });
    return holders > 0 && askedFor === venueId() ? inDealtOrder(useCards.getState().cards, people) : null;
  }

  const { change, refresh } = createLiveCopy({
    fetchCopy,
    read: () => useCards.getState().cards,
    write: (cards) => useCards.setState(cards ? { cards, failure: null } : { cards }),
    onRefused: (failure) => useCards.setState({ failure }),
  });

  useHere.subscribe((now, before) => now.venue?.id !== before.venue?.id && reset());

  return {
    useCards,
    refresh,
    /** Keeps the cards until the returned function is called. When no screen holds them, the next deals afresh. */
    hold() {
      holders += 1;
      return () => --holders === 0 && reset();
    },
    update: (id, fields) =>
      change((cards) => cards && cards.map((card) => (card.id === id ? { ...card, ...fields } : card))),
    remove: (id) => change((cards) => cards && cards.filter((card) => card.id !== id)),
  };
}

/** Everyone who has been at this venue lately, nearest first. */
export const peopleDeck = createDeck('people');

/** Those here now who are not yet liked or passed. */
export const matchDeck = createDeck('match-deck');

export async function setFollowing(personId, following) {
  peopleDeck.update(personId, { following });
  try {
    await api[following ? 'put' : 'delete'](`/follows/${personId}`);
    peopleDeck.update(personId, { following });
  } catch (refusal) {
    peopleDeck.update(personId, { following: !following });
    throw refusal;
  }
}

/** `kind` is 'like', 'super' or 'pass'. Resolves with the match, if this made one. */
export async function sendLike(personId, kind) {
  const { match, super_like_at } = await api.post('/likes', { to_id: personId, kind }).catch((refusal) => {
    if (refusal.code === 'super_like_spent') useNextSuperLike.setState({ at: refusal.details.retry_at });
    if (refusal.code === 'person_unavailable') matchDeck.remove(personId);
    throw refusal;
  });
  useNextSuperLike.setState({ at: super_like_at });
  peopleDeck.update(personId, { my_like: kind });
  matchDeck.remove(personId);
  changeInbox(removeSuperLike(personId));
  if (match) refreshInbox();
  return match;
}

/** Takes a blocked person off every open screen without waiting for the server's word. */
export function forgetPerson(personId) {
  peopleDeck.remove(personId);
  matchDeck.remove(personId);
  changeInbox(removePerson(personId));
  dropDraft(personId);
}
