import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { INBOX } from '../../navigation/conversationRoutes';
import Button from '../Button';
import Header from '../Header';
import Reported from '../Reported';
import StateScreen from '../StateScreen';

/** What is left of a line or chat: no name and no text. `onReport` is given while its evidence can still be copied. */
export default function ConversationOver({ heading, title, message, reported, onReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Header leave="back" title={heading} />
      <StateScreen
        icon="hourglass-outline"
        title={title}
        message={message}
        action={{ label: t('inbox.open'), onPress: () => navigation.popTo(...INBOX) }}
      >
        {reported && <Reported />}
        {onReport && !reported && (
          <Button kind="plain" icon="flag-outline" label={t('safety.report')} onPress={onReport} />
        )}
      </StateScreen>
    </>
  );
}
