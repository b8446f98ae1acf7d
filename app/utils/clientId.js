import { getRandomBytes } from 'expo-crypto';

/** A UUID for `client_id`. Browsers withhold randomUUID from plain http, which a demo on the local network uses. */
export function newClientId() {
  const hex = Array.from(getRandomBytes(15), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
