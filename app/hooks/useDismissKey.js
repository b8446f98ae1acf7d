import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `dismiss` is given, Android's back button calls it instead of leaving the screen. */
export function useDismissKey(dismiss) {
  useEffect(() => {
    if (!dismiss) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [dismiss]);
}
