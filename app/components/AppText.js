import { Platform, StyleSheet, Text } from 'react-native';
import { MOST_GROWTH, TYPE } from '../constants/look';
import { useDirection } from '../hooks/useDirection';
import { useLook } from '../hooks/useLook';

/**
 * `variant` is a key of TYPE and `tone` a colour's name. `direction` overrides the language's; with `atStart` such a
 * text still lines up with the layout, as a name beside its face should.
 */
export default function AppText({ variant = 'body', tone = 'text', center, direction, atStart, style, ...props }) {
  const { colors } = useLook();
  const layout = useDirection();
  const own = direction ?? layout;
  const alignment = alignmentOf(own, atStart ? layout : own, layout);
  return (
    <Text
      dir={own}
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? MOST_GROWTH.body}
      style={[TYPE[variant], styles.text, { color: colors[tone] }, alignment, center && styles.center, style]}
      {...props}
    />
  );
}

// Phones read 'left' as the layout's start. Browsers align by `dir` unless told a side.
function alignmentOf(own, alignAs, layout) {
  if (Platform.OS !== 'web') return { writingDirection: own, textAlign: alignAs === layout ? 'left' : 'right' };
  return alignAs !== own && { textAlign: alignAs === 'rtl' ? 'right' : 'left' };
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
});
