import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

// Android has one flag for both, so there the screen cannot be captured either.
const { hide, show } = Platform.select({
  ios: {
    hide: () => ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR),
    show: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  android: {
    hide: () => ScreenCapture.preventScreenCaptureAsync(),
    show: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});

let hidden = false;

/** The system keeps a picture of the last screen for its app switcher, which would outlive a chat. */
export function hideFromAppSwitcher(wanted) {
  if (wanted === hidden) return;
  hidden = wanted;
  (wanted ? hide : show)().catch((error) => console.warn(`The app switcher was not told: ${error.message}`));
}
