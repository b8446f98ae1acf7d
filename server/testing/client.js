import assert from 'node:assert/strict';
import { io } from 'socket.io-client';

/** Calls a running server as one user, or signed out. `call` gives any reply; the others assert success and give the body. */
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

  async function ok(method, path, body) {
    const reply = await call(method, path, body);
    assert.ok(reply.status < 300, `${method} ${path} gave ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
  const succeeding = (method) => (path, body) => ok(method, path, body);

  return {
    token,
    call,
    ok,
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

/** A demo server's mail, as a function from an address to the newest link sent to it. */
const outboxOf = (guest) => async (email) =>
  (await guest.get(`/dev/outbox?email=${encodeURIComponent(email)}`)).messages[0].link;

/** Asks for a sign-in link and reads it from the mail. */
export async function askForLink(guest, email, { destination, mailbox = outboxOf(guest) } = {}) {
  await guest.post('/auth/email', { email, destination });
  return new URL(await mailbox(email));
}

/** Signs in by link, and resolves to the session's token. */
export async function sessionFor(guest, email, options) {
  const link = await askForLink(guest, email, options);
  return (await guest.post('/auth/verify', { token: link.searchParams.get('token') })).token;
}

/** Completes onboarding, by default as an adult woman, and resolves to the user. */
export async function onboard(client, name, profile) {
  const defaults = { first_name: name, birth_year: 1998, gender: 'woman', accept_terms: true };
  return (await client.post('/me', { ...defaults, ...profile })).user;
}

export function upload(bytes) {
  const form = new FormData();
  form.set('file', new Blob([bytes]), 'photo.jpg');
  return form;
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
