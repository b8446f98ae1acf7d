import { useRef } from 'react';

const FURTHEST_TAP = 10;

/**
 * Pressable props for something that can also be swiped or held. A browser would count the end of a drag as a press,
 * and the lifting of a held finger as a click on the sheet that has opened under it.
 */
export function useStillPress(onPress, onLongPress) {
  const touch = useRef({});
  const hold = () => {
    touch.current.held = true;
    onLongPress();
  };
  return {
    onPointerDown: ({ nativeEvent }) => {
      touch.current = { startX: nativeEvent.pageX };
    },
    onPress: ({ nativeEvent } = {}) => {
      const dragged = Math.abs(nativeEvent?.pageX - touch.current.startX) > FURTHEST_TAP;
      touch.current = {};
      if (!dragged) onPress();
    },
    onLongPress: onLongPress && hold,
    onTouchEnd: (event) => touch.current.held && event.preventDefault(),
  };
}
