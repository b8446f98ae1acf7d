import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/look';
import AppText from './AppText';

/** A header's title with a pill at the far end, which drops under it when large text leaves no room. */
export default function TitleRow({ title, variant = 'bar', children }) {
  return (
    <View style={styles.row}>
      <AppText variant={variant} role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
