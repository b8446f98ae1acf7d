import { useEffect } from 'react';
import { stopAll } from '../../../rules/signal';
import { t } from '../../locales';
import { alertRoute } from '../../navigation/conversationRoutes';
import { navigationRef } from '../../navigation/navigationRef';
import { Push } from '../../services/push';
import { watchConversations } from '../../stores/conversations';
import { onConversationGone } from '../../stores/inbox';
import { dismissNotice, notify, useNotice } from '../../stores/notice';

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

/** A banner leaves early once the user has reached what it is about, or that is gone. Returns how to stop. */
function watchAlerts() {
  let banner = null;
  function show(alert) {
    notify(t(`inbox.alerts.${alert.kind}`), { icon: ICONS[alert.kind], onPress: () => open(alert) });
    banner = { alert, notice: useNotice.getState().notice };
  }
  function dismissIf(isStale) {
    if (banner && banner.notice === useNotice.getState().notice && isStale(banner.alert)) dismissNotice();
  }
  return stopAll([
    Push.onReceive((alert) => {
      if (alert.tapped) open(alert);
      else if (!alreadyOnScreen(alert)) show(alert);
    }),
    navigationRef.addListener('state', () => dismissIf(alreadyOnScreen)),
    onConversationGone((id) => dismissIf((alert) => alert.id === id)),
  ]);
}

/** Mounted once while signed in: follows the server, shows banners, and opens what a tapped notification names. */
export default function ConversationWatcher() {
  useEffect(() => watchAlerts(), []);
  useEffect(() => watchConversations(), []);
  return null;
}
