import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AwaitInbox from '../components/chat/AwaitInbox';
import ConversationOver from '../components/chat/ConversationOver';
import PendingLine from '../components/chat/PendingLine';
import Loading from '../components/Loading';
import { report } from '../components/safetyActions';
import { useHandOver } from '../hooks/useHandOver';
import { useHasPassed } from '../hooks/useHasPassed';
import { chatRoute } from '../navigation/conversationRoutes';
import { ignoreRefusal } from '../services/api';
import { fetchLine } from '../stores/firstWords';
import { useInbox } from '../stores/inbox';
import { deadlineOf, findById, findWith } from '../utils/inboxChanges';

/** Enough of a line to follow it into its chat or to report it once it is gone, and none of its words. */
const traceOf = (opener) => ({
  personId: opener.person.id,
  mine: opener.mine,
  reported: opener.reported,
  answered: opener.state === 'answered',
  deadline: deadlineOf(opener),
});

const UNKNOWN = { mine: true, deadline: 0 };

function GoneLine({ openerId, trace }) {
  const { t } = useTranslation();
  const [reported, setReported] = useState(trace.reported);
  const timeIsUp = useHasPassed(trace.deadline);
  const lapsed = timeIsUp && trace !== UNKNOWN && !trace.answered;
  // A sender who blocks first does not take the evidence along.
  const reportable = !timeIsUp && !trace.mine && !trace.answered && !reported;
  return (
    <ConversationOver
      heading={t('chat.line.title')}
      title={t(lapsed ? 'chat.line.lapsedTitle' : 'chat.line.goneTitle')}
      message={t(lapsed ? 'chat.line.lapsed' : reportable ? 'chat.line.goneReportable' : 'chat.line.gone')}
      reported={reported}
      onReport={reportable ? async () => setReported(await report('opener', openerId)) : undefined}
    />
  );
}

function Line({ openerId }) {
  const opener = useInbox(({ openers }) => findById(openers, openerId));
  const [trace, setTrace] = useState(null);
  if (opener && (!trace || trace.reported !== opener.reported)) setTrace(traceOf(opener));

  // Opened from a notification or a reload after the line had left the inbox.
  const unseen = !opener && !trace;
  useEffect(() => {
    if (!unseen) return;
    fetchLine(openerId).then(
      (line) => setTrace(traceOf(line)),
      (refusal) => {
        ignoreRefusal(refusal);
        setTrace(UNKNOWN);
      },
    );
  }, [unseen, openerId]);

  const chatId = useInbox(({ chats }) => findWith(chats, trace?.personId)?.id);
  useHandOver(!opener && chatId && chatRoute(chatId));

  if (opener) return <PendingLine opener={opener} />;
  return trace && !chatId ? <GoneLine openerId={openerId} trace={trace} /> : <Loading />;
}

export default function LineView({ route }) {
  const { openerId } = route.params;
  return (
    <AwaitInbox>
      <Line key={openerId} openerId={openerId} />
    </AwaitInbox>
  );
}
