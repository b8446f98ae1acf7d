import { EventEmitter } from 'node:events';
import { Server } from 'socket.io';
import { SECOND } from '../../rules/limits.js';

const LANGUAGES = ['en', 'ar'];

export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (tokenHash) => `session:${tokenHash}`;
const wallRoom = (venueId) => `wall:${venueId}`;
const wallRoomIn = (venueId, language) => `wall:${venueId}:${language}`;
const wallRooms = (venueId) => [wallRoom(venueId), ...LANGUAGES.map((language) => wallRoomIn(venueId, language))];

/** The venues whose walls a socket hears. */
export const wallsOf = (socket) => [...socket.rooms].flatMap((room) => /^wall:([^:]+)$/.exec(room)?.[1] ?? []);

/** Anyone can open long-polling sessions without holding a connection, so only the newest wait to be signed in. */
export function boundUnknownPollers(io, most) {
  const waiting = new Set();
  io.engine.on('connection', (session) => {
    if (session.transport.name !== 'polling') return;
    waiting.add(session.once('close', () => waiting.delete(session)));
    if (waiting.size > most) waiting.values().next().value.close(true);
  });
  io.on('connection', (socket) => waiting.delete(socket.conn));
}

/** Everything that the server says over sockets, to users and to its other instances. */
export function createRealtime({ shared = false } = {}) {
  const io = new Server({ serveClient: false, connectTimeout: 15 * SECOND, maxHttpBufferSize: 4096 });
  const announcements = new EventEmitter();
  let linked = true;

  const hear = (topic, data) => announcements.emit(topic, data);
  io.on('announcement', hear);

  function announce(topic, data) {
    if (shared) io.serverSideEmit('announcement', topic, data);
    hear(topic, data);
  }

  const local = {
    leaveWall(userId, venueId) {
      const theirs = io.local.in(userRoom(userId));
      theirs.socketsLeave(wallRooms(venueId));
      theirs.emit('wall:left', { venue_id: venueId });
    },
    disconnect(room) {
      io.local.to(room).emit('account:changed', {});
      io.local.in(room).disconnectSockets(true);
    },
    /** Clients take this for a lost connection: they reconnect and fetch what they missed. */
    dropSockets: () => io.sockets.sockets.forEach((socket) => socket.conn.close(true)),
  };

  // Announced, because the Redis adapter's own commands reach even local sockets only after a trip through Redis.
  announcements.on('sockets:leave', ({ userId, venueId }) => local.leaveWall(userId, venueId));
  announcements.on('sockets:disconnect', local.disconnect);
  announcements.on('sockets:reset', local.dropSockets);

  return {
    io,

    /** Acts on this instance's sockets only. */
    local,

    toUser: (userId, event, payload = {}) => io.to(userRoom(userId)).emit(event, payload),

    /** Serialised once for the whole wall, leaving out the users in `except`. */
    toWall: (venueId, event, payload = {}, except = []) =>
      io.to(wallRoom(venueId)).except(except.map(userRoom)).emit(event, payload),

    toWallByLanguage(venueId, event, payloadIn) {
      for (const language of LANGUAGES) io.to(wallRoomIn(venueId, language)).emit(event, payloadIn(language));
    },

    joinWall: (socket, venueId, language) => socket.join([wallRoom(venueId), wallRoomIn(venueId, language)]),

    leaveWall: (userId, venueId) => announce('sockets:leave', { userId, venueId }),
    disconnect: (room) => announce('sockets:disconnect', room),

    /** False while this instance is cut off from the others, and so cannot know who has left a wall. */
    isLinked: () => linked,

    /** Drops this instance's sockets when the link goes, and everyone's when it returns: they missed what it said. */
    setLinked(now) {
      linked = now;
      (linked ? announce : hear)('sockets:reset');
    },

    /** Tells every instance, this one included. */
    announce,
    onAnnouncement: (topic, listener) => announcements.on(topic, listener),
  };
}
