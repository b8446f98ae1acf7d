import { useCallback, useEffect, useState } from 'react';
import { ignoreRefusal } from '../services/api';

/** Calls `fetchValue` on mounting, when it changes and on `reload`. The last value stays while the next is fetched. */
export function useFetched(fetchValue) {
  const [state, setState] = useState({ value: undefined, refusal: null });
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let wanted = true;
    fetchValue().then(
      (value) => wanted && setState({ value, refusal: null }),
      (refusal) => {
        ignoreRefusal(refusal);
        if (wanted) setState(({ value }) => ({ value, refusal }));
      },
    );
    return () => {
      wanted = false;
    };
  }, [fetchValue, attempt]);
  const reload = useCallback(() => {
    setState(({ value }) => ({ value, refusal: null }));
    setAttempt((count) => count + 1);
  }, []);
  return { ...state, reload };
}
