import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from './EmptyState';

/** An EmptyState that fills a screen, and scrolls when large text makes it taller than that. */
export default function StateScreen(props) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
