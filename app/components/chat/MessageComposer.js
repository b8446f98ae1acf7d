import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { TEXT_LIMITS } from '../../../rules/limits';
import { countCharacters } from '../../../rules/text';
import { SPACE } from '../../constants/look';
import { useOnline } from '../../services/network';
import { setDraft, useDraft } from '../../stores/drafts';
import { readText } from '../../utils/text';
import AppText from '../AppText';
import ErrorText from '../ErrorText';
import RoundButton from '../RoundButton';
import TextBox from '../TextBox';
import Strip from './Strip';

const COUNT_FROM = TEXT_LIMITS.message * 0.9;
const HEIGHT = 50;

/** The box at the foot of a chat or a line. Its draft lives under `draftId`; `onSend` gets the cleaned text. */
export default function MessageComposer({ draftId, label, busy, error, onSend }) {
  const { t } = useTranslation();
  const input = useRef(null);
  const online = useOnline();
  const draft = useDraft(draftId);
  const typed = readText('message', draft);
  const tooLong = typed.problem === 'text_too_long';
  const count = typed.text.length < COUNT_FROM ? 0 : countCharacters(typed.text);
  const ready = online && !typed.problem;

  const send = () => {
    if (!ready || busy) return;
    onSend(typed.text);
    // A browser moves the focus to the button, which would close its keyboard between messages.
    input.current.focus();
  };
  const sendOnEnter = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  };

  return (
    <>
      {!online && <Strip icon="cloud-offline-outline">{t('chat.offline')}</Strip>}
      <View style={styles.composer}>
        <ErrorText>{tooLong ? typed.error : error}</ErrorText>
        {count >= COUNT_FROM && (
          <AppText variant="caption" tone={tooLong ? 'danger' : 'faint'} direction="ltr" style={styles.counter}>
            {`${count}/${TEXT_LIMITS.message}`}
          </AppText>
        )}
        <View style={styles.row}>
          <TextBox
            ref={input}
            multiline
            label={label}
            placeholder={label}
            autoComplete="off"
            value={draft}
            invalid={tooLong}
            readOnly={!online}
            onChangeText={(text) => setDraft(draftId, text)}
            {...(Platform.OS === 'web' && { rows: 1, enterKeyHint: 'send', onKeyPress: sendOnEnter })}
            style={styles.input}
          />
          <RoundButton
            icon="arrow-up"
            kind="primary"
            size={HEIGHT}
            label={t('chat.send')}
            disabled={!ready}
            busy={busy}
            onPress={send}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  counter: { alignSelf: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  input: { flex: 1, maxHeight: 146, borderRadius: HEIGHT / 2, ...Platform.select({ web: { fieldSizing: 'content' } }) },
});
