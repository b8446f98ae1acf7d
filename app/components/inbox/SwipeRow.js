import { useRef, useState } from 'react';
import { I18nManager, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACE } from '../../constants/look';
import { useDirection } from '../../hooks/useDirection';
import { useLargeText } from '../../hooks/useLargeText';
import { themed } from '../../hooks/useLook';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';

const ACTION_WIDTH = 96;
// The swipeable reads this once, as it loads with this file, and a browser changes language without a restart.
const SWIPEABLE_DIRECTION = I18nManager.isRTL ? 'rtl' : 'ltr';

/**
 * Slides toward the start of the line to uncover `actions`. The swipeable only makes room for them: inside it, its
 * unused right-hand layer would lie over those on the left and take their taps.
 */
export default function SwipeRow({ actions, children }) {
  const styles = useThemed();
  const direction = useDirection();
  const large = useLargeText();
  const row = useRef(null);
  const [state, setState] = useState('closed');
  const open = state === 'open';
  const renderRoom = () => <View style={{ width: actions.length * (ACTION_WIDTH + SPACE.sm) }} />;
  return (
    <View>
      {state !== 'closed' && (
        <View aria-hidden={!open} inert={!open} style={[styles.actions, open && styles.inFront]}>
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
              <Icon name={icon} size={large ? 36 : 20} tone="danger" />
              {!large && (
                <AppText variant="label" tone="danger" center>
                  {label}
                </AppText>
              )}
            </Tappable>
          ))}
        </View>
      )}
      <View dir={SWIPEABLE_DIRECTION}>
        <ReanimatedSwipeable
          ref={row}
          {...{ [direction === 'rtl' ? 'renderLeftActions' : 'renderRightActions']: renderRoom }}
          overshootLeft={false}
          overshootRight={false}
          onSwipeableOpenStartDrag={() => setState('moving')}
          onSwipeableCloseStartDrag={() => setState('moving')}
          onSwipeableWillOpen={() => setState('open')}
          onSwipeableWillClose={() => setState('moving')}
          onSwipeableClose={() => setState('closed')}
          containerStyle={styles.container}
          childrenContainerStyle={styles.slider}
        >
          <View dir={direction}>{children}</View>
        </ReanimatedSwipeable>
      </View>
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  container: { overflow: 'visible' },
  slider: { borderRadius: RADIUS.lg, backgroundColor: colors.ground },
  actions: { position: 'absolute', top: 0, bottom: 0, end: 0, flexDirection: 'row', gap: SPACE.sm },
  inFront: { zIndex: 1 },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACE.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.dangerSoft,
  },
}));
