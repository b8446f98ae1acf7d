import { StyleSheet, View } from 'react-native';
import { TEXT_LIMITS } from '../../rules/limits';
import { countCharacters } from '../../rules/text';
import { SPACE } from '../constants/look';
import { readText } from '../utils/text';
import AppText from './AppText';
import ErrorText from './ErrorText';
import TextBox from './TextBox';

/** A labelled input. With `kind`, a key of TEXT_LIMITS, it counts characters and says when there are too many. */
export default function Field({ label, kind, hint, error, value, style, inputStyle, ...props }) {
  const typed = kind && readText(kind, value);
  const tooLong = typed?.problem === 'text_too_long';
  const problem = tooLong ? typed.error : error;
  return (
    <View style={[styles.field, style]}>
      <View style={styles.top}>
        <AppText variant="strong">{label}</AppText>
        {kind && (
          <AppText variant="caption" tone={tooLong ? 'danger' : 'faint'} direction="ltr" style={styles.counter}>
            {`${countCharacters(typed.text)}/${TEXT_LIMITS[kind]}`}
          </AppText>
        )}
      </View>
      <TextBox label={label} value={value} invalid={Boolean(problem)} style={inputStyle} {...props} />
      <ErrorText>{problem}</ErrorText>
      {hint && !problem && (
        <AppText variant="small" tone="faint">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
  counter: { flexShrink: 0 },
});
