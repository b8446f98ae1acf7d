import { useEffect, useState } from 'react';
import { onClockMoved, serverNow } from '../services/clock';

/** The server's time, renewed every `step` ms in phase with the moment `origin`. Keep it in a leaf component. */
export function useServerTime(step, origin = 0) {
  const [, setTicks] = useState(0);
  useEffect(() => {
    let timer;
    const aim = () => {
      clearTimeout(timer);
      timer = setTimeout(tick, ((((origin - serverNow()) % step) + step) % step) + 1);
    };
    const tick = () => {
      setTicks((ticks) => ticks + 1);
      aim();
    };
    aim();
    const stopListening = onClockMoved(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [step, origin]);
  return serverNow();
}
