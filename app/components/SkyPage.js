import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TOUCH_TARGET } from '../constants/look';
import FormScroll from './FormScroll';
import Sky from './Sky';

/** A scrolling page under a tall sky. `corner` is a small control at its top; `footSpace` clears a tab bar. */
export default function SkyPage({ corner, footSpace, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <Sky fades height="52%" orbTop={top + 56} />
      <FormScroll contentStyle={[styles.content, footSpace && { paddingBottom: footSpace }]}>
        <View style={styles.corner}>{corner}</View>
        {children}
      </FormScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: 0, paddingTop: SPACE.md },
  corner: { minHeight: TOUCH_TARGET, alignItems: 'flex-start' },
});
