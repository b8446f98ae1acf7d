import { io } from 'socket.io-client';
import { REQUEST_TIMEOUT } from '../../rules/limits';
import { createSignal } from '../../rules/signal';
import { i18n } from '../locales';
import { backoff, LONGEST_BACKOFF } from '../utils/backoff';
import { syncClock } from './clock';
import { onForegroundChange } from './foreground';
import { onBackOnline, probeServer, serverAnswered } from './network';
import { SERVER_URL } from './serverUrl';

const events = createSignal();
let socket = null;

/**
 * Hears a server event on this and every later socket, and returns how to stop. Two more names are ours: 'connect'
 * after every connect and reconnect, and 'dismissed' when the server refuses or closes the socket.
 */
export const onServerEvent = (name, handler) => events.listen((heard, payload) => heard === name && handler(payload));

/** Resolves with the server's acknowledgement, or null if there is no connection or no answer. */
export async function askServer(name, payload) {
  if (!socket?.connected) return null;
  return socket
    .timeout(REQUEST_TIMEOUT)
    .emitWithAck(name, payload)
    .catch(() => null);
}

/** Keeps a socket open until the returned function is called. */
export function connectRealtime(token) {
  const own = io(SERVER_URL, {
    // Long polling would need sticky sessions. Browsers drop the header on a websocket, hence `auth` too.
    transports: ['websocket'],
    extraHeaders: { Authorization: `Bearer ${token}` },
    auth: (send) => send({ token, language: i18n.language }),
    reconnectionDelayMax: LONGEST_BACKOFF,
    forceNew: true,
  });
  socket = own;
  let dismissals = 0;
  let retry;

  // Socket.IO retries a lost connection by itself, but not one that the server refused or closed.
  const onDropped = () => {
    if (own.active) return probeServer();
    clearTimeout(retry);
    retry = setTimeout(() => own.connect(), backoff(dismissals++));
    events.announce('dismissed');
  };
  const skipBackoff = () => {
    if (!own.connected) own.disconnect().connect();
  };

  own.on('connect', () => {
    dismissals = 0;
    clearTimeout(retry);
    serverAnswered();
    events.announce('connect');
  });
  own.on('disconnect', onDropped);
  own.on('connect_error', onDropped);
  own.on('clock', ({ now }) => syncClock(now));
  own.onAny(events.announce);
  const stops = [onBackOnline(skipBackoff), onForegroundChange((shown) => shown && skipBackoff())];

  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(retry);
    own.off().offAny().disconnect();
    if (socket === own) socket = null;
  };
}
