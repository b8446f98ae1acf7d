import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/look';
import AppText from './AppText';
import Icon from './Icon';

/** One quiet sentence about what happens next. */
export default function Fact({ icon, children }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} tone="accent" />
      <AppText variant="small" tone="muted">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.xs } });
