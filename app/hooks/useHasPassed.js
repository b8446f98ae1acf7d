import { useEffect, useReducer } from 'react';
import { atServerTime, serverNow } from '../services/clock';

/** Whether the server's clock has reached `time`. Renders once more, when it does. */
export function useHasPassed(time) {
  const [, renderAgain] = useReducer((count) => count + 1, 0);
  const passed = serverNow() >= time;
  useEffect(() => (passed ? undefined : atServerTime(time, renderAgain)), [passed, time]);
  return passed;
}
