import { View } from 'react-native';
import { RADIUS, SPACE } from '../constants/look';
import { useLargeText } from '../hooks/useLargeText';
import { themed } from '../hooks/useLook';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

/** One choice in a sheet or a group of settings. `children` sit at its end. */
export default function Row({ icon, label, detail, danger, children, ...props }) {
  const styles = useThemed();
  const large = useLargeText();
  return (
    <Tappable label={label} style={styles.row} {...props}>
      {!large && (
        <View style={[styles.badge, danger && styles.dangerBadge]}>
          <Icon name={icon} size={19} tone={danger ? 'danger' : 'accent'} />
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="strong" tone={danger ? 'danger' : 'text'}>
          {label}
        </AppText>
        {detail && (
          <AppText variant="small" tone="faint">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Tappable>
  );
}

const useThemed = themed(({ colors }) => ({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  badge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSoft,
  },
  dangerBadge: { backgroundColor: colors.dangerSoft },
  words: { flex: 1 },
}));
