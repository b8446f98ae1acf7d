import { StyleSheet } from 'react-native';
import { TEXT_LIMITS } from '../../rules/limits';
import { countCharacters } from '../../rules/text';
import AppText from './AppText';

/** How much of its `kind`'s limit a text has used. It is hidden until the `from` share of that. */
export default function Counter({ kind, text, from = 0 }) {
  const limit = TEXT_LIMITS[kind];
  const count = text.length < limit * from ? 0 : countCharacters(text);
  if (count < limit * from) return null;
  return (
    <AppText variant="caption" tone={count > limit ? 'danger' : 'faint'} direction="ltr" style={styles.counter}>
      {`${count}/${limit}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ counter: { flexShrink: 0, alignSelf: 'flex-end' } });
