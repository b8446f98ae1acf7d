import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import TextButton from '../TextButton';

export default function LegalLinks() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View style={styles.links}>
      <TextButton tone="accent" label={t('legal.terms.title')} onPress={() => navigate('Terms')} />
      <TextButton tone="accent" label={t('legal.privacy.title')} onPress={() => navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.xl },
});
