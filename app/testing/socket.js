import { EventEmitter } from 'node:events';

/** Stands in for socket.io-client: an in-process emitter with the server's event names. */
class SocketStandIn extends EventEmitter {
  connected = false;
  active = true;
  /** What the app sent, as `[name, payload]`. */
  sent = [];
  acknowledge = () => ({ ok: true });
  hearAny = null;

  constructor(options) {
    super();
    this.options = options;
    this.connect();
  }

  connect() {
    this.active = true;
    Promise.resolve().then(() => {
      if (this.connected || !this.active) return;
      this.connected = true;
      this.emit('connect');
    });
    return this;
  }

  disconnect() {
    Object.assign(this, { connected: false, active: false });
    return this;
  }

  /** Loses the connection. As in Socket.IO, only the server's own disconnect stops the client from retrying. */
  drop(reason = 'transport close') {
    Object.assign(this, { connected: false, active: reason !== 'io server disconnect' });
    this.emit('disconnect', reason);
  }

  /** Delivers an event from the server, if the socket is connected. */
  receive(name, payload = {}) {
    if (!this.connected) return;
    this.hearAny?.(name, payload);
    this.emit(name, payload);
  }

  async emitWithAck(name, payload) {
    this.sent.push([name, payload]);
    return this.acknowledge(name, payload);
  }

  timeout() {
    return this;
  }

  off() {
    return this.removeAllListeners();
  }

  onAny(listener) {
    this.hearAny = listener;
    return this;
  }

  offAny() {
    return this.onAny(null);
  }
}

let latest = null;

export const io = (url, options) => (latest = new SocketStandIn(options));

/** The socket that the app opened last. */
export const currentSocket = () => latest;
