import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { HOUR } from './limits.js';

dayjs.extend(utc);

// Egypt keeps summer time from April to October only, so the new year always arrives at UTC+2.
const CAIRO_WINTER_OFFSET = 2 * HOUR;

export const cairoYear = (now) => dayjs.utc(now + CAIRO_WINTER_OFFSET).year();
