import { MESSAGE } from '../chat/routes.js';
import { readUndecided } from '../people/deck.js';
import { encodeReply } from '../platform/encoding.js';
import { ID, oneOf, route } from '../platform/routing.js';
import { like } from './likes.js';
import { unmatch, writeToMatch } from './matches.js';
import { readNextSuperLike } from './superLikes.js';

export const matchRoutes = [
  route('GET /venues/:id/match-deck', {}, async (hena, { viewer, params }) =>
    encodeReply(
      { people: await readUndecided(hena, viewer, params.id) },
      { super_like_at: await readNextSuperLike(hena.db, viewer.id, hena.clock.now()) },
    ),
  ),
  route(
    'POST /likes',
    { limit: 'taps', body: { to_id: ID, kind: oneOf('like', 'super', 'pass') } },
    (hena, { viewer, body }) => like(hena, viewer, body),
  ),
  route('POST /matches/:id/messages', MESSAGE, (hena, { viewer, params, body }) =>
    writeToMatch(hena, viewer, params.id, body),
  ),
  route('DELETE /matches/:id', {}, (hena, { viewer, params }) => unmatch(hena, viewer, params.id)),
];
