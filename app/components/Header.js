import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/look';
import { useGoBack } from '../hooks/useGoBack';
import { themed } from '../hooks/useLook';
import AppText from './AppText';
import RoundButton from './RoundButton';

const LEAVE_ICONS = { back: 'chevron-back', close: 'close' };

/**
 * With `leave` ('back' or 'close') it has that button and a centred title; without, a tab's large title.
 * `children` take the title's place, and `end` follows it.
 */
export default function Header({ title, leave, end, children }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View testID="header" style={[styles.header, { paddingTop: top + SPACE.md }]}>
      {leave && <RoundButton icon={LEAVE_ICONS[leave]} label={t(`common.${leave}`)} onPress={goBack} />}
      <View style={styles.middle}>
        {children ?? (
          <AppText variant={leave ? 'bar' : 'title'} role="heading" center={Boolean(leave)}>
            {title}
          </AppText>
        )}
      </View>
      {end ?? (leave && !children && <View style={styles.balance} />)}
    </View>
  );
}

const useThemed = themed(({ card }) => ({
  header: {
    ...card,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    borderWidth: 0,
    borderBottomLeftRadius: RADIUS.xl,
    borderBottomRightRadius: RADIUS.xl,
  },
  middle: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  balance: { width: TOUCH_TARGET },
}));
