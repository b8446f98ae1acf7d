import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import AwaitInbox from '../components/chat/AwaitInbox';
import EmptyState from '../components/EmptyState';
import FormScroll from '../components/FormScroll';
import Header from '../components/Header';
import PersonSummary from '../components/people/PersonSummary';
import SafetyButtons, { QuietButton } from '../components/people/SafetyButtons';
import { SPACE } from '../constants/look';
import { useAction } from '../hooks/useAction';
import { usePersonActions } from '../hooks/usePersonActions';
import { INBOX, sendLineRoute } from '../navigation/conversationRoutes';
import { useInbox } from '../stores/inbox';

function SuperLike({ person, onWrite }) {
  const { t } = useTranslation();
  const { like } = usePersonActions();
  const likeBack = useAction(() => like(person, 'like'));
  const pass = useAction(() => like(person, 'pass'));
  return (
    <PersonSummary person={person}>
      <View style={styles.row}>
        <Button
          compact
          icon="heart"
          label={t('match.likeBack')}
          busy={likeBack.busy}
          onPress={likeBack.run}
          style={styles.wide}
        />
        <Button
          compact
          kind="soft"
          icon="paper-plane-outline"
          label={t('match.write')}
          onPress={onWrite}
          style={styles.wide}
        />
      </View>
      <SafetyButtons person={person}>
        <QuietButton icon="close-circle-outline" label={t('match.pass')} busy={pass.busy} onPress={pass.run} />
      </SafetyButtons>
    </PersonSummary>
  );
}

export default function SuperLikesView({ navigation }) {
  const { t } = useTranslation();
  const superLikes = useInbox((inbox) => inbox.super_likes);
  return (
    <AwaitInbox>
      <Header leave="back" title={t('match.superLikes')} />
      <FormScroll>
        {superLikes.map(({ person }) => (
          <SuperLike key={person.id} person={person} onWrite={() => navigation.navigate(...sendLineRoute(person.id))} />
        ))}
        {superLikes.length === 0 && (
          <EmptyState
            icon="star-outline"
            title={t('match.noSuperLikesTitle')}
            message={t('match.noSuperLikes')}
            action={{ label: t('inbox.open'), onPress: () => navigation.popTo(...INBOX) }}
          />
        )}
      </FormScroll>
    </AwaitInbox>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  wide: { flexGrow: 1 },
});
