/** One kind of announcement. `listen` returns the function that stops listening. */
export function createSignal() {
  const listeners = new Set();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    announce: (...values) => [...listeners].forEach((listener) => listener(...values)),
  };
}

/** One function that calls each of these, which stop listeners or timers. */
export const stopAll = (stops) => () => stops.forEach((stop) => stop());
