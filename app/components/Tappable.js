import { Pressable, StyleSheet } from 'react-native';

// A browser would move the focus to the button, and close the keyboard. A phone does neither.
const leaveFocus = (event) => event.preventDefault();

/** A button of any shape that shows when it is pressed or disabled. */
export default function Tappable({ label, disabled, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onMouseDown={leaveFocus}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would search the page for a place to put its caret at every tap.
  button: { userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
