import { LinearGradient as NativeGradient } from 'expo-linear-gradient';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** A view filled with `colors` from top to bottom, or corner to corner if `diagonal`. */
export default function LinearGradient({ diagonal, ...props }) {
  return <NativeGradient {...(diagonal && DIAGONAL)} {...props} />;
}
