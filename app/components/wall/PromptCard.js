import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/look';
import { useOnline } from '../../services/network';
import { changeDraft } from '../../stores/composer';
import AppText from '../AppText';
import Button from '../Button';
import Countdown from '../Countdown';
import Gradient from '../Gradient';
import UserText from '../UserText';

export const promptText = (prompt, language) => prompt.texts[language] ?? prompt.text;

export default function PromptCard({ prompt }) {
  const { t, i18n } = useTranslation();
  const { navigate } = useNavigation();
  const online = useOnline();
  const answer = () => {
    changeDraft({ promptId: prompt.id });
    navigate('Composer');
  };
  return (
    <Gradient testID="prompt" style={styles.card}>
      <View style={styles.top}>
        <AppText variant="label" tone="onGradient" style={styles.kicker}>
          {t('wall.promptKicker')}
        </AppText>
        <Countdown endsAt={prompt.ends_at} kind="onGradient" />
      </View>
      <UserText variant="heading" tone="onGradient" role="heading" aria-level={2}>
        {promptText(prompt, i18n.language)}
      </UserText>
      <Button
        compact
        kind="white"
        icon={prompt.kind === 'photo' ? 'camera-outline' : undefined}
        label={t('wall.answer')}
        disabled={!online}
        onPress={answer}
        style={styles.answer}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.lg },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.xs },
  kicker: { textTransform: 'uppercase' },
  answer: { alignSelf: 'flex-start', marginTop: SPACE.xs, paddingHorizontal: SPACE.xl },
});
