import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { MINUTE, SECOND } from '../../rules/limits';
import { useServerTime } from '../hooks/useServerTime';
import { formatCountdown } from '../utils/time';
import Pill from './Pill';

const WIDEST_DIGIT_EM = 0.62;
const FONT_SIZE = 12;

/** Time left until `endsAt` on the server's clock. A tick renders this pill and nothing else. */
export default function Countdown({ endsAt, urgentBelow = 5 * MINUTE, kind = 'accent', onEnd, ...props }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const end = Date.parse(endsAt);
  const left = end - useServerTime(SECOND, end);
  const over = left <= 0;
  const announceEnd = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    if (over) announceEnd();
  }, [over, end]);

  const time = formatCountdown(left);
  // Readex Pro's digits differ in width, and the pill must not twitch.
  const ems = (time.length - 0.4) * WIDEST_DIGIT_EM;
  const minWidth = Platform.OS === 'web' ? `${ems}em` : ems * FONT_SIZE * Math.min(fontScale, 2);
  return (
    <Pill
      accessible
      role="timer"
      aria-label={t('common.timeLeft', { time })}
      icon="timer-outline"
      label={time}
      kind={left <= urgentBelow ? 'urgent' : kind}
      textStyle={{ minWidth, textAlign: 'center', flexShrink: 0 }}
      {...props}
    />
  );
}
