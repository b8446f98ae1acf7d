import { View } from 'react-native';
import { RADIUS, SPACE } from '../constants/look';
import { themed } from '../hooks/useLook';
import AppText from './AppText';
import Icon from './Icon';

/** A tinted sentence that should be read before acting. */
export default function Note({ icon, style, children }) {
  const styles = useThemed();
  return (
    <View accessible style={[styles.note, style]}>
      <Icon name={icon} size={20} tone="urgent" />
      <AppText variant="small" tone="urgent">
        {children}
      </AppText>
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  note: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.urgentSoft,
  },
}));
