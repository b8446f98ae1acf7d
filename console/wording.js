import { DAY, HOUR, MINUTE } from '../rules/limits.js';

const CAIRO_TIME = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'Africa/Cairo',
});

export const when = (time) => CAIRO_TIME.format(new Date(time));
export const counted = (count, noun) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export function duration(ms) {
  if (ms < MINUTE) return 'under a minute';
  if (ms >= 2 * DAY) return counted(Math.floor(ms / DAY), 'day');
  return ms >= HOUR ? counted(Math.floor(ms / HOUR), 'hour') : counted(Math.floor(ms / MINUTE), 'minute');
}

export const STATUSES = {
  new: 'Not set up',
  under_age: 'Under age',
  active: 'Active',
  suspended: 'Suspended',
  deleted: 'Being erased',
};

const ACTIONS = {
  dismiss: 'Dismissed a report',
  uphold: 'Upheld a report',
  remove: 'Removed content',
  remove_photo: 'Removed a profile photo',
  remove_line: 'Removed a profile line',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
  moderator_add: 'Made a moderator',
  moderator_remove: 'Removed a moderator',
  venue_created: 'Added a venue',
  venue_edited: 'Edited a venue',
  venues_imported: 'Imported venues',
  prompt_create: 'Added a prompt',
  prompt_edit: 'Edited a prompt',
  prompt_retire: 'Retired a prompt',
};

export const describeAction = ({ action, detail, subject }) =>
  [ACTIONS[action] ?? action, subject ?? detail].filter(Boolean).join(': ');
