import { useRef } from 'react';

const FURTHEST_TAP = 10;

/** Pressable props for something that can also be swiped. In a browser the end of a drag would count as a press. */
export function useStillPress(onPress) {
  const startX = useRef(undefined);
  return {
    onPointerDown: ({ nativeEvent }) => {
      startX.current = nativeEvent.pageX;
    },
    onPress: ({ nativeEvent } = {}) => {
      const dragged = Math.abs(nativeEvent?.pageX - startX.current) > FURTHEST_TAP;
      startX.current = undefined;
      if (!dragged) onPress();
    },
  };
}
