import { useState } from 'react';

/** `[size, onLayout]`. A browser measures a covered screen as empty, which is ignored so that its deck keeps its place. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, onLayout];
}
