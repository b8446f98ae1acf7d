import { create } from 'zustand';
import { createSignal } from '../../rules/signal';

const signedOut = createSignal();

/** Calls back when the account goes: sign-out, an expired token, suspension, deletion or another sign-in. */
export const onSignOut = signedOut.listen;
export const clearAccountStores = signedOut.announce;

/** Like zustand's `create`, for state that belongs to the account: it returns to its first value on sign-out. */
export function createAccountStore(initialise) {
  const store = create(initialise);
  onSignOut(() => store.setState(store.getInitialState(), true));
  return store;
}
