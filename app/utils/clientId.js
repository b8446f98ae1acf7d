import { getRandomBytes } from 'expo-crypto';
import { v4 as uuidFrom } from 'uuid';

/** A UUID for `client_id`. Browsers withhold randomUUID from plain http, which a demo on the local network uses. */
export const newClientId = () => uuidFrom({ random: getRandomBytes(16) });
