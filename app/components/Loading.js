import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../constants/look';
import { useLook } from '../hooks/useLook';
import EmptyState from './EmptyState';
import StateScreen from './StateScreen';

/** A spinner, or once there is a `refusal`, its sentence and a way to try again. With `fills` it scrolls by itself. */
export default function Loading({ refusal, onRetry, fills }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  if (!refusal) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} style={styles.spinner} />
    );
  }
  const State = fills ? StateScreen : EmptyState;
  return (
    <State
      compact
      icon={refusal.temporary ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.notLoaded')}
      message={refusal.message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
