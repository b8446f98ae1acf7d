import { createContext, useContext } from 'react';

export const DirectionContext = createContext('ltr');

/** 'rtl' or 'ltr', by the app's language. Every text and icon asks, so this is lighter than `useTranslation`. */
export const useDirection = () => useContext(DirectionContext);
