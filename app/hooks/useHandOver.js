import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Once there is a `route`, puts it in this screen's place, so that Back does not return to a step that is over. */
export function useHandOver(route, beforeLeaving) {
  const navigation = useNavigation();
  const due = useIsFocused() && Boolean(route);
  const leave = useEffectEvent(() => {
    beforeLeaving?.();
    navigation.replace(...route);
  });
  useEffect(() => {
    if (due) leave();
  }, [due]);
}
