import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REACTIONS } from '../../../rules/limits';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/look';
import { themed } from '../../hooks/useLook';
import { useOnline } from '../../services/network';
import { toggleReaction } from '../../stores/posts';
import AppText from '../AppText';
import Tappable from '../Tappable';

/** A post's reactions as counts without names: those in use, or with `all` the four to choose from. */
export default function Reactions({ post, all }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const online = useOnline();
  return (
    <View style={styles.row}>
      {REACTIONS.filter((emoji) => all || post.reactions[emoji] > 0).map((emoji) => {
        const count = post.reactions[emoji] ?? 0;
        const mine = post.my_reaction === emoji;
        return (
          <Tappable
            key={emoji}
            role="checkbox"
            aria-checked={mine}
            label={t('wall.reaction', { emoji, number: count })}
            disabled={!online}
            onPress={() => toggleReaction(post, emoji)}
            style={styles.target}
          >
            <View style={[styles.chip, all && styles.large, mine && styles.mine]}>
              <AppText variant={all ? 'heading' : 'small'}>{emoji}</AppText>
              {count > 0 && (
                <AppText variant="small" tone={mine ? 'accent' : 'text'}>
                  {count}
                </AppText>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.ground,
    backgroundColor: colors.ground,
  },
  large: { paddingHorizontal: SPACE.md, paddingVertical: 5 },
  mine: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
