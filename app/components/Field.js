import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/look';
import { readText } from '../utils/text';
import AppText from './AppText';
import Counter from './Counter';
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
        {kind && <Counter kind={kind} text={typed.text} />}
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
});
