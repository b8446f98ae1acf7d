import { AppState } from 'react-native';

// iOS says 'inactive' under its own permission dialogs, which is not leaving the app.
export const inForeground = () => AppState.currentState !== 'background';

/** Calls `handler(true)` on coming back to the app and `handler(false)` on leaving it. Returns how to stop. */
export function onForegroundChange(handler) {
  let shown = inForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state !== 'background') === shown) return;
    shown = !shown;
    handler(shown);
  });
  return () => subscription.remove();
}
