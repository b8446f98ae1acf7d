import * as Linking from 'expo-linking';
import { SERVER_URL } from './serverUrl';

/**
 * How React Navigation hears of links on a phone. Its own reader gives up after 150 ms, which a cold start on a slow
 * phone can miss.
 */
export const incomingLinks = {
  prefixes: ['hena://', SERVER_URL],
  getInitialURL: () => Linking.getLinkingURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

/** From the browser to the installed app. */
export const openLinkInApp = (token) => Linking.openURL(`hena://sign-in?token=${encodeURIComponent(token)}`);

/** Resolves to false on a phone without a mail app. */
export const writeEmailTo = (address) =>
  Linking.openURL(`mailto:${address}`).then(
    () => true,
    () => false,
  );
