import { View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/look';
import { themed } from '../../hooks/useLook';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';

export default function Checkbox({ label, value, onChange }) {
  const styles = useThemed();
  return (
    <Tappable role="checkbox" aria-checked={value} label={label} onPress={() => onChange(!value)} style={styles.row}>
      <View style={[styles.box, value && styles.ticked]}>
        {value && <Icon name="checkmark" size={18} tone="card" />}
      </View>
      <AppText>{label}</AppText>
    </Tappable>
  );
}

const useThemed = themed(({ colors }) => ({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.faint,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
