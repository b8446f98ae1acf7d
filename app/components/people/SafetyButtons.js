import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import { useBlockButton } from '../../hooks/useBlockButton';
import Button from '../Button';
import RoundButton from '../RoundButton';
import { report } from '../safetyActions';

export const QuietButton = (props) => <Button compact kind="plain" style={styles.button} {...props} />;
const QuietIcon = (props) => <RoundButton kind="plain" size={56} {...props} />;

/** Block and Report, after any `children`. The report is of the person, or of the `opener` if one is given. */
export default function SafetyButtons({ person, opener, iconsOnly, onBlocked, style, children }) {
  const { t } = useTranslation();
  const block = useBlockButton(person, onBlocked);
  const { id, reported } = opener ?? person;
  const Action = iconsOnly ? QuietIcon : QuietButton;
  return (
    <View style={[styles.row, style]}>
      {children}
      <Action {...block} />
      {!reported && (
        <Action icon="flag-outline" label={t('safety.report')} onPress={() => report(opener ? 'opener' : 'user', id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.xs },
  button: { paddingHorizontal: SPACE.sm, gap: SPACE.xs },
});
