import { listSuperLikes } from '../match/likes.js';
import { listMatches } from '../match/matches.js';
import { ID, optional, route, TEXT } from '../platform/routing.js';
import { answerOpener } from './answering.js';
import { deleteChatForMe, listChats, markRead, readChat } from './chats.js';
import { readMessages, sendMessage } from './messages.js';
import { declineOpener, deleteOpenerForMe, listOpeners, readOpener } from './openers.js';
import { readContact, sendOpener } from './sending.js';

export const MESSAGE = { limit: 'messages', body: { text: TEXT, client_id: optional(ID) } };
const SEQ = { type: 'integer', minimum: 0, maximum: 999_999_999 };
const SEQ_DIGITS = { type: 'string', pattern: '^[0-9]{1,9}$' };

export const chatRoutes = [
  route('GET /inbox', {}, async (hena, { viewer }) => ({
    super_likes: await listSuperLikes(hena, viewer.id),
    openers: await listOpeners(hena, viewer.id),
    ...(await listChats(hena, viewer.id)),
    matches: await listMatches(hena, viewer.id),
  })),

  route('GET /people/:id/contact', {}, (hena, { viewer, params }) => readContact(hena, viewer, params.id)),
  route(
    'POST /openers',
    { ...MESSAGE, body: { to_id: ID, venue_id: optional(ID), ...MESSAGE.body } },
    (hena, { viewer, body }) => sendOpener(hena, viewer, body),
  ),
  route('GET /openers/:id', {}, async (hena, { viewer, params }) => ({
    opener: await readOpener(hena, viewer.id, params.id),
  })),
  route('POST /openers/:id/answer', MESSAGE, (hena, { viewer, params, body }) =>
    answerOpener(hena, viewer, params.id, body),
  ),
  route('POST /openers/:id/decline', {}, (hena, { viewer, params }) => declineOpener(hena, viewer, params.id)),
  route('DELETE /openers/:id', {}, (hena, { viewer, params }) => deleteOpenerForMe(hena, viewer, params.id)),

  route('GET /chats/:id', {}, async (hena, { viewer, params }) => ({
    chat: await readChat(hena, viewer.id, params.id),
  })),
  route('GET /chats/:id/messages', { query: { after: optional(SEQ_DIGITS) } }, (hena, { viewer, params, query }) =>
    readMessages(hena, viewer, params.id, query.after),
  ),
  route('POST /chats/:id/messages', MESSAGE, (hena, { viewer, params, body }) =>
    sendMessage(hena, viewer, params.id, body),
  ),
  route('PUT /chats/:id/read', { body: { seq: SEQ } }, (hena, { viewer, params, body }) =>
    markRead(hena, viewer, params.id, body.seq),
  ),
  route('DELETE /chats/:id', {}, (hena, { viewer, params }) => deleteChatForMe(hena, viewer, params.id)),
];
