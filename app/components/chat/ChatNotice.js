import { useTranslation } from 'react-i18next';
import { MINUTE } from '../../../rules/limits';
import { CHAT_ENDING_SOON } from '../../constants/chat';
import { useHasPassed } from '../../hooks/useHasPassed';
import { useOnline } from '../../services/network';
import { dismissChatNotice, useDismissedNotices } from '../../stores/dismissedNotices';
import { deadlineOf } from '../../utils/inboxChanges';
import Strip from '../Strip';

/** One notice at most: the end drawing near, or else the nudge to meet while both are at the same venue. */
export default function ChatNotice({ chat, thread }) {
  const { t } = useTranslation();
  const dismissed = useDismissedNotices((chats) => chats[chat.id]);
  const lastMinute = useHasPassed(deadlineOf(chat) - MINUTE);
  const endingSoon = useHasPassed(deadlineOf(chat) - CHAT_ENDING_SOON);
  const online = useOnline();
  // Nobody should be urged to meet someone whom they have reported.
  const reported = chat.person.reported || thread.messages.some((message) => message.reported);
  const together = chat.together && online && thread.loaded && !reported;
  const due = { lastMinute, endingSoon: endingSoon && !lastMinute, together };
  const name = Object.keys(due).find((key) => due[key] && !dismissed?.[key]);
  if (!name) return null;
  const nudge = name === 'together';
  return (
    <Strip
      icon={nudge ? 'cafe-outline' : 'hourglass-outline'}
      urgent={!nudge}
      onDismiss={() => dismissChatNotice(chat.id, name)}
    >
      {t(`chat.notices.${name}`)}
    </Strip>
  );
}
