import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isolate } from '../../../rules/text';
import { SPACE } from '../../constants/look';
import { useAction } from '../../hooks/useAction';
import { uploadPhoto } from '../../services/photos';
import { notify } from '../../stores/notice';
import { updateProfile } from '../../stores/session';
import { readText } from '../../utils/text';
import LineField from '../account/LineField';
import PhotoButton from '../account/PhotoButton';
import AppText from '../AppText';
import Button from '../Button';
import UserText from '../UserText';
import Group from './Group';

/** The two things about a person that can change: the photo and the line. */
export default function ProfileGroup({ user }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const saved = user.line ?? '';
  const line = readText('line', typed ?? saved);
  const canSave = line.text !== saved && line.problem !== 'text_too_long';

  const save = useAction(async () => {
    if (!canSave) return;
    await updateProfile({ line: line.text || null });
    setTyped(null);
    notify(t('settings.lineSaved'));
  });
  const savePhoto = async (photo) => updateProfile({ photo_id: photo && (await uploadPhoto(photo)) });

  return (
    <Group>
      <View style={styles.who}>
        <PhotoButton user={user} onChosen={savePhoto} />
        <View style={styles.words}>
          <UserText atStart variant="heading">
            {user.first_name}
          </UserText>
          <AppText variant="small" tone="faint">
            {t('account.shownAs', { range: isolate(user.age_range) })}
          </AppText>
        </View>
      </View>
      <LineField value={typed ?? saved} onChangeText={setTyped} error={save.refusal?.message} />
      {line.text !== saved && (
        <Button compact label={t('common.save')} disabled={!canSave} busy={save.busy} onPress={save.run} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  who: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.lg },
  words: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
});
