import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/look';
import { usePhotoChoice } from '../../hooks/usePhotoChoice';
import Button from '../Button';
import RoundButton from '../RoundButton';

/** The composer's photo, or the two ways to add one. */
export default function DraftPhoto({ photo, disabled, onChange }) {
  const { t } = useTranslation();
  const { pick, busy } = usePhotoChoice(onChange);
  if (photo) {
    return (
      <View>
        <Image source={photo.uri} accessibilityLabel={t('wall.composer.yourPhoto')} style={styles.photo} />
        <RoundButton
          icon="close"
          kind="white"
          label={t('common.photos.remove')}
          disabled={disabled}
          onPress={() => onChange(null)}
          style={styles.remove}
        />
      </View>
    );
  }
  const source = { compact: true, kind: 'soft', disabled: disabled || busy, style: styles.source };
  return (
    <View style={styles.sources}>
      <Button {...source} icon="images-outline" label={t('common.photos.library')} onPress={() => pick('library')} />
      <Button {...source} icon="camera-outline" label={t('common.photos.camera')} onPress={() => pick('camera')} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: 200, borderRadius: RADIUS.lg },
  remove: { position: 'absolute', top: SPACE.sm, end: SPACE.sm },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  source: { flexGrow: 1 },
});
