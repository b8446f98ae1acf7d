import { HOUR, MINUTE, SECOND } from '../../../rules/limits';
import { setAppState } from '../../testing/phone';
import { atServerTime, serverNow, syncClock } from '../clock';

jest.useFakeTimers();

let start = Date.parse('2031-01-01T12:00:00Z');
const stamp = (time) => new Date(time).toISOString();

beforeEach(() => {
  start += 100 * HOUR;
  syncClock(stamp(start));
});

test("changing the phone's clock changes nothing", () => {
  jest.setSystemTime(Date.now() - 5 * HOUR);
  jest.advanceTimersByTime(MINUTE);
  expect(serverNow()).toBe(start + MINUTE);
});

test('time asleep counts, and a deadline that passed meanwhile fires on waking', () => {
  const action = jest.fn();
  atServerTime(start + HOUR, action);
  setAppState('background');
  jest.setSystemTime(Date.now() + 2 * HOUR);
  setAppState('active');
  jest.advanceTimersByTime(0);
  expect(action).toHaveBeenCalledTimes(1);

  // It was no sleep: the phone's clock had been changed.
  syncClock(stamp(start + SECOND));
  expect(serverNow()).toBe(start + SECOND);
});

test('a slow answer does not set the clock back', () => {
  const askedAt = performance.now();
  jest.advanceTimersByTime(10 * SECOND);
  syncClock(stamp(start), askedAt);
  expect(serverNow()).toBe(start + 10 * SECOND);
});
