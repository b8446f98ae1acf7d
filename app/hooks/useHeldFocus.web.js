import { useEffect, useRef } from 'react';

/** A ref for a view that takes the keyboard's focus while it is shown, then hands it back. */
export function useHeldFocus() {
  const view = useRef(null);
  useEffect(() => {
    const opener = document.activeElement;
    view.current.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, []);
  return view;
}
