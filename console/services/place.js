// The tab is in the address, and what is open inside it is in the history entry, so that Back and reload both work.
import { useSyncExternalStore } from 'react';
import { createSignal } from '../../rules/signal.js';

const NOTHING_OPEN = {};

const { announce, listen } = createSignal();
window.addEventListener('popstate', announce);

export const useTab = () => useSyncExternalStore(listen, () => window.location.hash.slice(1));
export const usePlace = () => useSyncExternalStore(listen, () => window.history.state ?? NOTHING_OPEN);

/** Opens something that Back closes, in this tab or at another `address`. */
export function open(place, address) {
  window.history.pushState({ ...place, openedAt: Date.now() }, '', address);
  window.scrollTo(0, 0);
  announce();
}

export const goBack = () => window.history.back();

/** Keeps something, such as a search, with the current entry. */
export function remember(more) {
  window.history.replaceState({ ...window.history.state, ...more }, '');
  announce();
}
