import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/look';
import { themed } from '../hooks/useLook';
import AppText from './AppText';
import Tappable from './Tappable';

/** One choice among a few `options`, each `{ value, label }`. */
export default function Chips({ label, options, value, onChange }) {
  const styles = useThemed();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <AppText tone={chosen ? 'card' : 'muted'}>{option.label}</AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
