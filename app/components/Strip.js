import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/look';
import { useLargeText } from '../hooks/useLargeText';
import { themed } from '../hooks/useLook';
import AppText from './AppText';
import Icon from './Icon';
import RoundButton from './RoundButton';

/** A quiet notice just above a SendBar. */
export default function Strip({ icon, urgent, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const large = useLargeText();
  return (
    <View aria-live="polite" style={[styles.strip, urgent && styles.urgent, onDismiss && styles.dismissible]}>
      {!large && <Icon name={icon} tone={urgent ? 'urgent' : 'accent'} />}
      <AppText variant="small" tone={urgent ? 'urgent' : 'text'} style={styles.words}>
        {children}
      </AppText>
      {onDismiss && <RoundButton icon="close" kind="plain" label={t('chat.dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const useThemed = themed(({ card, colors }) => ({
  strip: {
    ...card,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.md,
    marginTop: SPACE.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.lg,
  },
  urgent: { backgroundColor: colors.urgentSoft },
  dismissible: { paddingEnd: 0 },
  words: { flex: 1, paddingVertical: SPACE.sm },
}));
