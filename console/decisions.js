// The choices on a report's card, and what each tells the moderator before and after.
import { MINUTE } from '../rules/limits.js';
import { ANONYMOUS_REMOVAL_DELAY as DELAY } from '../rules/moderation.js';
import { SUSPENSION, TYPES } from './wording.js';

const LATER = `${DELAY.min / MINUTE} to ${DELAY.max / MINUTE} minutes after the suspension, so that the timing does not give its author away`;

export const POSTPONED = `The anonymous item is removed ${LATER}.`;

const choice = (label, question, effect, done) => ({ label, question, effect, done });
const clearing = (label, what) =>
  choice(label, `Remove this profile’s ${what}?`, 'They can add another.', `Removed the profile’s ${what}.`);

function suspension({ type, decisions, post_state: state }, { author, copies }) {
  const onWall = type !== 'user' && decisions.includes('remove');
  if (author?.status !== 'active') {
    const effect = 'The account is not active, so nothing more happens to it.';
    return !onWall && choice('Uphold', 'Uphold this report?', effect, 'Report upheld.');
  }
  const anonymousFate = state === 'hidden' ? 'stays hidden, and is removed later' : `leaves the wall ${LATER}`;
  const timing = copies.some((copy) => copy.anonymous) ? anonymousFate : 'is removed too';
  const effect = onWall ? `${SUSPENSION} The ${type} ${timing}.` : SUSPENSION;
  return choice('Suspend', 'Suspend this account?', effect, 'Account suspended.');
}

/** By the server's name for each decision. Those that would do nothing are left out. */
export function choicesFor(target, side) {
  const { type } = target;
  const [photo, line] = ['photo', 'line'].map((field) => side.author && side.copies.some((copy) => copy[field]));
  const stays =
    target.post_state === 'hidden' ? 'The post returns to its wall.' : 'Nothing happens to the account or its content.';
  const choices = {
    dismiss: choice('Dismiss', 'Dismiss this report?', stays, 'Report dismissed.'),
    remove:
      type === 'user'
        ? photo && line && clearing('Remove both', 'photo and line')
        : choice(
            'Remove',
            `Remove this ${type}?`,
            'It goes for good, with the replies under it.',
            `${TYPES[type]} removed.`,
          ),
    remove_photo: photo && clearing('Remove photo', 'photo'),
    remove_line: line && clearing('Remove line', 'line'),
    suspend: suspension(target, side),
  };
  return target.decisions
    .filter((decision) => choices[decision])
    .map((decision) => ({ decision, ...choices[decision] }));
}
