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
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Row>
  );
}

const useThemed = themed(({ colors }) => ({
  track: {
    width: 50,
    height: 30,
    alignItems: 'flex-start',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  on: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 16, height: 16, margin: 5, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  thumbOn: { width: 22, height: 22, margin: 2, backgroundColor: colors.card },
}));
