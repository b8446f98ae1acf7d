import Constants from 'expo-constants';

/** The HENA_URL setting that the app was built with. In development: a demo on the computer that serves the code. */
export const SERVER_URL =
  Constants.expoConfig.extra?.serverUrl ?? `http://${Constants.expoConfig.hostUri?.split(':')[0] ?? 'localhost'}:3000`;
