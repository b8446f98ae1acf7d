import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../services/network';
import { notifyRefusal } from '../../stores/notice';
import { block, report } from '../safetyActions';
import { askToConfirm } from '../sheets';
import TextButton from '../TextButton';

/** Under a 'post' or 'comment': Delete for one's own, Report and a one-tap Block for another's. */
export default function ItemActions({ type, item, onDelete, onBlocked, children }) {
  const { t } = useTranslation();
  const disabled = !useOnline();
  const deletion = useAction(async () => {
    const question = {
      title: t(`wall.delete.${type}`),
      message: t(`wall.delete.${type}Note`),
      confirmLabel: t('common.delete'),
    };
    if (await askToConfirm(question)) await onDelete();
  }, notifyRefusal);
  const blocking = useAction(async () => {
    if (await block({ [`${type}_id`]: item.id }, { anonymous: item.anonymous })) onBlocked?.();
  });
  const blockLabel = t(type === 'post' ? 'wall.blockAuthor' : 'safety.block');
  return (
    <View style={styles.row}>
      {children}
      {item.mine && (
        <TextButton icon="trash-outline" label={t('common.delete')} disabled={disabled} onPress={deletion.run} />
      )}
      {!item.mine && !item.reported && (
        <TextButton
          icon="flag-outline"
          label={t('safety.report')}
          disabled={disabled}
          onPress={() => report(type, item.id)}
        />
      )}
      {!item.mine && (
        <TextButton icon="ban-outline" label={blockLabel} disabled={disabled || blocking.busy} onPress={blocking.run} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg } });
