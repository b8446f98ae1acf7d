import { useTranslation } from 'react-i18next';
import { MINUTE } from '../../rules/limits';
import { useServerTime } from '../hooks/useServerTime';
import { formatAge } from '../utils/time';
import AppText from './AppText';

export default function TimeAgo({ at, ...props }) {
  useTranslation();
  const then = Date.parse(at);
  const age = useServerTime(MINUTE, then) - then;
  return (
    <AppText variant="caption" tone="faint" {...props}>
      {formatAge(age)}
    </AppText>
  );
}
