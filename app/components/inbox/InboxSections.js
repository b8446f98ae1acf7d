import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import { deadlineOf, findWith } from '../../utils/inboxChanges';
import SectionTitle from '../SectionTitle';
import { ChatRow, EndedChatRow, LineRow, MatchRow, SuperLikesRow } from './rows';

const theirsThenSoonest = (a, b) => a.mine - b.mine || deadlineOf(a) - deadlineOf(b);
const latestFirst = (a, b) => Date.parse(b.last_message.sent_at) - Date.parse(a.last_message.sent_at);
const rowsOf = (Row, items) => items.map((item) => <Row key={item.id} item={item} />);

function Section({ title, rows }) {
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle style={styles.title}>{title}</SectionTitle>
      {rows}
    </View>
  );
}

export default function InboxSections({ inbox: { super_likes, openers, chats, ended_chats, matches } }) {
  const { t } = useTranslation();
  const withoutChat = matches.filter(({ person }) => !findWith(chats, person.id));
  return (
    <>
      {super_likes.length > 0 && <SuperLikesRow count={super_likes.length} />}
      <Section title={t('inbox.lines')} rows={rowsOf(LineRow, [...openers].sort(theirsThenSoonest))} />
      <Section
        title={t('inbox.chats')}
        rows={[...rowsOf(ChatRow, [...chats].sort(latestFirst)), ...rowsOf(EndedChatRow, ended_chats)]}
      />
      <Section title={t('inbox.matches')} rows={rowsOf(MatchRow, withoutChat)} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  title: { paddingHorizontal: SPACE.xs },
});
