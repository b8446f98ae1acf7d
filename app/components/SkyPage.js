import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TOUCH_TARGET } from '../constants/look';
import { useLook } from '../hooks/useLook';
import FormScroll from './FormScroll';
import Sky from './Sky';

/** A scrolling page under a tall sky. `corner` is a small control at its top; `footSpace` clears a tab bar. */
export default function SkyPage({ corner, footSpace, children }) {
  const { colors } = useLook();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.page}>
      <View style={{ height: top, backgroundColor: colors.sky[0] }} />
      <FormScroll contentStyle={[styles.content, footSpace && { paddingBottom: footSpace }]}>
        <Sky fades height={height / 2} orbTop={48} />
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
