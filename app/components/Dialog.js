import { StyleSheet, View } from 'react-native';
import { useHeldFocus } from '../hooks/useHeldFocus';

/** Holds the screen reader's and the keyboard's focus while it is shown, then hands it back. */
export default function Dialog({ label, onClose, style, ...props }) {
  const view = useHeldFocus();
  return (
    <View
      ref={view}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      style={[styles.dialog, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ dialog: { outlineWidth: 0, outlineStyle: 'solid' } });
