import { StyleSheet } from 'react-native';
import { useDirection } from '../hooks/useDirection';
import AppText from './AppText';

export default function SectionTitle({ style, ...props }) {
  // Spacing out Arabic letters would break their joins.
  const latin = useDirection() === 'ltr';
  return (
    <AppText
      variant="label"
      tone="faint"
      role="heading"
      aria-level={2}
      style={[latin && styles.capitals, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ capitals: { textTransform: 'uppercase', letterSpacing: 0.6 } });
