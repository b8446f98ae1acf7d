import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import { useAction } from '../../hooks/useAction';
import { notify } from '../../stores/notice';
import { openOverlay } from '../../stores/overlays';
import { deleteAccount } from '../../stores/session';
import AppText from '../AppText';
import Button from '../Button';
import ErrorText from '../ErrorText';
import Icon from '../Icon';
import Sheet from '../Sheet';

const EFFECTS = { now: 'eye-off-outline', day: 'trash-outline', evidence: 'flag-outline' };

export const offerDeletion = () => openOverlay((close) => <DeletionSheet onClose={close} />);

function DeletionSheet({ onClose }) {
  const { t } = useTranslation();
  const deletion = useAction(async () => {
    await deleteAccount();
    notify(t('settings.deletion.done'));
  });
  return (
    <Sheet title={t('settings.deletion.title')} message={t('settings.deletion.final')} onClose={onClose}>
      {Object.entries(EFFECTS).map(([effect, icon]) => (
        <View key={effect} style={styles.effect}>
          <Icon name={icon} size={22} tone="danger" />
          <AppText>{t(`settings.deletion.${effect}`)}</AppText>
        </View>
      ))}
      <ErrorText>{deletion.refusal?.message}</ErrorText>
      <Button kind="danger" label={t('settings.deletion.confirm')} busy={deletion.busy} onPress={deletion.run} />
      <Button kind="plain" label={t('settings.deletion.keep')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ effect: { flexDirection: 'row', gap: SPACE.md } });
