import { useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACE } from '../../constants/look';
import { useDirection } from '../../hooks/useDirection';
import { themed } from '../../hooks/useLook';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';

/** Slides toward the start of the line to uncover `actions`. */
export default function SwipeRow({ actions, children }) {
  const styles = useThemed();
  const direction = useDirection();
  const row = useRef(null);
  const [open, setOpen] = useState(false);
  const renderActions = () => (
    <View dir={direction} aria-hidden={!open} inert={!open} style={styles.actions}>
      {actions.map(({ label, icon, onPress }) => (
        <Tappable
          key={label}
          label={label}
          style={styles.action}
          onPress={() => {
            row.current.close();
            onPress();
          }}
        >
          <Icon name={icon} tone="danger" />
          <AppText variant="label" tone="danger" center maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
  // In a browser the swipeable measures itself wrongly under `dir="rtl"`, so only its content is given the direction.
  return (
    <View dir="ltr">
      <ReanimatedSwipeable
        ref={row}
        {...{ [direction === 'rtl' ? 'renderLeftActions' : 'renderRightActions']: renderActions }}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableWillOpen={() => setOpen(true)}
        onSwipeableWillClose={() => setOpen(false)}
        containerStyle={styles.container}
      >
        <View dir={direction}>{children}</View>
      </ReanimatedSwipeable>
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row', gap: SPACE.sm, paddingStart: SPACE.sm },
  action: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACE.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.dangerSoft,
  },
}));
