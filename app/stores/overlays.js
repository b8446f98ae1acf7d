import { Keyboard } from 'react-native';
import { createAccountStore } from './accountStore';

/** Sheets and the photo viewer, lowest first. They are drawn at the root, under the notice. */
export const useOverlays = createAccountStore(() => ({ stack: [] }));

let lastId = 0;

/** Shows `render(close)` over the app, and returns `close`. `onClosed` runs however the user closes it. */
export function openOverlay(render, onClosed) {
  const id = ++lastId;
  const close = () => {
    useOverlays.setState(({ stack }) => ({ stack: stack.filter((overlay) => overlay.id !== id) }));
    onClosed?.();
  };
  Keyboard.dismiss();
  useOverlays.setState(({ stack }) => ({ stack: [...stack, { id, render, close }] }));
  return close;
}

export const closeOverlays = () => useOverlays.getState().stack.forEach(({ close }) => close());
