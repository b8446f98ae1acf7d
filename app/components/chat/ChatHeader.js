import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CHAT_LIFE, MINUTE } from '../../../rules/limits';
import { CHAT_ENDING_SOON } from '../../constants/chat';
import { RADIUS, SPACE } from '../../constants/look';
import { useBlockButton } from '../../hooks/useBlockButton';
import { useLargeText } from '../../hooks/useLargeText';
import { themed } from '../../hooks/useLook';
import { useServerTime } from '../../hooks/useServerTime';
import { useConfig } from '../../stores/config';
import { dismissChatNotice } from '../../stores/dismissedNotices';
import { refreshInbox } from '../../stores/inbox';
import Avatar from '../Avatar';
import Countdown from '../Countdown';
import { showDemoControls } from '../demo/DemoSheet';
import Gradient from '../Gradient';
import Header from '../Header';
import { chatActions } from '../inbox/rowActions';
import RoundButton from '../RoundButton';
import { report } from '../safetyActions';
import { showActions } from '../sheets';
import UserText from '../UserText';

const NARROWEST_WITH_AVATAR = 360;

function TimeBar({ endsAt }) {
  const styles = useThemed();
  const end = Date.parse(endsAt);
  const share = Math.min(1, Math.max(0, (end - useServerTime(MINUTE, end)) / CHAT_LIFE));
  return (
    <View aria-hidden style={styles.track}>
      <Gradient style={[styles.bar, { width: `${share * 100}%` }]} />
    </View>
  );
}

/** Who the chat is with, how long it has left, and Block within one tap. */
function ChatHeader({ chat, onDeleted }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const { width } = useWindowDimensions();
  const large = useLargeText();
  const demo = useConfig((config) => config.demo);
  const block = useBlockButton(chat.person);
  const { person } = chat;
  const reportChat = async () => (await report('chat', chat.id)) && dismissChatNotice(chat.id, 'together');
  const showMore = () =>
    showActions({
      title: t('chat.menu'),
      actions: [
        { icon: 'flag-outline', label: t('chat.report'), onPress: reportChat },
        ...chatActions(chat, onDeleted),
        demo && { icon: 'flask-outline', label: t('demo.title'), onPress: showDemoControls },
      ],
    });
  const buttons = (
    <>
      <RoundButton kind="plain" {...block} />
      <RoundButton icon="ellipsis-horizontal" label={t('common.more')} onPress={showMore} />
    </>
  );
  return (
    <>
      <Header leave="back" end={buttons}>
        <View style={styles.row}>
          {!large && width >= NARROWEST_WITH_AVATAR && (
            <Avatar person={person} size={44} ring={chat.together ? 'here' : undefined} onExpired={refreshInbox} />
          )}
          <View style={styles.words}>
            <UserText variant="strong" role="heading" numberOfLines={1}>
              {person.first_name}
            </UserText>
            <Countdown endsAt={chat.ends_at} urgentBelow={CHAT_ENDING_SOON} />
          </View>
        </View>
      </Header>
      <TimeBar endsAt={chat.ends_at} />
    </>
  );
}

export default memo(ChatHeader);

const useThemed = themed(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1, alignItems: 'flex-start' },
  track: {
    zIndex: 1,
    height: 3,
    marginHorizontal: RADIUS.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hairline,
  },
  bar: { height: 3, borderRadius: RADIUS.pill },
}));
