import { createSignal } from '../../rules/signal';
import { inForeground } from './foreground';
import * as device from './pushDevice';

const received = createSignal();
let registered;
let watching;

/**
 * Notifications raised on the device, with no push vendor. An alert is `{ kind, id, until }`: what happened, to which
 * line or chat, and that conversation's deadline. It has no room for a name or a text, of which the OS would keep a copy.
 */
export const Push = {
  /** Asks for the permission, once a launch. */
  register: () => (registered ??= device.askPermission()),

  /** Hears `{ kind, id, tapped }` for alerts raised in the foreground and for tapped notifications. Returns how to stop. */
  onReceive(handler) {
    const stop = received.listen(handler);
    watching ??= Promise.resolve(device.watchTaps(({ kind, id }) => received.announce({ kind, id, tapped: true })));
    return stop;
  },

  raise: (alert) => (inForeground() ? received.announce({ ...alert, tapped: false }) : device.show(alert)),

  /** Leaves an alert with the system, to be shown at a time on the server's clock. */
  raiseAt: device.showAt,

  /** Takes down what is shown or scheduled for one conversation. */
  withdraw: device.withdraw,
  withdrawAll: device.withdrawAll,
};
