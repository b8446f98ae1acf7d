import { t } from '../locales';
import { atServerTime } from './clock';

// Safari on an iPhone has no Notification outside an installed web app.
const permission = () => window.Notification?.permission;

const shown = new Map();
const timers = new Map();
let tapped;

export async function askPermission() {
  if (permission() === 'default') await Notification.requestPermission();
}

export function show({ kind, id }) {
  if (permission() !== 'granted') return;
  try {
    const notification = new Notification(t('common.appName'), {
      body: t(`inbox.alerts.${kind}`),
      tag: id,
      renotify: true,
    });
    notification.onclick = () => {
      window.focus();
      tapped({ kind, id });
    };
    shown.set(id, notification);
  } catch (error) {
    // Chrome on Android shows them only from a service worker.
    console.warn(`A notification failed: ${error.message}`);
  }
}

export function showAt(alert, time) {
  timers.get(alert.id)?.();
  timers.set(
    alert.id,
    atServerTime(time, () => show(alert)),
  );
}

export function withdraw(id) {
  shown.get(id)?.close();
  timers.get(id)?.();
  shown.delete(id);
  timers.delete(id);
}

export const withdrawAll = () => [...shown.keys(), ...timers.keys()].forEach(withdraw);

export function watchTaps(onTap) {
  tapped = onTap;
  // Nothing could take them down once the page is gone.
  window.addEventListener('pagehide', withdrawAll);
}
