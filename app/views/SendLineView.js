import { useTranslation } from 'react-i18next';
import FormScroll from '../components/FormScroll';
import Header from '../components/Header';
import { unmatchAction } from '../components/inbox/rowActions';
import Loading from '../components/Loading';
import ClosedDoor from '../components/people/ClosedDoor';
import FirstWordsForm from '../components/people/FirstWordsForm';
import PersonSummary from '../components/people/PersonSummary';
import SafetyButtons, { QuietButton } from '../components/people/SafetyButtons';
import { useContact } from '../hooks/useContact';
import { useDeck } from '../hooks/useDeck';
import { useGoBack } from '../hooks/useGoBack';
import { useHandOver } from '../hooks/useHandOver';
import { chatRoute, lineRoute } from '../navigation/conversationRoutes';
import { moveDraft } from '../stores/drafts';
import { useInbox } from '../stores/inbox';
import { peopleDeck } from '../stores/people';
import { findById, findWith, lineInTheWay } from '../utils/inboxChanges';
import { explain } from '../utils/text';

function SendLine({ personId }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { contact, failure, refresh } = useContact(personId);
  const card = findById(useDeck(peopleDeck).cards ?? [], personId);
  const { openers, chats, matches, super_likes } = useInbox();
  const person = card ?? findWith([...matches, ...super_likes], personId)?.person;
  const match = findWith(matches, personId);
  const unmatch = match && unmatchAction(match.id, goBack);

  // Sending ends here too. If they wrote first meanwhile, the words typed so far become the answer's draft.
  const chat = findWith(chats, personId);
  const opener = lineInTheWay({ openers, matches }, personId);
  useHandOver(chat ? chatRoute(chat.id) : opener && lineRoute(opener.id), () => moveDraft(personId, chat ?? opener));

  const refusal = contact?.state === 'line' && !opener ? { message: explain('opener_pending') } : contact?.refusal;
  const title = t(!contact || contact.state === 'open' || refusal ? 'people.sendLine' : 'people.startChat');
  return (
    <>
      <Header leave="back" title={title} />
      <FormScroll>
        {person && <PersonSummary person={person} />}
        {!contact && <Loading refusal={failure} onRetry={failure?.temporary ? refresh : undefined} />}
        {refusal && <ClosedDoor refusal={refusal} card={card} onChanged={refresh} />}
        {contact && !refusal && !opener && !chat && (
          <FirstWordsForm personId={personId} contact={contact} onRefused={refresh} />
        )}
        {person && (
          <SafetyButtons person={person} onBlocked={goBack}>
            {unmatch && <QuietButton icon={unmatch.icon} label={unmatch.label} onPress={unmatch.onPress} />}
          </SafetyButtons>
        )}
      </FormScroll>
    </>
  );
}

export default function SendLineView({ route: { params } }) {
  return <SendLine key={params.personId} personId={params.personId} />;
}
