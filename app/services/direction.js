import { reloadAppAsync } from 'expo';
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
  if (restart && I18nManager.isRTL !== rtl) await reloadAppAsync('The language changed direction');
}
