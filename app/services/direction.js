import { reloadAppAsync } from 'expo';
import { clearInitialURL } from 'expo-linking';
import { I18nManager } from 'react-native';
import { directionOf } from '../locales';

/**
 * Native views take their direction at launch, so a switch by the user restarts the app. A mismatch found at launch
 * does not: Expo Go forgets the setting and would restart for ever. The root view's own direction covers that run.
 */
export async function applyDirection(language, { restart }) {
  const rtl = directionOf(language) === 'rtl';
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  if (!restart || I18nManager.isRTL === rtl) return;
  // The native side keeps the last link through a restart, which would open a spent sign-in link again.
  clearInitialURL();
  await reloadAppAsync('The language changed direction');
}
