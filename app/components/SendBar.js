import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { SPACE } from '../constants/look';
import { themed } from '../hooks/useLook';
import { useOnline } from '../services/network';
import { setDraft, useDraft } from '../stores/drafts';
import { readText } from '../utils/text';
import Counter from './Counter';
import ErrorText from './ErrorText';
import RoundButton from './RoundButton';
import Strip from './Strip';
import TextBox from './TextBox';

export const SEND_BAR_HEIGHT = 48;

/**
 * The box at the foot of a chat, a line or a post. Its draft lives under `draftId`, and `onSend` gets the cleaned text.
 * `children` go before the box.
 */
export default function SendBar({
  ref,
  draftId,
  kind = 'message',
  label,
  placeholder = label,
  sendLabel,
  busy,
  error,
  onSend,
  children,
}) {
  const { t } = useTranslation();
  const styles = useThemed();
  const online = useOnline();
  const draft = useDraft(draftId);
  const typed = readText(kind, draft);
  const tooLong = typed.problem === 'text_too_long';
  const ready = online && !typed.problem;

  const send = () => ready && !busy && onSend(typed.text);
  const sendOnEnter = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  };

  return (
    <>
      {!online && <Strip icon="cloud-offline-outline">{t(draft ? 'common.offlineDraft' : 'common.offline')}</Strip>}
      <View style={styles.bar}>
        <ErrorText>{tooLong ? typed.error : error}</ErrorText>
        <Counter kind={kind} text={typed.text} from={0.85} />
        <View style={styles.row}>
          {children}
          <TextBox
            ref={ref}
            multiline
            grows
            label={label}
            placeholder={placeholder}
            autoComplete="off"
            value={draft}
            invalid={tooLong}
            paused={!online}
            onChangeText={(text) => setDraft(draftId, text)}
            {...(Platform.OS === 'web' && { enterKeyHint: 'send', onKeyPress: sendOnEnter })}
            style={styles.input}
          />
          <RoundButton
            icon="arrow-up"
            kind="primary"
            size={SEND_BAR_HEIGHT}
            label={sendLabel ?? t('chat.send')}
            disabled={!ready}
            busy={busy}
            onPress={send}
          />
        </View>
      </View>
    </>
  );
}

const useThemed = themed(({ colors }) => ({
  bar: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  input: {
    flex: 1,
    minHeight: SEND_BAR_HEIGHT,
    maxHeight: 122,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10.5,
    borderRadius: SEND_BAR_HEIGHT / 2,
    borderColor: colors.hairline,
  },
}));
