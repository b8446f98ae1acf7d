import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/look';
import { useLargeText } from '../hooks/useLargeText';
import { themed, useLook } from '../hooks/useLook';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const SHORT_SCREEN = 600;

/** A glowing circle, a title, a sentence, and one `action` (Button's props). It centres itself in the space given. */
export default function EmptyState({ icon, busy, title, message, action, compact, style, children }) {
  const styles = useThemed();
  const { colors } = useLook();
  const large = useLargeText();
  const small = useWindowDimensions().height < SHORT_SCREEN || compact || large;
  return (
    <View style={[styles.state, large && styles.wide, style]}>
      <View style={[styles.circle, small && styles.smallCircle]}>
        {busy ? (
          <ActivityIndicator aria-label={title} size="large" color={colors.accent} />
        ) : (
          <Icon name={icon} size={small ? 32 : 46} tone="accent" />
        )}
      </View>
      <AppText variant={compact ? 'heading' : 'title'} role="heading" center>
        {title}
      </AppText>
      {message && (
        <AppText tone="muted" center>
          {message}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useThemed = themed(({ card, glow }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  wide: { paddingHorizontal: SPACE.md },
  circle: {
    ...card,
    ...glow,
    width: 108,
    height: 108,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
  smallCircle: { width: 72, height: 72, marginBottom: SPACE.sm },
  action: { minWidth: 220, marginTop: SPACE.lg },
}));
