import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import { DAY, HOUR, MINUTE, SECOND } from '../../rules/limits';
import { t } from '../locales';

dayjs.extend(duration);

/** "42:17", or "2:41:09" above an hour. A full hour reads "60:00". */
export function formatCountdown(milliseconds) {
  const left = dayjs.duration(Math.max(0, Math.ceil(milliseconds / SECOND)), 'seconds');
  if (left.asHours() > 1) return `${Math.floor(left.asHours())}:${left.format('mm:ss')}`;
  return `${String(Math.floor(left.asMinutes())).padStart(2, '0')}:${left.format('ss')}`;
}

/** "now", "9 min", "2 hours" or "3 days". */
export function formatAge(milliseconds) {
  if (milliseconds < MINUTE) return t('common.ago.now');
  if (milliseconds < HOUR) return t('common.ago.minutes', { count: Math.floor(milliseconds / MINUTE) });
  if (milliseconds < DAY) return t('common.ago.hours', { count: Math.floor(milliseconds / HOUR) });
  return t('common.ago.days', { count: Math.floor(milliseconds / DAY) });
}
