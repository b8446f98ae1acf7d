import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REACTIONS } from '../../../rules/limits';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/look';
import { themed } from '../../hooks/useLook';
import { useOnline } from '../../services/network';
import { toggleReaction } from '../../stores/posts';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';

/** A post's reactions as counts without names: those in use and a way to the rest, or with `large` all four. */
export default function Reactions({ post, large }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const online = useOnline();
  // An id, because the wall reuses a row for another post.
  const [choosingFor, setChoosingFor] = useState(null);
  const shown = REACTIONS.filter((emoji) => large || choosingFor === post.id || post.reactions[emoji] > 0);
  const react = (emoji) => {
    setChoosingFor(null);
    toggleReaction(post, emoji);
  };
  return (
    <View style={styles.row}>
      {shown.map((emoji) => {
        const count = post.reactions[emoji] ?? 0;
        const mine = post.my_reaction === emoji;
        return (
          <Tappable
            key={emoji}
            role="checkbox"
            aria-checked={mine}
            label={`${emoji} ${count}`}
            disabled={!online}
            onPress={() => react(emoji)}
            style={[styles.target, large && styles.share]}
          >
            <View style={[styles.chip, large && styles.large, mine && styles.mine]}>
              <AppText variant={large ? 'heading' : 'small'}>{emoji}</AppText>
              {count > 0 && (
                <AppText variant="small" tone={mine ? 'accent' : 'text'}>
                  {count}
                </AppText>
              )}
            </View>
          </Tappable>
        );
      })}
      {shown.length < REACTIONS.length && (
        <Tappable
          label={t('wall.react')}
          disabled={!online}
          onPress={() => setChoosingFor(post.id)}
          style={styles.target}
        >
          <View style={[styles.chip, styles.add]}>
            <Icon name="happy-outline" size={18} tone="faint" />
            <Icon name="add" size={12} tone="faint" />
          </View>
        </Tappable>
      )}
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  share: { flexGrow: 1 },
  chip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.ground,
    backgroundColor: colors.ground,
  },
  large: { minHeight: 40 },
  mine: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  add: { gap: 0, borderColor: colors.hairline, backgroundColor: colors.card },
}));
