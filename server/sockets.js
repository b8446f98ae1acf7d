import { admit } from './accounts/sessions.js';
import { iso } from './platform/clock.js';
import { asRefusal } from './platform/errors.js';
import { boundUnknownPollers, sessionRoom, userRoom } from './platform/realtime.js';
import { languageOf, Refusal } from './platform/refusal.js';
import { joinWall } from './wall/joining.js';

const asText = (value) => (typeof value === 'string' ? value : undefined);

/** Admits sockets as the routes admit requests, and handles the one event that clients send. */
export function serveSockets(hena) {
  const { io } = hena.live;
  const refusalFor = (error, socket) => asRefusal(error, hena.log).describe(socket.data.language);

  async function identify({ handshake: { auth, headers }, data }) {
    // A browser cannot set a header on a WebSocket.
    const authorization = asText(auth.token) ? `Bearer ${auth.token}` : headers.authorization;
    return { ...(await admit(hena, authorization, 'member')), language: data.language };
  }

  boundUnknownPollers(io, hena.config.mostUnknownPollers);

  io.engine.use((request, response, next) => {
    response.setHeader('x-server-time', iso(hena.clock.now()));
    next();
  });

  io.use(async (socket, next) => {
    socket.data.language = languageOf(
      asText(socket.handshake.auth.language) ?? socket.handshake.headers['accept-language'],
    );
    try {
      socket.data.viewer = await identify(socket);
      await hena.spend('joins', socket.data.viewer.id);
      if (!hena.live.isLinked()) throw new Refusal('unavailable');
      next();
    } catch (error) {
      const refusal = refusalFor(error, socket);
      next(Object.assign(new Error(refusal.error), { data: refusal }));
    }
  });

  io.on('connection', (socket) => {
    const { viewer } = socket.data;
    socket.join([userRoom(viewer.id), sessionRoom(viewer.session)]);
    // A sign-out or suspension since the handshake's check was announced before this socket was in its rooms.
    identify(socket).catch(() => socket.disconnect(true));
    socket.emit('clock', { now: iso(hena.clock.now()) });

    socket.on('wall:join', async (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
      try {
        await hena.spend('joins', viewer.id);
        await joinWall(hena, socket, () => identify(socket), args[0]);
        acknowledge({ ok: true });
      } catch (error) {
        acknowledge({ ok: false, ...refusalFor(error, socket) });
      }
    });
  });
}
