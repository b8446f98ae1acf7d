import { getLocales } from 'expo-localization';

/** Codes such as 'ar', the most wanted first. */
export const deviceLanguages = () => getLocales().map((locale) => locale.languageCode);
