import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import Card from '../Card';
import SectionTitle from '../SectionTitle';

/** A rounded group of settings. `rows` is for one made of Rows, which bring their own spacing. */
export default function Group({ title, rows, children }) {
  return (
    <View style={styles.group}>
      {title && <SectionTitle style={styles.title}>{title}</SectionTitle>}
      <Card style={rows ? styles.rows : styles.fields}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  title: { marginHorizontal: SPACE.xs },
  rows: { paddingVertical: SPACE.xs },
  fields: { gap: SPACE.md },
});
