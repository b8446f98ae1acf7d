import { View } from 'react-native';
import { RADIUS } from '../constants/look';
import { themed } from '../hooks/useLook';
import Row from './Row';

/** A row that is a switch as a whole, so that its label is part of the target. */
export default function Toggle({ value, onChange, ...props }) {
  const styles = useThemed();
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...props}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Row>
  );
}

const useThemed = themed(({ colors }) => ({
  track: { width: 48, padding: 3, alignItems: 'flex-start', borderRadius: RADIUS.pill, backgroundColor: colors.faint },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
