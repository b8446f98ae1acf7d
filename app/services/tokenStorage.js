import * as SecureStore from 'expo-secure-store';

const KEY = 'hena.sign-in';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** `{ token, userId }`, or null. A keystore that can no longer decrypt its entry means signing in again. */
export const readSignIn = () => SecureStore.getItemAsync(KEY, OPTIONS).then(JSON.parse, () => null);

export const saveSignIn = (signIn) => SecureStore.setItemAsync(KEY, JSON.stringify(signIn), OPTIONS);

export const forgetSignIn = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
