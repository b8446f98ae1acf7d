import { AppState, BackHandler, NativeModules, Platform } from 'react-native';

export const CAFE_FIX = { coords: { latitude: 30.0444, longitude: 31.2357, accuracy: 12 } };

const reported = (status, canAskAgain, ios, android) => ({
  status,
  canAskAgain,
  [Platform.OS]: { accuracy: Platform.select({ ios, android }) },
});

/** Each state of the location permission, as expo-location's native code reports it on this platform. */
export const permission = {
  unasked: reported('undetermined', true, 'full', 'none'),
  precise: reported('granted', true, 'full', 'fine'),
  approximate: reported('granted', true, 'reduced', 'coarse'),
  denied: reported('denied', Platform.OS === 'android', 'full', 'none'),
  blocked: reported('denied', false, 'full', 'none'),
  lapsed: reported(Platform.OS === 'android' ? 'denied' : 'undetermined', true, 'full', 'none'),
};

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
    permission: permission.precise,
    permissionAnswer: permission.precise,
    locationOn: true,
    fix: CAFE_FIX,
    keychain: new Map(),
    keystoreBroken: false,
    openingLink: null,
    language: 'en',
  });
  NativeModules.NotifeeApiModule ??= {};
  AppState.currentState = 'active';
  AppState.addEventListener = subscribeTo(appStateListeners);
  BackHandler.addEventListener = subscribeTo(backListeners);
}

export function setAppState(state) {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

/** As in expo-linking, the latest link is also what the next start of the JavaScript finds. */
export function tapLink(url) {
  phone.openingLink = url;
  linkListeners.forEach((listener) => listener({ url }));
}

/** As on Android, the newest listener is asked first. */
export const pressBack = () => [...backListeners].reverse().some((listener) => listener());

export const location = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => phone.permission,
  requestForegroundPermissionsAsync: jest.fn(async () => (phone.permission = await phone.permissionAnswer)),
  hasServicesEnabledAsync: async () => phone.locationOn,
  getCurrentPositionAsync: jest.fn(async () => phone.fix),
};

function openKeychain() {
  if (phone.keystoreBroken) throw new Error('Could not use the keystore');
  return phone.keychain;
}

export const secureStore = {
  getItemAsync: async (key) => openKeychain().get(key) ?? null,
  setItemAsync: async (key, value) => void openKeychain().set(key, value),
  deleteItemAsync: async (key) => void openKeychain().delete(key),
};

const conceal = (concealed) => async () => void (phone.concealed = concealed);

/** Each system has its own way, and the other's throws or leaves the app switcher alone. */
export const screenCapture = Platform.select({
  ios: { enableAppSwitcherProtectionAsync: conceal(true), disableAppSwitcherProtectionAsync: conceal(false) },
  android: { preventScreenCaptureAsync: conceal(true), allowScreenCaptureAsync: conceal(false) },
});

export const linking = {
  getLinkingURL: () => phone.openingLink,
  clearInitialURL: () => (phone.openingLink = null),
  addEventListener: subscribeTo(linkListeners),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
};

export const localization = { getLocales: () => [{ languageCode: phone.language }] };

resetPhone();
