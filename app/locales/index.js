// Hermes has no Intl.PluralRules, which Arabic's six plural forms need.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import ar from './ar';
import en from './en';

export const LANGUAGE_NAMES = { en: 'English', ar: 'العربية' };
export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

export const directionOf = (language) => (language === 'ar' ? 'rtl' : 'ltr');

i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const i18n = i18next;

/** For code outside components, which use `useTranslation` so that they follow a change of language. */
export const t = (key, values) => i18next.t(key, values);
