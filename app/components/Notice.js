import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../constants/look';
import { themed } from '../hooks/useLook';
import { dismissNotice, useNotice } from '../stores/notice';
import AppText from './AppText';
import Icon from './Icon';
import Rise from './Rise';
import Tappable from './Tappable';

// Clear of the header, whose Back button must stay within reach while a notice shows.
const BELOW_HEADER = 72;

export default function Notice() {
  const styles = useThemed();
  const { top } = useSafeAreaInsets();
  const { notice } = useNotice();
  const open = () => {
    dismissNotice();
    notice.onPress?.();
  };
  return (
    <View role="status" style={[styles.place, { top: top + BELOW_HEADER }]}>
      {notice && (
        <Rise key={notice.message} from={-16}>
          <Tappable label={notice.message} onPress={open} style={[styles.notice, notice.danger && styles.danger]}>
            <Icon name={notice.icon} size={22} tone="card" />
            <AppText tone="card" style={styles.words}>
              {notice.message}
            </AppText>
            {notice.onPress && <Icon name="chevron-forward" size={18} tone="card" />}
          </Tappable>
        </Rise>
      )}
    </View>
  );
}

const useThemed = themed(({ colors, floating }) => ({
  place: { position: 'absolute', start: SPACE.lg, end: SPACE.lg, alignItems: 'stretch', pointerEvents: 'box-none' },
  notice: {
    ...floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.text,
  },
  words: { flex: 1 },
  danger: { backgroundColor: colors.danger },
}));
