import axios from 'axios';
import 'react-native-gesture-handler/jestSetup';
import { resetPhone } from './phone';
import { adapter, resetServer } from './server';

jest.mock('socket.io-client', () => require('./socket'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
// Metro bundles the source. The compiled copy that Jest would pick hides its worklets from Babel.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { scheme: 'hena', extra: { serverUrl: 'https://hena.test' } } },
}));
jest.mock('expo-location', () => require('./phone').location);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-screen-capture', () => require('./phone').screenCapture);
jest.mock('expo-linking', () => require('./phone').linking);
jest.mock('expo-localization', () => require('./phone').localization);
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

axios.defaults.adapter = adapter;
beforeEach(resetServer);
beforeEach(resetPhone);
