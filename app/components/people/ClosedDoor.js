import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/look';
import { usePersonActions } from '../../hooks/usePersonActions';
import AppText from '../AppText';
import EmptyState from '../EmptyState';

/** Why no line can be sent now. Under the first-message rule it also offers to follow her, given her `card`. */
export default function ClosedDoor({ refusal, card, onChanged }) {
  const { t } = useTranslation();
  const { toggleFollow } = usePersonActions();
  const rule = refusal.error === 'first_message_rule';
  const follow = card &&
    !card.following && {
      icon: 'person-add-outline',
      label: t('people.follow'),
      onPress: () => toggleFollow(card).then(onChanged),
    };
  return (
    <EmptyState
      compact
      icon={rule ? 'shield-checkmark-outline' : 'hourglass-outline'}
      title={t(rule ? 'people.ruleTitle' : 'people.closedTitle')}
      message={refusal.message}
      action={rule ? follow : undefined}
      style={styles.state}
    >
      {rule && card?.following && (
        <AppText variant="strong" tone="accent" center style={styles.followed}>
          {t('people.followed')}
        </AppText>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.sm },
  followed: { marginTop: SPACE.sm },
});
