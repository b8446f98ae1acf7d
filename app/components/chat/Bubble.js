import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/look';
import { themed } from '../../hooks/useLook';
import { useStillPress } from '../../hooks/useStillPress';
import { formatClockTime } from '../../utils/clockTime';
import AppText from '../AppText';
import Gradient from '../Gradient';
import Reported from '../Reported';
import UserText from '../UserText';

function captionOf({ message, status, openingLine }, t) {
  if (status === 'sending') return t('chat.sending');
  if (status === 'failed') return message.reason ? `${t('chat.failed')} ${message.reason}` : t('chat.failed');
  const time = formatClockTime(message.sent_at);
  return openingLine ? t('chat.openingLineAt', { time }) : time;
}

/** One of `bubbleRows`. With `onPress` it is a button; `onLongPress` defaults to the same. */
export default function Bubble({ row, speaker, onPress, onLongPress = onPress }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const press = useStillPress(onPress, onLongPress);
  const { message, status, startsGroup, endsGroup } = row;
  const { mine, reported, text } = message;
  const failed = status === 'failed';
  const painted = mine && !failed;
  const shape = [
    styles.bubble,
    mine ? styles.mine : styles.theirs,
    !startsGroup && (mine ? styles.mineJoined : styles.theirsJoined),
    status === 'sending' && styles.sending,
    failed && styles.failed,
  ];
  const label = t(failed ? 'chat.unsentLabel' : 'chat.said', { speaker, text: reported ? t('safety.reported') : text });
  const words = (
    <>
      {painted && <Gradient style={styles.paint} />}
      {reported ? <Reported /> : <UserText tone={painted ? 'onGradient' : 'text'}>{text}</UserText>}
    </>
  );
  return (
    <View testID="bubble" style={[styles.row, mine && styles.myRow, startsGroup && styles.firstRow]}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          {...press}
          style={({ pressed }) => [shape, pressed && styles.pressed]}
        >
          {words}
        </Pressable>
      ) : (
        <View accessible role="group" aria-label={label} style={shape}>
          {words}
        </View>
      )}
      {endsGroup && (
        <AppText
          variant="caption"
          tone={failed ? 'danger' : 'faint'}
          onPress={failed ? onPress : undefined}
          style={styles.caption}
        >
          {captionOf(row, t)}
        </AppText>
      )}
    </View>
  );
}

const JOINED = 6;

const useThemed = themed(({ colors }) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: SPACE.lg, paddingTop: 3 },
  myRow: { alignItems: 'flex-end' },
  firstRow: { paddingTop: SPACE.sm },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: 10.5,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
  },
  mine: { borderBottomEndRadius: JOINED, backgroundColor: colors.buttonGradient[0] },
  theirs: { borderBottomStartRadius: JOINED, backgroundColor: colors.card },
  mineJoined: { borderTopEndRadius: JOINED },
  theirsJoined: { borderTopStartRadius: JOINED },
  paint: { position: 'absolute', inset: 0 },
  sending: { opacity: 0.9 },
  failed: { backgroundColor: colors.dangerSoft },
  pressed: { opacity: 0.65 },
  caption: { maxWidth: '84%', paddingHorizontal: 6, paddingTop: 3 },
}));
