/** Lets React follow a value that lives outside it. All listeners hear at once, so none renders ahead of its parent. */
export function createSignal() {
  const listeners = new Set();
  return {
    announce: () => listeners.forEach((listener) => listener()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
