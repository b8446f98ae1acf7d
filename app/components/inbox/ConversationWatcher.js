import { useEffect } from 'react';
import { t } from '../../locales';
import { alertRoute } from '../../navigation/conversationRoutes';
import { navigationRef } from '../../navigation/navigationRef';
import { Push } from '../../services/push';
import { watchConversations } from '../../stores/conversations';
import { notify } from '../../stores/notice';

const ICONS = { line: 'paper-plane', answer: 'chatbubbles', message: 'chatbubble', reminder: 'timer' };

function open(alert) {
  if (navigationRef.isReady()) return navigationRef.navigate(...alertRoute(alert));
  const stop = navigationRef.addListener('ready', () => {
    stop();
    open(alert);
  });
}

function alreadyOnScreen({ kind, id, openerId }) {
  const { name, params } = (navigationRef.isReady() && navigationRef.getCurrentRoute()) || {};
  const shownId = params?.chatId ?? params?.openerId;
  return shownId ? shownId === id || shownId === openerId : name === 'Inbox' && kind !== 'reminder';
}

function onAlert(alert) {
  if (alert.tapped) return open(alert);
  if (alreadyOnScreen(alert)) return;
  notify(t(`inbox.alerts.${alert.kind}`), { icon: ICONS[alert.kind], onPress: () => open(alert) });
}

/** Mounted once while signed in: follows the server, shows banners, and opens what a tapped notification names. */
export default function ConversationWatcher() {
  useEffect(() => Push.onReceive(onAlert), []);
  useEffect(() => watchConversations(), []);
  return null;
}
