import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePersonActions } from '../../hooks/usePersonActions';
import EmptyState from '../EmptyState';

/** Why no line can be sent now. Under the first-message rule it also offers to follow her, given her `card`. */
export default function ClosedDoor({ refusal, card, onChanged }) {
  const { t } = useTranslation();
  const { toggleFollow } = usePersonActions();
  const rule = refusal.error === 'first_message_rule';
  const follow = card && {
    kind: card.following ? 'soft' : 'primary',
    icon: card.following ? 'checkmark' : 'person-add-outline',
    label: t(card.following ? 'people.following' : 'people.follow'),
    disabled: card.following,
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
    />
  );
}

const styles = StyleSheet.create({ state: { paddingHorizontal: 0 } });
