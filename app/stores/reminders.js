import { MINUTE } from '../../rules/limits';
import { stopAll } from '../../rules/signal';
import { atServerTime, serverNow } from '../services/clock';
import { inForeground, onForegroundChange } from '../services/foreground';
import { Push } from '../services/push';
import { awaitsMyAnswer, deadlineOf } from '../utils/inboxChanges';
import { useInbox } from './inbox';

const REMIND_BEFORE = 5 * MINUTE;

/** Reminds once about each line that is about to lapse unanswered. Returns how to stop. */
export function watchReminders() {
  const planned = new Map();

  function plan(opener) {
    const alert = { kind: 'reminder', id: opener.id, until: deadlineOf(opener) };
    const time = alert.until - REMIND_BEFORE;
    if (time <= serverNow()) return undefined;
    if (!inForeground()) return void Push.raiseAt(alert, time);
    return atServerTime(time, () => serverNow() < alert.until && Push.raise(alert));
  }

  function forgetAll() {
    planned.forEach((cancel) => cancel?.());
    planned.clear();
  }

  function review() {
    const waiting = useInbox.getState().openers.filter(awaitsMyAnswer);
    for (const [id, cancel] of planned) {
      if (waiting.some((opener) => opener.id === id)) continue;
      cancel?.();
      planned.delete(id);
    }
    for (const opener of waiting) if (!planned.has(opener.id)) planned.set(opener.id, plan(opener));
  }

  const stops = [
    useInbox.subscribe(review),
    // In the app the badge says it all, and our own timers run. Outside it the system has to keep them.
    onForegroundChange((shown) => {
      forgetAll();
      if (shown) Push.withdrawAll();
      review();
    }),
    forgetAll,
  ];
  review();
  return stopAll(stops);
}
