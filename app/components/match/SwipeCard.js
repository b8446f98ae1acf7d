import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../../constants/look';
import { useLargeText } from '../../hooks/useLargeText';
import { themed } from '../../hooks/useLook';
import { matchDeck } from '../../stores/people';
import { swipeVerdict } from '../../utils/swipeVerdict';
import AppText from '../AppText';
import PersonCover from '../people/PersonCover';
import UserText from '../UserText';

const FLIGHT = { duration: 200 };
const FAR = COLUMN_WIDTH * 1.6;

/** Names what letting go now would do. */
function Stamp({ kind, x, y }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const shown = useAnimatedStyle(() => {
    const verdict = swipeVerdict({ translationX: x.get(), translationY: y.get(), velocityX: 0, velocityY: 0 });
    return { opacity: verdict === kind ? 1 : 0 };
  });
  return (
    <Animated.View aria-hidden style={[styles.stampPlace, shown]}>
      <View style={styles.stamp}>
        <AppText variant="heading" tone="ink">
          {t(`match.${kind}`)}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** A card that flies off right, left or up and then calls `onVerdict`. Its `ref` has `fling(kind)` for the buttons. */
export default function SwipeCard({ ref, card, onTop, onVerdict }) {
  const styles = useThemed();
  const large = useLargeText();
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const flung = useSharedValue(false);

  const fling = (kind) => {
    'worklet';
    if (flung.get()) return;
    flung.set(true);
    const [along, distance] = kind === 'super' ? [y, -FAR] : [x, kind === 'like' ? FAR : -FAR];
    along.set(withTiming(distance, FLIGHT, () => scheduleOnRN(onVerdict, kind)));
  };
  useImperativeHandle(ref, () => ({ fling }));

  const pan = Gesture.Pan()
    .enabled(onTop)
    .onUpdate(({ translationX, translationY }) => {
      if (flung.get()) return;
      x.set(translationX);
      y.set(translationY);
    })
    .onEnd((drag, released) => {
      const kind = released && swipeVerdict(drag);
      if (kind) return fling(kind);
      if (flung.get()) return;
      x.set(withTiming(0, FLIGHT));
      y.set(withTiming(0, FLIGHT));
    });
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { rotate: `${x.get() / 24}deg` }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.card, moved]}>
        <PersonCover card={card} onExpired={matchDeck.refresh} style={styles.cover}>
          {Boolean(card.line) && (
            <UserText tone="white" numberOfLines={large ? 1 : 3}>
              {card.line}
            </UserText>
          )}
        </PersonCover>
        {['like', 'pass', 'super'].map((kind) => (
          <Stamp key={kind} kind={kind} x={x} y={y} />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const useThemed = themed(({ card, colors }) => ({
  card: { flex: 1, margin: SPACE.lg, marginBottom: SPACE.md },
  cover: { ...card, flex: 1, borderRadius: RADIUS.xl },
  stampPlace: { position: 'absolute', top: '22%', start: 0, end: 0, alignItems: 'center', pointerEvents: 'none' },
  stamp: {
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.white,
  },
}));
