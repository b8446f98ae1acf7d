import { useLook } from '../hooks/useLook';
import LinearGradient from './LinearGradient';

/** A view filled with the button gradient, or with `ring` the ring gradient. */
export default function Gradient({ ring, ...props }) {
  const { colors } = useLook();
  return <LinearGradient colors={ring ? colors.ringGradient : colors.buttonGradient} diagonal {...props} />;
}
