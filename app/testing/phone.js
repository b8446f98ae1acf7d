import { AppState, BackHandler } from 'react-native';

export const CAFE_FIX = { coords: { latitude: 30.0444, longitude: 31.2357, accuracy: 12 } };

/** What the stand-ins for the phone's native modules report. Tests change it freely. */
export const phone = {};

const linkListeners = new Set();
const appStateListeners = new Set();
const backListeners = new Set();

const subscribeTo = (listeners) => (event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function resetPhone() {
  Object.assign(phone, {
    permission: { status: 'granted' },
    permissionAnswer: { status: 'granted' },
    locationOn: true,
    fix: CAFE_FIX,
    keychain: new Map(),
    openingLink: null,
    language: 'en',
  });
  AppState.currentState = 'active';
  AppState.addEventListener = subscribeTo(appStateListeners);
  BackHandler.addEventListener = subscribeTo(backListeners);
}

export function setAppState(state) {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

export const tapLink = (url) => linkListeners.forEach((listener) => listener({ url }));

/** As on Android, the newest listener is asked first. */
export const pressBack = () => [...backListeners].reverse().some((listener) => listener());

export const location = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => phone.permission,
  requestForegroundPermissionsAsync: jest.fn(async () => (phone.permission = phone.permissionAnswer)),
  hasServicesEnabledAsync: async () => phone.locationOn,
  getCurrentPositionAsync: jest.fn(async () => phone.fix),
};

export const secureStore = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const linking = {
  getLinkingURL: () => phone.openingLink,
  addEventListener: subscribeTo(linkListeners),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
};

export const localization = { getLocales: () => [{ languageCode: phone.language }] };

resetPhone();
