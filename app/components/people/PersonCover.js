import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { RADIUS, SPACE, TYPE } from '../../constants/look';
import { themed, useLook } from '../../hooks/useLook';
import { useStillPress } from '../../hooks/useStillPress';
import AppText from '../AppText';
import { colorOf, initialOf } from '../Avatar';
import Photo from '../Photo';
import UserText from '../UserText';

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
  const press = useStillPress(onEnlarge);
  return (
    <View style={[styles.cover, { backgroundColor: colorOf(card, colors) }, style]}>
      {card.photo ? (
        <Photo photo={card.photo} onExpired={onExpired} style={StyleSheet.absoluteFill} />
      ) : (
        <View aria-hidden style={styles.initialPlace}>
          <Text allowFontScaling={false} selectable={false} style={[TYPE.title, styles.initial]}>
            {initialOf(card)}
          </Text>
        </View>
      )}
      {card.photo && onEnlarge && (
        <Pressable role="button" aria-label={t('common.enlargePhoto')} style={StyleSheet.absoluteFill} {...press} />
      )}
      <LinearGradient colors={['transparent', colors.scrim, colors.ink]} locations={[0, 0.5, 1]} style={styles.fade}>
        <View style={styles.words}>
          <View style={styles.wrap}>
            {card.here_now && <Tag dot label={t('common.hereNow')} />}
            {card.follows_you && <Tag label={t('people.followsYou')} />}
            {card.sample && <Tag label={t('common.sample')} />}
          </View>
          <View style={[styles.wrap, styles.baseline]}>
            <UserText variant="title" tone="white" role="heading">
              {card.first_name}
            </UserText>
            <AppText tone="white" direction="ltr">
              {card.age_range}
            </AppText>
          </View>
          {children}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </LinearGradient>
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  cover: { justifyContent: 'flex-end', overflow: 'hidden', userSelect: 'none' },
  initialPlace: { position: 'absolute', inset: 0, bottom: '14%', alignItems: 'center', justifyContent: 'center' },
  initial: { fontSize: 128, lineHeight: 200, color: colors.white, opacity: 0.6 },
  fade: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingTop: SPACE.xxl,
    minHeight: 180,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, gap: SPACE.xs, pointerEvents: 'none' },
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
  actions: { gap: SPACE.sm },
}));
