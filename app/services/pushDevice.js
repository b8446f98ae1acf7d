import { NativeModules } from 'react-native';
import { t } from '../locales';
import { serverNow } from './clock';

const CHANNEL = 'conversations';

async function withNotifee(work) {
  // Notifee throws on import without its native half, as in Expo Go. Metro treats that as fatal, even inside a `try`.
  if (!NativeModules.NotifeeApiModule) return;
  const library = require('@notifee/react-native');
  try {
    await work(library.default, library);
  } catch (error) {
    console.warn(`A notification failed: ${error.message}`);
  }
}

async function describe(notifee, { AndroidImportance }, { kind, id, until }, shownAt) {
  await notifee.createChannel({ id: CHANNEL, name: t('inbox.alerts.channel'), importance: AndroidImportance.HIGH });
  return {
    id,
    title: t('common.appName'),
    body: t(`inbox.alerts.${kind}`),
    data: { kind, id },
    android: {
      channelId: CHANNEL,
      pressAction: { id: 'default' },
      // Android takes it down at the deadline even if the app has been closed.
      timeoutAfter: Math.max(1, Math.round(until - shownAt)),
    },
    ios: { sound: 'default' },
  };
}

export const askPermission = () => withNotifee((notifee) => notifee.requestPermission());

export const show = (alert) =>
  withNotifee(async (notifee, names) =>
    notifee.displayNotification(await describe(notifee, names, alert, serverNow())),
  );

/** The system keeps the timer, since a backgrounded app's own do not run. It counts on the phone's clock. */
export const showAt = (alert, time) =>
  withNotifee(async (notifee, names) =>
    notifee.createTriggerNotification(await describe(notifee, names, alert, time), {
      type: names.TriggerType.TIMESTAMP,
      timestamp: Math.round(Date.now() + time - serverNow()),
    }),
  );

export const withdraw = (id) => withNotifee((notifee) => notifee.cancelNotification(id));

export const withdrawAll = () => withNotifee((notifee) => notifee.cancelAllNotifications());

/** Calls back with `{ kind, id }` for each tapped notification, and for the one that started the app. */
export const watchTaps = (onTap) =>
  withNotifee(async (notifee, { EventType }) => {
    const onEvent = async ({ type, detail }) => {
      if (type === EventType.PRESS) onTap(detail.notification.data);
    };
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    const initial = await notifee.getInitialNotification();
    if (initial?.notification) onTap(initial.notification.data);
  });
