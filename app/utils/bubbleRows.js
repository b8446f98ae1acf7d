import { MINUTE } from '../../rules/limits';

const GROUP_WITHIN = 3 * MINUTE;

const statusOf = (message) => message.status ?? 'sent';

// The rows are built again for each new message, and parsing every time was most of that.
const times = new WeakMap();
const timeOf = (message) => times.get(message) ?? times.set(message, Date.parse(message.sent_at)).get(message);

function belongTogether(earlier, later) {
  if (!earlier || earlier.mine !== later.mine || statusOf(earlier) !== statusOf(later)) return false;
  return statusOf(later) !== 'sent' || timeOf(later) - timeOf(earlier) <= GROUP_WITHIN;
}

/** A thread as list rows: acknowledged messages, then unsent ones, each knowing its place in a run by one person. */
export function bubbleRows({ messages, outbox }, origin) {
  const all = [...messages, ...outbox];
  const joined = all.map((message, index) => belongTogether(all[index - 1], message));
  return all.map((message, index) => ({
    // A bubble keeps its key when the server acknowledges it, so it does not jump.
    key: message.client_id ?? message.id,
    message,
    status: statusOf(message),
    openingLine: origin === 'opener' && message.seq === 1,
    startsGroup: !joined[index],
    endsGroup: !joined[index + 1],
  }));
}

export const sameBubbleRow = (a, b) =>
  a.message === b.message && a.startsGroup === b.startsGroup && a.endsGroup === b.endsGroup;
