import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { SECOND } from '../../rules/limits';

// A read can hang for ever on Android and in browsers.
export const FIX_TIMEOUT = 20 * SECOND;

// `maximumAge` is the browser's option, without which it repeats its first fix.
const READ_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 0 };

// Safari goes on saying that it has not asked, also after a yes.
let browserSaidYes = false;

/** What stands between the app and a precise fix: 'ask', 'denied', 'off' or 'approximate'. Null if nothing does. */
export async function locationObstacle() {
  const { status, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status === 'undetermined') return browserSaidYes ? null : 'ask';
  // Android reports a lapsed "Only this time" as denied.
  if (android && status === 'denied' && canAskAgain) return 'ask';
  // With location switched off for the whole phone, iOS reports the app's permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  if (status !== 'granted') return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : null;
}

/** Shows the system's question, if it may still be asked. Resolves to whether the answer was yes. */
export async function askForLocation() {
  const granted = (await Location.requestForegroundPermissionsAsync()).status === 'granted';
  browserSaidYes = granted && Platform.OS === 'web';
  return granted;
}

/** `{ lat, lng, accuracy, mocked }`, or null if no fix came. */
export function readFix() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT);
    Location.getCurrentPositionAsync(READ_OPTIONS)
      .then(
        ({ coords, mocked }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, mocked }),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer));
  });
}
