import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import AppText from '../AppText';
import Card from '../Card';

/** A rounded group of settings. `rows` is for one made of Rows, which bring their own spacing. */
export default function Group({ title, rows, children }) {
  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="label" tone="faint" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={rows ? styles.rows : styles.fields}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  title: { marginHorizontal: SPACE.sm, textTransform: 'uppercase' },
  rows: { paddingVertical: SPACE.xs },
  fields: { gap: SPACE.md },
});
