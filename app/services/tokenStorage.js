import * as SecureStore from 'expo-secure-store';

const KEY = 'hena.sign-in';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const warn = (error) => console.warn(`The keystore is not usable: ${error.message}`);

/** `{ token, userId }`, or null. A keystore that can no longer decrypt its entry means signing in again. */
export const readSignIn = () => SecureStore.getItemAsync(KEY, OPTIONS).then(JSON.parse, () => null);

/** The link is spent by now, so where the keystore refuses, the sign-in goes on and lasts until the app closes. */
export const saveSignIn = (signIn) => SecureStore.setItemAsync(KEY, JSON.stringify(signIn), OPTIONS).catch(warn);

export const forgetSignIn = () => SecureStore.deleteItemAsync(KEY, OPTIONS).catch(warn);
