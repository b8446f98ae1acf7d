import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { chatRoute, lineRoute, sendLineRoute } from '../../navigation/conversationRoutes';
import { useInbox } from '../../stores/inbox';
import { findWith, lineInTheWay } from '../../utils/inboxChanges';
import Button from '../Button';

/** Leads to the chat or line that is already open with this person, or else to writing the first words. */
export default function WriteButton({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chatId = useInbox(({ chats }) => findWith(chats, person.id)?.id);
  const openerId = useInbox((inbox) => lineInTheWay(inbox, person.id)?.id);
  const matched = useInbox(({ matches }) => Boolean(findWith(matches, person.id)));
  const button = (icon, key, route) => (
    <Button icon={icon} label={t(key)} onPress={() => navigation.navigate(...route)} />
  );
  if (chatId) return button('chatbubbles-outline', 'people.openChat', chatRoute(chatId));
  if (openerId) return button('timer-outline', 'people.seeLine', lineRoute(openerId));
  return button('paper-plane-outline', matched ? 'people.startChat' : 'people.sendLine', sendLineRoute(person.id));
}
