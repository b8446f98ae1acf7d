import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { answerLine } from '../../stores/firstWords';
import { declineLine, refreshInbox } from '../../stores/inbox';
import { notify, notifyRefusal } from '../../stores/notice';
import AboveKeyboard from '../AboveKeyboard';
import Countdown from '../Countdown';
import Fact from '../Fact';
import Header from '../Header';
import PersonSummary from '../people/PersonSummary';
import SafetyButtons, { QuietButton } from '../people/SafetyButtons';
import SendBar from '../SendBar';
import TitleRow from '../TitleRow';
import Bubble from './Bubble';

/** A line that is waiting: to be answered here, or by the person whom it was sent to. */
export default function PendingLine({ opener }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id, mine, person } = opener;
  // If it was refused because the line has lapsed or been answered elsewhere, the inbox will say which.
  const answer = useAction((text) => answerLine(id, text), refreshInbox);
  const decline = useAction(async () => {
    await declineLine(id);
    goBack();
    notify(t('chat.line.declined'));
  }, notifyRefusal);
  const scroll = useRef(null);
  const showLine = () => scroll.current?.scrollToEnd({ animated: false });
  const row = { message: opener, status: 'sent', openingLine: true, startsGroup: true, endsGroup: true };

  return (
    <AboveKeyboard>
      <Header leave="back">
        <TitleRow title={t(mine ? 'chat.line.yours' : 'chat.line.theirs')}>
          <Countdown endsAt={opener.expires_at} />
        </TitleRow>
      </Header>
      {/* As in a chat, the line stays in view at the foot on a short screen and above the keyboard. */}
      <ScrollView
        ref={scroll}
        onLayout={showLine}
        onContentSizeChange={showLine}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.intro}>
          <PersonSummary intro person={person} />
        </View>
        <View style={[styles.block, styles.facts]}>
          <Fact icon="hourglass-outline">{t(mine ? 'chat.line.waiting' : 'chat.line.terms')}</Fact>
          {mine && <Fact icon="phone-portrait-outline">{t('people.write.whenSeen')}</Fact>}
        </View>
        <Bubble row={row} speaker={mine ? t('chat.you') : person.first_name} />
        <SafetyButtons person={person} opener={mine ? undefined : opener} style={styles.block}>
          {!mine && (
            <QuietButton
              icon="close-circle-outline"
              label={t('chat.line.decline')}
              busy={decline.busy}
              onPress={decline.run}
            />
          )}
        </SafetyButtons>
      </ScrollView>
      {!mine && (
        <SendBar
          draftId={id}
          label={t('chat.line.answer')}
          busy={answer.busy}
          error={answer.refusal?.message}
          onSend={answer.run}
        />
      )}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.sm, paddingTop: SPACE.lg },
  block: { paddingHorizontal: SPACE.lg },
  intro: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg },
  facts: { gap: SPACE.md },
});
