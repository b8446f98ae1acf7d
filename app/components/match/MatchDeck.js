import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { SPACE } from '../../constants/look';
import { useBlockButton } from '../../hooks/useBlockButton';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import RoundButton from '../RoundButton';
import { report } from '../safetyActions';
import SwipeCard from './SwipeCard';

const idOf = (card) => card.id;

function stacked(place) {
  'worklet';
  const depth = Math.min(Math.abs(place), 1);
  return { zIndex: Math.round(10 - place), transform: [{ scale: 1 - depth * 0.04 }] };
}

/** The carousel holds the stack. It knows no upward swipe, so the top card's own gesture decides. */
export default function MatchDeck({ cards, onVerdict }) {
  const { t } = useTranslation();
  const [size, onLayout] = useLayoutSize();
  const top = useRef(null);
  const block = useBlockButton(cards[0]);
  const verdictButton = (kind, icon, look) => (
    <RoundButton icon={icon} label={t(`match.${kind}`)} onPress={() => top.current?.fling(kind)} {...look} />
  );
  return (
    <>
      <View onLayout={onLayout} style={styles.fill}>
        {size && (
          <Carousel
            data={cards}
            keyExtractor={idOf}
            style={size}
            scrollEnabled={false}
            renderWindowSize={2}
            itemAnimation={stacked}
            renderItem={({ item, index }) => (
              <View style={styles.fill}>
                <SwipeCard
                  ref={index === 0 ? top : undefined}
                  card={item}
                  onTop={index === 0}
                  onVerdict={(kind) => onVerdict(item, kind)}
                />
              </View>
            )}
          />
        )}
      </View>
      <View style={styles.buttons}>
        <RoundButton kind="plain" {...block} />
        {/* They lie the way the swipes go, in Arabic too. */}
        <View dir="ltr" style={styles.verdicts}>
          {verdictButton('pass', 'close', { kind: 'white', size: 58 })}
          {verdictButton('super', 'star', { size: 48 })}
          {verdictButton('like', 'heart', { kind: 'primary', size: 58 })}
        </View>
        <RoundButton
          icon="flag-outline"
          kind="plain"
          label={t('safety.report')}
          onPress={() => report('user', cards[0].id)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
  },
  verdicts: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    ...Platform.select({ native: { direction: 'ltr' } }),
  },
});
