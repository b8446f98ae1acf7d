import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/look';
import AppText from './AppText';
import Icon from './Icon';

/** What went wrong, read out as it appears. Draws nothing without a sentence. */
export default function ErrorText({ children, style }) {
  useEffect(() => {
    if (children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  if (!children) return null;
  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <Icon name="alert-circle" size={18} tone="danger" style={styles.icon} />
      <AppText variant="small" tone="danger">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs, flexShrink: 1 },
  icon: { marginTop: 1 },
});
