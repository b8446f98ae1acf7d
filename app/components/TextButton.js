import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../constants/look';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

/** A quiet action: small words with a full-size target. */
export default function TextButton({ label, icon, tone = 'faint', numberOfLines, style, ...props }) {
  return (
    <Tappable label={label} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="small" tone={tone} numberOfLines={numberOfLines}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});
