import { StyleSheet, View } from 'react-native';
import { useFootSpace } from '../hooks/useTabBarSpace';
import { KeyboardAvoidingView } from './keyboard';

/** A screen whose foot stays above the home bar, or directly above the keyboard when that is open. */
export default function AboveKeyboard({ children }) {
  const foot = useFootSpace();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-foot} style={styles.fill}>
      <View style={[styles.fill, { paddingBottom: foot }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
