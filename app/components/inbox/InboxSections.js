import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHAT_ENDING_SOON } from '../../constants/chat';
import { SPACE } from '../../constants/look';
import { chatRoute, lineRoute, sendLineRoute } from '../../navigation/conversationRoutes';
import { awaitsMyAnswer, deadlineOf, findWith } from '../../utils/inboxChanges';
import { isolate } from '../../utils/text';
import InboxRow from './InboxRow';
import { chatActions, endedChatActions, lineActions, unmatchAction } from './rowActions';
import SectionTitle from './SectionTitle';

const theirsThenSoonest = (a, b) => a.mine - b.mine || deadlineOf(a) - deadlineOf(b);
const lastActive = (chat) => Date.parse(chat.last_message?.sent_at ?? chat.opened_at);

function Section({ title, rows }) {
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle style={styles.title}>{title}</SectionTitle>
      {rows}
    </View>
  );
}

export default function InboxSections({ inbox }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const wordsOf = (message) => {
    if (!message) return { note: t('inbox.noMessages') };
    if (message.reported) return { note: t('safety.reported') };
    return { preview: message.mine ? t('inbox.youSaid', { text: isolate(message.text) }) : message.text };
  };

  const lines = [...inbox.openers]
    .sort(theirsThenSoonest)
    .map((opener) => (
      <InboxRow
        key={opener.id}
        person={opener.person}
        {...wordsOf(opener)}
        unread={awaitsMyAnswer(opener) ? 1 : 0}
        countdown={{ endsAt: opener.expires_at }}
        actions={lineActions(opener)}
        onPress={() => navigate(...lineRoute(opener.id))}
      />
    ));
  const chats = [...inbox.chats]
    .sort((a, b) => lastActive(b) - lastActive(a))
    .map((chat) => (
      <InboxRow
        key={chat.id}
        person={chat.person}
        ring={chat.together ? 'here' : undefined}
        {...wordsOf(chat.last_message)}
        unread={chat.unread}
        countdown={{ endsAt: chat.ends_at, urgentBelow: CHAT_ENDING_SOON }}
        actions={chatActions(chat)}
        onPress={() => navigate(...chatRoute(chat.id))}
      />
    ));
  const ended = inbox.ended_chats.map((chat) => (
    <InboxRow
      key={chat.id}
      icon="hourglass-outline"
      title={t('inbox.ended')}
      note={t(chat.reported ? 'safety.reported' : 'inbox.endedNote')}
      actions={endedChatActions(chat)}
      onPress={() => navigate(...chatRoute(chat.id))}
    />
  ));
  const matches = inbox.matches
    .filter(({ person }) => !findWith(inbox.chats, person.id))
    .map(({ id, person }) => (
      <InboxRow
        key={id}
        person={person}
        note={t('inbox.writeFirst')}
        actions={[unmatchAction(id)]}
        onPress={() => navigate(...sendLineRoute(person.id))}
      />
    ));

  return (
    <>
      {inbox.super_likes.length > 0 && (
        <InboxRow
          icon="star"
          title={t('match.superLikes')}
          note={t('match.waiting', { count: inbox.super_likes.length })}
          onPress={() => navigate('SuperLikes')}
        />
      )}
      <Section title={t('inbox.lines')} rows={lines} />
      <Section title={t('inbox.chats')} rows={[...chats, ...ended]} />
      <Section title={t('inbox.matches')} rows={matches} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  title: { paddingHorizontal: SPACE.xs },
});
