import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';

/** Slides in from `from` points below its place, unless the user has asked for less motion. */
export default function Rise({ from, style, ...props }) {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : from));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 200,
      easing,
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
