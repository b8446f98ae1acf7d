import { I18nManager } from 'react-native';
import { directionOf } from '../locales';

export async function applyDirection(language) {
  const dir = directionOf(language);
  Object.assign(document.documentElement, { lang: language, dir });
  // React Native for Web leaves this unset, and libraries read it to mirror themselves.
  I18nManager.isRTL = dir === 'rtl';
}
