import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/look';
import { useLook } from '../hooks/useLook';
import AppText from './AppText';
import Icon from './Icon';

const KINDS = {
  accent: ['accentSoft', 'accent'],
  urgent: ['urgentSoft', 'urgent'],
  neutral: ['ground', 'faint'],
  onGradient: ['shade', 'onGradient'],
};

/** A small label that is not a button. */
export default function Pill({ label, icon, kind = 'accent', style, textStyle, ...props }) {
  const { colors } = useLook();
  const [fill, tone] = KINDS[kind];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }, style]} {...props}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="label" tone={tone} style={textStyle}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.md,
  },
});
