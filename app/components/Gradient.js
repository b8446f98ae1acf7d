import { LinearGradient } from 'expo-linear-gradient';
import { useLook } from '../hooks/useLook';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** A view filled with the button gradient, or with `ring` the ring gradient. */
export default function Gradient({ ring, ...props }) {
  const { colors } = useLook();
  return (
    <LinearGradient colors={ring ? colors.ringGradient : colors.buttonGradient} start={START} end={END} {...props} />
  );
}
