import { useTranslation } from 'react-i18next';
import { directionOf } from '../locales';

/** 'rtl' or 'ltr', by the app's language. */
export const useDirection = () => directionOf(useTranslation().i18n.language);
