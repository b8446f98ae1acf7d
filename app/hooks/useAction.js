import { useRef, useState } from 'react';
import { Refusal } from '../services/api';

/** Runs an async action one at a time, with `busy` for its button and its `refusal` for the screen. */
export function useAction(action, onRefused) {
  const [state, setState] = useState({ busy: false, refusal: null });
  const running = useRef(false);

  async function run(...values) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, refusal: null });
    let refusal = null;
    try {
      await action(...values);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusal = error;
      onRefused?.(error);
    } finally {
      running.current = false;
      setState({ busy: false, refusal });
    }
  }

  return { ...state, run, clear: () => setState((now) => (now.refusal ? { ...now, refusal: null } : now)) };
}
