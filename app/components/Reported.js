import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/look';
import AppText from './AppText';
import Icon from './Icon';

/** Stands in the place of whatever this user has reported. */
export default function Reported({ style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, style]}>
      <Icon name="flag-outline" size={16} tone="faint" />
      <AppText tone="faint">{t('safety.reported')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm } });
