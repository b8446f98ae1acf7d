import { Text, View } from 'react-native';
import { firstCharacters } from '../../rules/text';
import { RADIUS, TYPE } from '../constants/look';
import { themed, useLook } from '../hooks/useLook';
import Gradient from './Gradient';
import Icon from './Icon';
import Photo from './Photo';

const RING_AND_GAP = 4.5;

/** The colour behind a person's initial, the same on every screen. */
export const colorOf = (person, colors) =>
  colors.initials[parseInt(person.id.slice(0, 4), 16) % colors.initials.length];

// Alone, the letter ه looks like the digit ٥, so it is written as it begins a word.
export const initialOf = (person) => firstCharacters(person.first_name, 1).toUpperCase().replace('ه', 'هـ');

/** A person's photo or initial, or glasses for nobody. `ring` is 'here' (bright) or 'earlier' (thin and grey). */
export default function Avatar({ person, size = 40, ring, onExpired }) {
  const styles = useThemed();
  const { colors } = useLook();
  const inner = ring ? size - 2 * RING_AND_GAP : size;
  const fill = person ? colorOf(person, colors) : colors.accentSoft;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }, ring === 'earlier' && styles.earlier]}>
      {ring === 'here' && (
        <Gradient ring style={styles.ring}>
          <View style={styles.gap} />
        </Gradient>
      )}
      <View style={[styles.circle, styles.face, { width: inner, height: inner, backgroundColor: fill }]}>
        {!person && <Icon name="glasses-outline" size={inner * 0.58} tone="accent" />}
        {person?.photo && <Photo photo={person.photo} thumb onExpired={onExpired} style={styles.photo} />}
        {person && !person.photo && (
          <Text
            allowFontScaling={false}
            style={[TYPE.title, styles.initial, { fontSize: inner * 0.42, lineHeight: inner * 0.7 }]}
          >
            {initialOf(person)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  earlier: { borderWidth: 1, borderColor: colors.hairline },
  ring: { position: 'absolute', inset: 0, padding: 2.5, borderRadius: RADIUS.pill },
  gap: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  face: { overflow: 'hidden' },
  photo: { width: '100%', height: '100%' },
  initial: { color: colors.white },
}));
