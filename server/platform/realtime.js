import { EventEmitter } from 'node:events';
import { Server } from 'socket.io';

const LANGUAGES = ['en', 'ar'];

export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (tokenHash) => `session:${tokenHash}`;
const wallRoom = (venueId) => `wall:${venueId}`;
const wallRoomIn = (venueId, language) => `wall:${venueId}:${language}`;
const wallRooms = (venueId) => [wallRoom(venueId), ...LANGUAGES.map((language) => wallRoomIn(venueId, language))];

/** Everything that the server says over sockets, to users and to its other instances. */
export function createRealtime({ shared = false } = {}) {
  const io = new Server({ serveClient: false, maxHttpBufferSize: 4096 });
  const announcements = new EventEmitter();
  let linked = true;

  const hear = (topic, data) => announcements.emit(topic, data);
  io.on('announcement', hear);

  function announce(topic, data) {
    if (shared) io.serverSideEmit('announcement', topic, data);
    hear(topic, data);
  }

  // Announced, because the Redis adapter's own commands reach even local sockets only after a trip through Redis.
  announcements.on('sockets:leave', ({ userId, venueId }) => {
    const theirs = io.local.in(userRoom(userId));
    theirs.socketsLeave(wallRooms(venueId));
    theirs.emit('wall:left', { venue_id: venueId });
  });
  announcements.on('sockets:disconnect', (room) => {
    io.local.to(room).emit('account:changed', {});
    io.local.in(room).disconnectSockets(true);
  });
  announcements.on('sockets:reset', () => io.sockets.sockets.forEach((socket) => socket.conn.close(true)));

  return {
    io,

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
