import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TAB_BAR_HEIGHT } from '../constants/look';

/** The gap to keep under anything at the foot of a screen, clear of the home bar. */
export const useFootSpace = () => Math.max(useSafeAreaInsets().bottom, SPACE.md);

/** The bottom padding that keeps a tab's content clear of the floating tab bar. */
export const useTabBarSpace = () => useFootSpace() + TAB_BAR_HEIGHT + SPACE.md;
