import { EventEmitter } from 'node:events';
import { Server } from 'socket.io';

const LANGUAGES = ['en', 'ar'];

export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (tokenHash) => `session:${tokenHash}`;
const wallRoom = (venueId) => `wall:${venueId}`;
const wallRoomIn = (venueId, language) => `wall:${venueId}:${language}`;
const wallRooms = (venueId) => [wallRoom(venueId), ...LANGUAGES.map((language) => wallRoomIn(venueId, language))];

/** Everything that the server says over sockets, to users and to its other instances. */
export function createRealtime() {
  const io = new Server({ serveClient: false, maxHttpBufferSize: 4096 });
  const announcements = new EventEmitter();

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

    leaveWall(userId, venueId) {
      io.in(userRoom(userId)).socketsLeave(wallRooms(venueId));
      io.to(userRoom(userId)).emit('wall:left', { venue_id: venueId });
    },

    disconnect(room) {
      io.to(room).emit('account:changed', {});
      io.in(room).disconnectSockets(true);
    },

    /** Tells every instance, this one included. */
    announce: (topic, data) => announcements.emit(topic, data),
    onAnnouncement: (topic, listener) => announcements.on(topic, listener),
  };
}
