import { REACTIONS } from '../../rules/limits.js';
import { DIGITS, FLAG, ID, optional, route, TEXT } from '../platform/routing.js';
import { createComment, removeComment } from './comments.js';
import { createPost, deleteOwnPost } from './posts.js';
import { react } from './reactions.js';
import { readPost, readWall } from './reading.js';

export const wallRoutes = [
  route('GET /venues/:id/wall', { query: { before: optional(DIGITS) } }, (hena, { viewer, params, query }) =>
    readWall(hena, viewer, params.id, query.before),
  ),
  route(
    'POST /posts',
    {
      body: {
        venue_id: ID,
        text: optional(TEXT),
        photo_id: optional(ID),
        anonymous: FLAG,
        prompt_id: optional(ID),
        client_id: optional(ID),
      },
    },
    (hena, { viewer, body }) => createPost(hena, viewer, body),
  ),
  route('GET /posts/:id', {}, (hena, { viewer, params }) => readPost(hena, viewer, params.id)),
  route('DELETE /posts/:id', {}, (hena, { viewer, params }) => deleteOwnPost(hena, viewer, params.id)),
  route(
    'POST /posts/:id/comments',
    { limit: 'comments', body: { text: TEXT, anonymous: FLAG, parent_id: optional(ID), client_id: optional(ID) } },
    (hena, { viewer, params, body }) => createComment(hena, viewer, params.id, body),
  ),
  route('DELETE /comments/:id', {}, (hena, { viewer, params }) => removeComment(hena, params.id, viewer.id)),
  route(
    'PUT /posts/:id/reaction',
    { limit: 'taps', body: { emoji: { enum: [...REACTIONS, null] } } },
    (hena, { viewer, params, body }) => react(hena, viewer, params.id, body.emoji),
  ),
];
