import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../services/network';
import { setDraft, useDraft } from '../../stores/drafts';
import { sendLine, writeToHiddenChat, writeToMatch } from '../../stores/firstWords';
import { readText } from '../../utils/text';
import Button from '../Button';
import Fact from '../Fact';
import Field from '../Field';

const WAYS = {
  open: { kind: 'opener', send: (personId, contact, text) => sendLine(personId, text) },
  match: { kind: 'message', send: (personId, { match_id }, text) => writeToMatch(personId, match_id, text) },
  chat: { kind: 'message', send: (personId, { chat_id }, text) => writeToHiddenChat(personId, chat_id, text) },
};

/** An opening line, or the first message to a match or into a chat that was deleted for me, as `contact` allows. */
export default function FirstWordsForm({ personId, contact, onRefused }) {
  const { t } = useTranslation();
  const online = useOnline();
  const draft = useDraft(personId);
  const { kind, send } = WAYS[contact.state];
  const { text, problem } = readText(kind, draft);
  const sending = useAction(() => send(personId, contact, text), onRefused);
  return (
    <>
      <Field
        autoFocus
        multiline
        grows
        autoComplete="off"
        kind={kind}
        label={t(`people.write.${kind}`)}
        placeholder={t('people.write.placeholder')}
        value={draft}
        readOnly={sending.busy}
        paused={!online}
        onChangeText={(typed) => {
          setDraft(personId, typed);
          sending.clear();
        }}
        error={sending.refusal?.message}
        hint={online ? undefined : t('common.offlineDraft')}
        inputStyle={styles.input}
      />
      <Button
        icon="paper-plane-outline"
        label={t('chat.send')}
        disabled={!online || Boolean(problem)}
        busy={sending.busy}
        onPress={sending.run}
      />
      <Fact icon="timer-outline">{t(`people.write.terms.${contact.state}`)}</Fact>
      <Fact icon="phone-portrait-outline">{t('people.write.whenSeen')}</Fact>
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 112, maxHeight: 200 } });
