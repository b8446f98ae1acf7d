import { Platform, StyleSheet, Text } from 'react-native';
import { TYPE } from '../constants/look';
import { useDirection } from '../hooks/useDirection';
import { useLook } from '../hooks/useLook';

/** `variant` is a key of TYPE and `tone` a colour's name. `direction` overrides the language's. */
export default function AppText({ variant = 'body', tone = 'text', center, direction, style, ...props }) {
  const { colors } = useLook();
  const layout = useDirection();
  const own = direction ?? layout;
  // Phones read 'left' as the layout's start. Browsers align by `dir`.
  const alignment = Platform.OS !== 'web' && { writingDirection: own, textAlign: own === layout ? 'left' : 'right' };
  return (
    <Text
      dir={own}
      maxFontSizeMultiplier={2}
      style={[TYPE[variant], styles.text, { color: colors[tone] }, alignment, center && styles.center, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
});
