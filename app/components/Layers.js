import { StyleSheet, View } from 'react-native';
import { useDismissKey } from '../hooks/useDismissKey';
import { useOverlays } from '../stores/overlays';
import Notice from './Notice';

const covered = (isCovered) => isCovered && { 'aria-hidden': true, inert: true };

/**
 * The screens, then any sheets, then the notice. They are plain views, since a native modal would cover the notice and,
 * on iOS, stop the photo picker from opening while it closes.
 */
export default function Layers({ children }) {
  const { stack } = useOverlays();
  const top = stack.at(-1);
  useDismissKey(top?.close);
  return (
    <>
      <View role="main" collapsable={false} style={styles.screens} {...covered(Boolean(top))}>
        {children}
      </View>
      {stack.map((overlay) => (
        <View key={overlay.id} collapsable={false} style={StyleSheet.absoluteFill} {...covered(overlay !== top)}>
          {overlay.render(overlay.close)}
        </View>
      ))}
      <Notice />
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
