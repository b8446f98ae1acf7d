// Each is memoised, because the inbox stays mounted under an open chat and hears every message.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CHAT_ENDING_SOON } from '../../constants/chat';
import { chatRoute, lineRoute, sendLineRoute } from '../../navigation/conversationRoutes';
import { useThreads } from '../../stores/chat';
import { awaitsMyAnswer } from '../../utils/inboxChanges';
import InboxRow from './InboxRow';
import { chatActions, endedChatActions, lineActions, unmatchAction } from './rowActions';

const wordsOf = ({ text, mine, reported }, t) => (reported ? { note: t('safety.reported') } : { preview: text, mine });

function useRow(route) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { t, open: () => navigation.navigate(...route) };
}

export const SuperLikesRow = memo(function SuperLikesRow({ count }) {
  const { t, open } = useRow(['SuperLikes']);
  return <InboxRow icon="star" title={t('match.superLikes')} note={t('match.waiting', { count })} onPress={open} />;
});

export const LineRow = memo(function LineRow({ item: opener }) {
  const { t, open } = useRow(lineRoute(opener.id));
  return (
    <InboxRow
      person={opener.person}
      {...wordsOf(opener, t)}
      unread={awaitsMyAnswer(opener) ? 1 : 0}
      countdown={{ endsAt: opener.expires_at }}
      actions={lineActions(opener)}
      onPress={open}
    />
  );
});

export const ChatRow = memo(function ChatRow({ item: chat }) {
  const { t, open } = useRow(chatRoute(chat.id));
  const unsent = useThreads((threads) => threads[chat.id]?.outbox.some(({ status }) => status === 'failed'));
  return (
    <InboxRow
      person={chat.person}
      ring={chat.together ? 'here' : undefined}
      {...(unsent ? { note: t('inbox.unsent'), warning: true } : wordsOf(chat.last_message, t))}
      unread={chat.unread}
      countdown={{ endsAt: chat.ends_at, urgentBelow: CHAT_ENDING_SOON }}
      actions={chatActions(chat)}
      onPress={open}
    />
  );
});

export const EndedChatRow = memo(function EndedChatRow({ item: chat }) {
  const { t, open } = useRow(chatRoute(chat.id));
  const note = t(chat.reported ? 'safety.reported' : 'inbox.endedNote');
  return (
    <InboxRow
      icon="hourglass-outline"
      title={t('inbox.ended')}
      note={note}
      actions={endedChatActions(chat)}
      onPress={open}
    />
  );
});

export const MatchRow = memo(function MatchRow({ item: { id, person } }) {
  const { t, open } = useRow(sendLineRoute(person.id));
  return <InboxRow person={person} note={t('inbox.writeFirst')} actions={[unmatchAction(id)]} onPress={open} />;
});
