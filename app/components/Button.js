import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/look';
import { useLook } from '../hooks/useLook';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import Tappable from './Tappable';

/** The names of each kind's fill and text colours. A primary button is filled with the gradient. */
export const BUTTON_KINDS = {
  primary: { tone: 'onGradient' },
  soft: { fill: 'accentSoft', tone: 'accent' },
  danger: { fill: 'dangerSoft', tone: 'danger' },
  white: { fill: 'white', tone: 'ink' },
  plain: { tone: 'muted' },
};

export default function Button({ label, icon, kind = 'primary', compact, busy, onPress, style, ...props }) {
  const { colors } = useLook();
  const { fill, tone } = BUTTON_KINDS[kind];
  // The soft fill alone is nearly the colour of the ground.
  const edge = kind === 'soft' && { borderWidth: 1, borderColor: `${colors.accent}40` };
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, compact && styles.compact, { backgroundColor: colors[fill] }, edge, style]}
      {...props}
    >
      {kind === 'primary' && <Gradient style={styles.fill} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={19} tone={tone} />
      )}
      <AppText variant="strong" tone={tone} center>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.xl,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.lg },
  fill: { position: 'absolute', inset: 0, borderRadius: RADIUS.xl },
});
