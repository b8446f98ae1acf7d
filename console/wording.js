import { DAY, HOUR, MINUTE } from '../rules/limits.js';
import { isolate } from '../rules/text.js';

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

export const SUSPENSION = 'They are cut off at once, their chats end, and everything with their name is hidden.';

export const TYPES = {
  post: 'Post',
  comment: 'Comment',
  user: 'Profile',
  message: 'Message',
  opener: 'Opening line',
  chat: 'Chat',
};

export const REASONS = new Map([
  ['harassment', 'Harassment'],
  ['sexual', 'Sexual content'],
  ['hate', 'Hate'],
  ['spam', 'Spam or scam'],
  ['under_age', 'Under 18'],
  ['danger', 'Someone is in danger'],
  ['other', 'Something else'],
]);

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
  remove_photo: 'Removed a photo',
  remove_line: 'Removed a line',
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

const ON_A_REPORT = ['dismiss', 'uphold', 'remove', 'remove_photo', 'remove_line'];

export function describeAction({ action, detail, subject }) {
  const object = ON_A_REPORT.includes(action) ? TYPES[detail].toLowerCase() : (subject ?? detail);
  return object ? `${ACTIONS[action]}: ${isolate(object)}` : ACTIONS[action];
}
