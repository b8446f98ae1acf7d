import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

/** A web page cannot open its browser's settings. */
export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

export const openAppSettings = () => Linking.openSettings();

/** The phone's own location switch. iOS lets an app open only its own page. */
export const openLocationSwitch = () =>
  Platform.OS === 'android' ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : openAppSettings();
