import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/**
 * The stack would give a covered screen `display: none`. Its list would then measure every row as empty and draw them
 * all, and going back would lay it out anew. Under a "transparent" screen it keeps its layout instead.
 */
export const stackOptions = ({ theme }) => ({
  headerShown: false,
  presentation: 'transparentModal',
  contentStyle: { backgroundColor: theme.colors.background },
});

function HiddenWhenCovered({ children }) {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const screenLayout = ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>;

const styles = StyleSheet.create({
  // The tabs switch their screens' pointer events off and on, which every row would inherit and be styled anew for.
  screen: { flex: 1, contain: 'strict', pointerEvents: 'auto' },
  covered: { contentVisibility: 'hidden' },
});
