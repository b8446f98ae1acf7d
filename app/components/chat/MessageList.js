import { LegendList } from '@legendapp/list/react-native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import { discardUnsent, hideReported, retryUnsent } from '../../stores/chat';
import { bubbleRows, sameBubbleRow } from '../../utils/bubbleRows';
import { formatClockTime } from '../../utils/clockTime';
import { lastSeq } from '../../utils/thread';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import Pill from '../Pill';
import RoundButton from '../RoundButton';
import { report } from '../safetyActions';
import { showActions } from '../sheets';
import Bubble from './Bubble';

const NEAR_END = 120;
const keyOf = (row) => row.key;
// A row is recycled for one of its own side, which is built of the same views.
const sideOf = (row) => (row.message.mine ? 'mine' : 'theirs');

function MessageRow({ row, chatId, name }) {
  const { t } = useTranslation();
  const { id, client_id, mine, reported } = row.message;
  const offer = (...actions) => showActions({ title: t('chat.message'), actions });

  if (row.status === 'failed') {
    const retry = () => retryUnsent(chatId);
    const discard = () => discardUnsent(chatId, client_id);
    const choose = () =>
      offer(
        { icon: 'refresh', label: t('common.retry'), onPress: retry },
        { icon: 'trash-outline', label: t('chat.discard'), danger: true, onPress: discard },
      );
    return <Bubble row={row} speaker={t('chat.you')} onPress={retry} onLongPress={choose} />;
  }
  if (mine || reported) return <Bubble row={row} speaker={mine ? t('chat.you') : name} />;
  const reportIt = async () => (await report('message', id)) && hideReported(chatId, id);
  const choose = () => offer({ icon: 'flag-outline', label: t('chat.reportMessage'), onPress: reportIt });
  return <Bubble row={row} speaker={name} onPress={choose} />;
}

function Preface({ endsAt, sample }) {
  const { t } = useTranslation();
  return (
    <View style={styles.preface}>
      <Icon name="hourglass-outline" tone="faint" />
      <AppText variant="caption" tone="faint" center>
        {t('chat.erasedAt', { time: formatClockTime(endsAt) })}
      </AppText>
      {sample && <Pill label={t('chat.samplePerson')} />}
    </View>
  );
}

/** The bubbles, pinned to the newest unless the reader has scrolled up, when a pill counts what came since. */
export default function MessageList({ chat, thread }) {
  const { t } = useTranslation();
  const list = useRef(null);
  const rows = useMemo(() => bubbleRows(thread, chat.origin), [thread, chat.origin]);
  const { id: chatId, person } = chat;
  const renderItem = useCallback(
    ({ item }) => <MessageRow row={item} chatId={chatId} name={person.first_name} />,
    [chatId, person.first_name],
  );

  const [leftAtSeq, setLeftAtSeq] = useState(null);
  const onScroll = () => {
    const { distanceFromEnd, isFollowingEnd } = list.current.getState();
    const away = !isFollowingEnd && distanceFromEnd > NEAR_END;
    setLeftAtSeq((seq) => (away ? (seq ?? lastSeq(thread)) : null));
  };
  const toEnd = () => list.current.scrollToEnd({ animated: false });
  const unseen = leftAtSeq === null ? 0 : thread.messages.filter(({ seq, mine }) => seq > leftAtSeq && !mine).length;

  const justTyped = thread.outbox.at(-1)?.client_id;
  useEffect(() => {
    if (justTyped) list.current.scrollToEnd({ animated: false });
  }, [justTyped]);

  return (
    <View style={styles.fill}>
      <LegendList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={sideOf}
        itemsAreEqual={sameBubbleRow}
        renderItem={renderItem}
        recycleItems
        estimatedItemSize={60}
        drawDistance={800}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        ListHeaderComponent={<Preface endsAt={chat.ends_at} sample={person.sample} />}
        contentContainerStyle={styles.content}
        style={styles.fill}
      />
      {leftAtSeq !== null && (
        <View style={styles.jump}>
          {unseen > 0 ? (
            <Button compact icon="arrow-down" label={t('chat.newMessages', { count: unseen })} onPress={toEnd} />
          ) : (
            <RoundButton icon="arrow-down" label={t('chat.toNewest')} onPress={toEnd} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: SPACE.xs },
  preface: { alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.lg },
  jump: {
    position: 'absolute',
    start: SPACE.lg,
    end: SPACE.lg,
    bottom: SPACE.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
