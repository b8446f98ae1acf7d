import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../constants/look';
import { useLook } from '../hooks/useLook';
import { BUTTON_KINDS } from './Button';
import Gradient from './Gradient';
import Icon from './Icon';
import Tappable from './Tappable';

/** An icon in a circle. `label` is what a screen reader says. */
export default function RoundButton({
  icon,
  kind = 'soft',
  tone,
  size = TOUCH_TARGET,
  busy,
  onPress,
  style,
  ...props
}) {
  const { colors } = useLook();
  const { fill, tone: usualTone } = BUTTON_KINDS[kind];
  return (
    <Tappable
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {kind === 'primary' && <Gradient style={styles.fill} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone ?? usualTone]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.48)} tone={tone ?? usualTone} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  fill: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
});
