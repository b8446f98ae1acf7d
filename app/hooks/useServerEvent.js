import { useEffect, useEffectEvent } from 'react';
import { onServerEvent } from '../services/realtime';

/** Hears a socket event while mounted. 'connect' comes after every reconnect. */
export function useServerEvent(name, handler) {
  const handle = useEffectEvent(handler);
  useEffect(() => onServerEvent(name, (payload) => handle(payload)), [name]);
}
