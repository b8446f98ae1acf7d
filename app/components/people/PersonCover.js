import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from '../../constants/look';
import { useLargeText } from '../../hooks/useLargeText';
import { themed, useLook } from '../../hooks/useLook';
import { useStillPress } from '../../hooks/useStillPress';
import AppText from '../AppText';
import { colorOf, initialOf } from '../Avatar';
import LinearGradient from '../LinearGradient';
import Photo from '../Photo';
import UserText from '../UserText';

// Opacities, as the last two digits of a hex colour.
const SHEEN = '4D';
const CLEAR = '00';
const LONGEST_LARGE_NAME = 14;

function Tag({ label, dot }) {
  const styles = useThemed();
  return (
    <View style={styles.tag}>
      {dot && <View style={styles.dot} />}
      <AppText variant="label" tone="ink">
        {label}
      </AppText>
    </View>
  );
}

/** A person's photo or initial, fading to black under their name. `actions` run down its side; `children` follow the name. */
export default function PersonCover({ card, onEnlarge, onExpired, actions, style, children }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const { colors } = useLook();
  const large = useLargeText();
  // A Match card cannot scroll, and everyone in that deck is here now.
  const cramped = large && !actions;
  const press = useStillPress(onEnlarge);
  return (
    <View style={[styles.cover, style, { backgroundColor: colorOf(card, colors) }]}>
      {card.photo ? (
        <Photo photo={card.photo} onExpired={onExpired} style={StyleSheet.absoluteFill} />
      ) : (
        <LinearGradient
          colors={[colors.white + SHEEN, colors.white + CLEAR]}
          diagonal
          style={StyleSheet.absoluteFill}
        />
      )}
      <View aria-hidden style={[styles.picture, large && styles.shortPicture]}>
        {!card.photo && !large && (
          <Text allowFontScaling={false} style={[TYPE.title, styles.initial]}>
            {initialOf(card)}
          </Text>
        )}
        <LinearGradient colors={[colors.black + CLEAR, colors.scrim]} style={styles.dusk} />
      </View>
      {card.photo && onEnlarge && (
        <Pressable role="button" aria-label={t('common.enlargePhoto')} style={StyleSheet.absoluteFill} {...press} />
      )}
      <LinearGradient colors={[colors.scrim, colors.ink]} style={[styles.foot, actions && styles.besideActions]}>
        <View style={styles.wrap}>
          {card.here_now && !cramped && <Tag dot label={t('common.hereNow')} />}
          {card.follows_you && <Tag label={t('people.followsYou')} />}
          {card.sample && <Tag label={t('common.sample')} />}
        </View>
        <View style={[styles.wrap, styles.baseline]}>
          <UserText
            atStart
            variant={card.first_name.length > LONGEST_LARGE_NAME ? 'heading' : 'title'}
            tone="white"
            role="heading"
            numberOfLines={actions ? undefined : 2}
          >
            {card.first_name}
          </UserText>
          <AppText tone="white" direction="ltr">
            {card.age_range}
          </AppText>
        </View>
        {children}
      </LinearGradient>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  cover: { overflow: 'hidden', userSelect: 'none' },
  picture: {
    flexGrow: 1,
    flexShrink: 1000,
    flexBasis: 170,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  shortPicture: { flexBasis: 88 },
  initial: { fontSize: 120, lineHeight: 170, color: colors.white, opacity: 0.7 },
  dusk: { position: 'absolute', start: 0, end: 0, bottom: 0, height: 88 },
  foot: { flexShrink: 1, gap: SPACE.xs, padding: SPACE.lg, paddingTop: SPACE.xs, pointerEvents: 'none' },
  besideActions: { paddingEnd: SPACE.lg + TOUCH_TARGET + SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xs },
  baseline: { alignItems: 'baseline', rowGap: 0 },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.md,
    backgroundColor: colors.white,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.buttonGradient[0] },
  actions: { position: 'absolute', end: SPACE.lg, bottom: SPACE.lg, gap: SPACE.sm },
}));
