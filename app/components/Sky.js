import { View } from 'react-native';
import { RADIUS } from '../constants/look';
import { themed, useLook } from '../hooks/useLook';
import Icon from './Icon';
import LinearGradient from './LinearGradient';

/** The day or night sky behind the top of a screen. With `fades` it melts into the ground; `overcast` hides its orb. */
export default function Sky({ height, orbTop, fades, overcast }) {
  const styles = useThemed();
  const { colors, night } = useLook();
  return (
    <LinearGradient colors={fades ? [...colors.sky, colors.ground] : colors.sky} style={[styles.sky, { height }]}>
      {!overcast && (
        <View style={[styles.orb, !night && styles.sun, { top: orbTop }]}>
          {night && <Icon name="moon" size={40} tone="orb" />}
        </View>
      )}
    </LinearGradient>
  );
}

const useThemed = themed(({ colors, halo }) => ({
  sky: { position: 'absolute', top: 0, start: 0, end: 0, overflow: 'hidden', pointerEvents: 'none' },
  orb: { position: 'absolute', end: 44, width: 42, height: 42, borderRadius: RADIUS.pill },
  sun: { ...halo, backgroundColor: colors.orb },
}));
