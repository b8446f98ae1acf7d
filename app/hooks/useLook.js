import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { LOOKS } from '../constants/look';

export const LookContext = createContext(LOOKS.day);

/** The day or night tokens: `{ night, colors, card, floating, glow }`. */
export const useLook = () => useContext(LookContext);

/** Makes a hook that gives these styles in the current look, built once for day and once for night. */
export function themed(describe) {
  const sheets = new Map();
  return function useThemed() {
    const look = useLook();
    if (!sheets.has(look)) sheets.set(look, StyleSheet.create(describe(look)));
    return sheets.get(look);
  };
}
