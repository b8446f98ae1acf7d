import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `language` is 'system', 'en' or 'ar'; `theme` is 'system', 'day' or 'night'. Both outlast a sign-out. */
export const usePreferences = create(
  persist(() => ({ language: 'system', theme: 'system' }), {
    name: 'hena.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
