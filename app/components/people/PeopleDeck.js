import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { SPACE } from '../../constants/look';
import { useLargeText } from '../../hooks/useLargeText';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLook } from '../../hooks/useLook';
import { useFootSpace } from '../../hooks/useTabBarSpace';
import LinearGradient from '../LinearGradient';
import RoundButton from '../RoundButton';
import PersonCard from './PersonCard';
import SafetyButtons from './SafetyButtons';
import WriteButton from './WriteButton';

const SLIDE = { type: 'timing', duration: 260 };
const idOf = (card) => card.id;

function leaveScrollingToTheCard(pan) {
  pan.activeOffsetX([-12, 12]).failOffsetY([-16, 16]);
  pan.config.touchAction = 'pan-y';
}

/** One card at a time. `index` is the card in front, which every button under the deck acts on. */
export default function PeopleDeck({ cards, index, onMove }) {
  const { t } = useTranslation();
  const { ground } = useLook().colors;
  const large = useLargeText();
  const carousel = useRef(null);
  const [size, onLayout] = useLayoutSize();
  const paddingBottom = useFootSpace();
  const step = (by) => {
    carousel.current.scrollTo({ index: index + by });
    onMove(index + by);
  };
  return (
    <>
      <View onLayout={onLayout} style={styles.deck}>
        {size && (
          <Carousel
            ref={carousel}
            data={cards}
            keyExtractor={idOf}
            defaultIndex={index}
            style={size}
            animation={SLIDE}
            snapMode="nearest"
            snapMomentum={0.12}
            renderWindowSize={2}
            onConfigurePanGesture={leaveScrollingToTheCard}
            onSnapToItem={onMove}
            renderItem={({ item, index: place }) => (
              <View inert={place !== index} style={styles.deck}>
                <PersonCard card={item} height={size.height} />
              </View>
            )}
          />
        )}
        <LinearGradient colors={[`${ground}00`, ground]} style={styles.fade} />
      </View>
      <View style={[styles.foot, { paddingBottom }]}>
        <WriteButton person={cards[index]} />
        <View style={styles.row}>
          <RoundButton
            icon="chevron-back"
            label={t('people.previous')}
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <SafetyButtons person={cards[index]} iconsOnly={large} style={styles.deck} />
          <RoundButton
            icon="chevron-forward"
            label={t('people.next')}
            disabled={index === cards.length - 1}
            onPress={() => step(1)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1 },
  fade: { position: 'absolute', start: 0, end: 0, bottom: 0, height: SPACE.lg, pointerEvents: 'none' },
  foot: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
});
