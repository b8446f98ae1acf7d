import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/look';
import { themed } from '../../hooks/useLook';
import { useStillPress } from '../../hooks/useStillPress';
import { refreshInbox } from '../../stores/inbox';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Countdown from '../Countdown';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Pill from '../Pill';
import { showActions } from '../sheets';
import Tappable from '../Tappable';
import UserText from '../UserText';
import SwipeRow from './SwipeRow';

const AVATAR = 48;

function Emblem({ icon, bright }) {
  const styles = useThemed();
  const Circle = bright ? Gradient : View;
  return (
    <Circle style={styles.emblem}>
      <Icon name={icon} size={22} tone={bright ? 'onGradient' : 'faint'} />
    </Circle>
  );
}

/**
 * A row about a `person`, or with an `icon` and a `title`. `preview` is user text and `note` is ours. A swipe, a long
 * press and a screen reader's menu all offer `actions`.
 */
export default function InboxRow({
  person,
  ring,
  icon,
  title = person.first_name,
  preview,
  mine,
  note,
  warning,
  unread,
  countdown,
  actions,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useThemed();
  const press = useStillPress(onPress, actions && (() => showActions({ title, actions })));
  const Words = preview ? UserText : AppText;
  const tone = warning ? 'danger' : unread ? 'text' : 'faint';
  const menu = actions && {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
  const row = (
    <Tappable style={styles.row} {...press} {...menu}>
      {person ? (
        <Avatar person={person} size={AVATAR} ring={ring} onExpired={refreshInbox} />
      ) : (
        <Emblem icon={icon} bright={!actions} />
      )}
      <View style={styles.words}>
        <View style={styles.top}>
          <View style={styles.name}>
            <UserText variant="strong" numberOfLines={person ? 1 : undefined}>
              {title}
            </UserText>
            {person?.sample && <Pill kind="neutral" label={t('common.sample')} />}
          </View>
          {countdown && <Countdown {...countdown} />}
        </View>
        <View style={styles.bottom}>
          {/* On one line with it, a preview that runs the other way would lose its start, not its end. */}
          {mine && (
            <AppText variant="small" tone={tone} style={styles.speaker}>
              {t('inbox.youSaid')}
            </AppText>
          )}
          <Words variant="small" tone={tone} numberOfLines={preview ? 1 : undefined}>
            {preview ?? note}
          </Words>
          {unread > 0 && (
            <View accessible role="img" aria-label={t('inbox.unread', { count: unread })} style={styles.unread}>
              <AppText variant="label" tone="onGradient">
                {unread > 99 ? '99+' : unread}
              </AppText>
            </View>
          )}
        </View>
      </View>
      {!countdown && <Icon name="chevron-forward" tone="faint" />}
    </Tappable>
  );
  return actions ? <SwipeRow actions={actions}>{row}</SwipeRow> : row;
}

const useThemed = themed(({ card, colors }) => ({
  row: {
    ...card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    userSelect: 'none',
  },
  emblem: {
    width: AVATAR,
    height: AVATAR,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.ground,
  },
  words: { flex: 1, gap: 3 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 96, flexDirection: 'row', alignItems: 'center', gap: 6 },
  bottom: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  speaker: { flexShrink: 0 },
  unread: {
    marginStart: 'auto',
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.buttonGradient[0],
  },
}));
