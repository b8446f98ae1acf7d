import { useEffect } from 'react';

/** While `dismiss` is given, Escape calls it. */
export function useDismissKey(dismiss) {
  useEffect(() => {
    if (!dismiss) return;
    const onKey = ({ key }) => key === 'Escape' && dismiss();
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [dismiss]);
}
