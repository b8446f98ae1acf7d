import assert from 'node:assert/strict';
import { io } from 'socket.io-client';

/** Calls a running server as one user, or signed out. `ok` methods assert success and give the body. */
export function createClient(url, token, headers = {}) {
  async function call(method, path, body) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  const succeeding = (method) => async (path, body) => {
    const reply = await call(method, path, body);
    assert.ok(reply.status < 300, `${method} ${path} gave ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };

  return {
    token,
    call,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),

    /** Asserts a refusal such as '403 not_present', and gives its body. */
    async refused(expected, method, path, body) {
      const reply = await call(method, path, body);
      assert.equal(`${reply.status} ${reply.body.error}`, expected);
      assert.ok(reply.body.message);
      return reply.body;
    },
  };
}

/** A connected socket that records what it hears. */
export async function connectSocket(url, token, options = {}) {
  const socket = io(url, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    auth: { token },
    ...options,
  });
  const events = [];
  socket.onAny((name, payload) => name === 'clock' || events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  return Object.assign(socket, {
    join: (venueId) => socket.emitWithAck('wall:join', { venue_id: venueId }),
    next: (name) => new Promise((resolve) => socket.once(name, resolve)),

    /** Everything heard since the last call. A socket keeps order, so a round trip flushes what was sent before it. */
    async heard(name) {
      await socket.emitWithAck('wall:join', {});
      const all = events.splice(0);
      return name ? all.filter((event) => event.name === name).map((event) => event.payload) : all;
    },
  });
}
