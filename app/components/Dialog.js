import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Holds the screen reader's and the keyboard's focus while it is shown, then hands it back. */
export default function Dialog({ label, onClose, style, ...props }) {
  const view = useRef(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const opener = document.activeElement;
    view.current.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, []);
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
