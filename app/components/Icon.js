import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '../hooks/useDirection';
import { useLook } from '../hooks/useLook';

const POINTS_SIDEWAYS = /-(back|forward)|^(send|paper-plane|log-out|log-in|arrow-undo)/;

/** A decorative Ionicon. Those that point along the line mirror in Arabic. */
function Icon({ name, size = 20, tone = 'text', style }) {
  const { colors } = useLook();
  const mirrored = useDirection() === 'rtl' && POINTS_SIDEWAYS.test(name);
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }, mirrored && styles.mirrored, style]}>
      <Ionicons name={name} size={size} color={colors[tone]} />
    </View>
  );
}

export default memo(Icon);

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
