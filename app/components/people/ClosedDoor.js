import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePersonActions } from '../../hooks/usePersonActions';
import Button from '../Button';
import EmptyState from '../EmptyState';

/** Why no line can be sent now. Under the first-message rule it also offers what would allow one, given her `card`. */
export default function ClosedDoor({ refusal, card, onChanged }) {
  const { t } = useTranslation();
  const { like, toggleFollow } = usePersonActions();
  if (refusal.error !== 'first_message_rule') {
    return <EmptyState compact icon="hourglass-outline" title={t('people.closedTitle')} message={refusal.message} />;
  }
  const liked = card?.my_like === 'like' || card?.my_like === 'super';
  return (
    <EmptyState
      compact
      icon="shield-checkmark-outline"
      title={t('people.ruleTitle')}
      message={refusal.message}
      style={styles.rule}
    >
      {card && (
        <>
          <Button
            kind="soft"
            icon={card.following ? 'checkmark' : 'person-add-outline'}
            label={t(card.following ? 'people.following' : 'people.follow')}
            disabled={card.following}
            onPress={() => toggleFollow(card).then(onChanged)}
            style={[styles.way, styles.first]}
          />
          <Button
            kind="soft"
            icon={liked ? 'checkmark' : 'heart-outline'}
            label={t(liked ? 'match.given.like' : 'match.like')}
            disabled={liked}
            onPress={() => like(card, 'like').then(onChanged)}
            style={styles.way}
          />
        </>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  rule: { paddingHorizontal: 0 },
  way: { alignSelf: 'stretch' },
  first: { marginTop: 12 },
});
