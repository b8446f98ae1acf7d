import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { textDirection } from '../../rules/text';
import { MOST_GROWTH, RADIUS, SPACE, TYPE } from '../constants/look';
import { useDirection } from '../hooks/useDirection';
import { themed, useLook } from '../hooks/useLook';

/**
 * The bare input, which runs in the direction of what is typed. `label` is for screen readers, and `grows` fits it to
 * its lines. `paused` makes it read-only without cutting off someone who is typing.
 */
export default function TextBox({ label, value, invalid, direction, grows, paused, style, ...props }) {
  const styles = useThemed();
  const { colors, night } = useLook();
  const layout = useDirection();
  const [focused, setFocused] = useState(false);
  const dir = direction ?? textDirection(value) ?? layout;
  const readOnly = props.readOnly || (paused && !focused);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      dir={dir}
      placeholderTextColor={colors.faint}
      keyboardAppearance={night ? 'dark' : 'light'}
      maxFontSizeMultiplier={MOST_GROWTH.body}
      rows={grows && Platform.OS === 'web' ? 1 : undefined}
      onFocus={() => setFocused(!paused)}
      onChange={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        TYPE.input,
        styles.box,
        { textAlign: dir === 'rtl' ? 'right' : 'left' },
        props.multiline && styles.multiline,
        grows && styles.grows,
        readOnly && styles.readOnly,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...props}
      readOnly={readOnly}
    />
  );
}

const useThemed = themed(({ colors }) => ({
  box: {
    minHeight: 50,
    minWidth: 0,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 11,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { textAlignVertical: 'top' },
  // Phones grow a multiline input by themselves.
  grows: Platform.select({ web: { fieldSizing: 'content' }, default: {} }),
  readOnly: { borderColor: colors.hairline, backgroundColor: colors.ground, color: colors.muted },
  focused: { borderColor: colors.accent, outlineWidth: 1, outlineColor: colors.accent },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
