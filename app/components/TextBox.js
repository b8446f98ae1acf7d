import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { textDirection } from '../../rules/text';
import { RADIUS, SPACE, TYPE } from '../constants/look';
import { useDirection } from '../hooks/useDirection';
import { themed, useLook } from '../hooks/useLook';

/** The bare input, which runs in the direction of what is typed. `label` is for screen readers. `grows` fits it to its lines. */
export default function TextBox({ label, value, invalid, direction, grows, style, onFocus, onBlur, ...props }) {
  const styles = useThemed();
  const { colors, night } = useLook();
  const layout = useDirection();
  const [focused, setFocused] = useState(false);
  const dir = direction ?? textDirection(value) ?? layout;
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      dir={dir}
      placeholderTextColor={colors.faint}
      keyboardAppearance={night ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      rows={grows && Platform.OS === 'web' ? 1 : undefined}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        TYPE.input,
        styles.box,
        { textAlign: dir === 'rtl' ? 'right' : 'left' },
        props.multiline && styles.multiline,
        grows && styles.grows,
        props.readOnly && styles.readOnly,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...props}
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
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { textAlignVertical: 'top' },
  // Phones grow a multiline input by themselves.
  grows: Platform.select({ web: { fieldSizing: 'content' }, default: {} }),
  readOnly: { backgroundColor: colors.ground, color: colors.muted },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
