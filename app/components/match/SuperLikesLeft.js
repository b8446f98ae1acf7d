import { useTranslation } from 'react-i18next';
import { useHasPassed } from '../../hooks/useHasPassed';
import { useNextSuperLike } from '../../stores/people';
import Pill from '../Pill';

export default function SuperLikesLeft() {
  const { t } = useTranslation();
  const { at } = useNextSuperLike();
  const available = useHasPassed(at ? Date.parse(at) : 0);
  const label = t(available ? 'match.oneLeft' : 'match.noneLeft');
  return (
    <Pill
      icon="star"
      kind={available ? 'accent' : 'neutral'}
      accessible
      role="img"
      aria-label={`${t('match.superLikes')}: ${label}`}
      label={label}
    />
  );
}
