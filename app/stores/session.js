import { create } from 'zustand';
import { api, ignoreRefusal, onRefusal, setBearer } from '../services/api';
import { cachedUser, cachedWall } from '../services/cache';
import { onServerEvent } from '../services/realtime';
import { forgetSignIn, readSignIn, saveSignIn } from '../services/tokenStorage';
import { clearAccountStores } from './accountStore';
import { loadConfig, useConfig } from './config';
import { notify } from './notice';

const SIGNED_OUT = { token: null, user: null, underAge: false, known: false };

/** `user` is the API's own-user object. `known` is false while a stored token's account has yet to be fetched. */
export const useSession = create(() => SIGNED_OUT);

/** Which set of screens this session may see. */
export function stageOf({ token, user, underAge, known }) {
  if (!token) return 'signedOut';
  if (!known) return 'unknown';
  if (underAge) return 'underAge';
  if (!user) return 'onboarding';
  return user.status === 'suspended' ? 'suspended' : 'active';
}

function dropAccountData() {
  clearAccountStores();
  cachedWall.drop();
}

const storeToken = (token, user) => saveSignIn({ token, userId: user?.id }, { perTab: useConfig.getState().demo });

function setAccount({ user, under_age = false }) {
  if (user?.status === 'suspended') dropAccountData();
  useSession.setState({ user, underAge: under_age, known: true });
  if (user) cachedUser.write(user.id, user);
}

async function endSession() {
  setBearer(null);
  useSession.setState(SIGNED_OUT);
  dropAccountData();
  await Promise.all([forgetSignIn(), cachedUser.drop()]);
}

export const refreshAccount = () => api.get('/me').then(setAccount);
export const refreshAccountQuietly = () => useSession.getState().token && refreshAccount().catch(ignoreRefusal);

/** Picks up the last sign-in from the device alone, so that a returning user waits for no request. */
export async function restoreSession() {
  const stored = await readSignIn();
  if (!stored) return;
  const user = await cachedUser.read(stored.userId);
  setBearer(stored.token);
  useSession.setState({ token: stored.token, user, known: Boolean(user) });
}

export const requestLink = (email) => api.post('/auth/email', { email });

export async function signInWithLink(linkToken) {
  await loadConfig();
  const { token, user, under_age } = await api.post('/auth/verify', { token: linkToken });
  if (useSession.getState().token) await signOut();
  await storeToken(token, user);
  setBearer(token);
  useSession.setState({ token, user, underAge: under_age, known: true });
  if (user) cachedUser.write(user.id, user);
}

export async function createProfile(profile) {
  await loadConfig();
  const { user } = await api.post('/me', profile);
  await storeToken(useSession.getState().token, user);
  setAccount({ user });
}

export const updateProfile = (changes) => api.patch('/me', changes).then(setAccount);

/** Leaves this device at once, even offline; the server is told if it can be reached. */
export async function signOut() {
  api.post('/auth/sign-out').catch(ignoreRefusal);
  await endSession();
}

export async function deleteAccount() {
  // The server closes the account's sockets before it answers, so the session may have ended already.
  await api.post('/deletion').catch((refusal) => {
    if (useSession.getState().token) throw refusal;
  });
  await endSession();
}

onRefusal(({ code, message }) => {
  if (code === 'signed_out' && useSession.getState().token) {
    endSession();
    notify(message, { icon: 'log-in' });
  }
  if (code === 'under_age') useSession.setState({ underAge: true });
  if (code === 'suspended' || code === 'profile_exists') refreshAccountQuietly();
});
onServerEvent('account:changed', refreshAccountQuietly);
onServerEvent('dismissed', refreshAccountQuietly);
