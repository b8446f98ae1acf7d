import { Platform, useWindowDimensions } from 'react-native';

const LARGE_FROM = 1.5;
const USUAL_REM = 16;

let browserScale;

/** Whether the reader's text is so large that decoration beside it should give way. */
export function useLargeText() {
  const { fontScale } = useWindowDimensions();
  if (Platform.OS !== 'web') return fontScale >= LARGE_FROM;
  browserScale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;
  return browserScale >= LARGE_FROM;
}
