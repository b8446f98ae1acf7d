import dayjs from 'dayjs';
import { t } from '../locales';

/** "7:41 pm" in the phone's time zone. */
export function formatClockTime(moment) {
  const time = dayjs(moment);
  return t(time.hour() < 12 ? 'chat.am' : 'chat.pm', { time: time.format('h:mm') });
}
