import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

/** Draws its children a frame after what is around them, so that a tap is answered at once. `fills` holds their room. */
export default function Later({ fills, children }) {
  return useDeferredValue(true, false) ? children : fills && <View style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
