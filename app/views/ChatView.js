import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AboveKeyboard from '../components/AboveKeyboard';
import AwaitInbox from '../components/chat/AwaitInbox';
import ChatHeader from '../components/chat/ChatHeader';
import ChatNotice from '../components/chat/ChatNotice';
import ConversationOver from '../components/chat/ConversationOver';
import MessageList from '../components/chat/MessageList';
import Later from '../components/Later';
import Loading from '../components/Loading';
import { report } from '../components/safetyActions';
import SendBar from '../components/SendBar';
import { useGoBack } from '../hooks/useGoBack';
import { useHasPassed } from '../hooks/useHasPassed';
import { useMarkRead } from '../hooks/useMarkRead';
import { sendMessage, syncThread, useThreads } from '../stores/chat';
import { dropDraft } from '../stores/drafts';
import { useInbox } from '../stores/inbox';
import { findById } from '../utils/inboxChanges';
import { EMPTY_THREAD, lastSeq } from '../utils/thread';

function OpenChat({ chat }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id, last_seq } = chat;
  const thread = useThreads((threads) => threads[id] ?? EMPTY_THREAD);
  useMarkRead(chat, lastSeq(thread));

  // The inbox may learn of a message whose own event was lost.
  const behind = !thread.loaded || last_seq > lastSeq(thread);
  useEffect(() => {
    if (behind) syncThread(id);
  }, [behind, id]);

  const send = (text) => {
    dropDraft(id);
    sendMessage(id, text);
  };
  return (
    <AboveKeyboard>
      <ChatHeader chat={chat} onDeleted={goBack} />
      <Later>
        {thread.loaded || thread.outbox.length > 0 ? (
          <MessageList chat={chat} thread={thread} />
        ) : (
          <Loading fills refusal={thread.failure} onRetry={() => syncThread(id)} />
        )}
        <ChatNotice chat={chat} thread={thread} />
        <SendBar draftId={id} label={t('chat.message')} onSend={send} />
      </Later>
    </AboveKeyboard>
  );
}

function ClosedChat({ chatId, endsAt }) {
  const { t } = useTranslation();
  const ended = useInbox((inbox) => findById(inbox.ended_chats, chatId));
  const ranOut = useHasPassed(endsAt ? Date.parse(endsAt) : 0) && Boolean(endsAt);
  const endedEarly = ended?.reported ? 'chat.unreadable' : 'chat.endedEarly';
  return (
    <ConversationOver
      heading={t('chat.title')}
      title={t('chat.overTitle')}
      message={t(ended ? endedEarly : ranOut ? 'chat.erased' : 'chat.nothingLeft')}
      reported={ended?.reported}
      onReport={ended && (() => report('chat', chatId))}
    />
  );
}

function Chat({ chatId }) {
  const chat = useInbox((inbox) => findById(inbox.chats, chatId));
  const [endsAt, setEndsAt] = useState(null);
  if (chat && !endsAt) setEndsAt(chat.ends_at);
  return chat ? <OpenChat chat={chat} /> : <ClosedChat chatId={chatId} endsAt={endsAt} />;
}

export default function ChatView({ route }) {
  const { chatId } = route.params;
  return (
    <AwaitInbox>
      <Chat key={chatId} chatId={chatId} />
    </AwaitInbox>
  );
}
