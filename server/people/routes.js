import { route } from '../platform/routing.js';
import { readDeck, readFaces } from './deck.js';
import { follow, unfollow } from './follows.js';

export const peopleRoutes = [
  route('GET /venues/:id/people', {}, (hena, { viewer, params }) => readDeck(hena, viewer, params.id)),
  route('GET /venues/:id/faces', {}, (hena, { viewer, params }) => readFaces(hena, viewer, params.id)),
  route('PUT /follows/:user_id', { limit: 'taps' }, (hena, { viewer, params }) => follow(hena, viewer, params.user_id)),
  route('DELETE /follows/:user_id', { limit: 'taps' }, (hena, { viewer, params }) =>
    unfollow(hena, viewer, params.user_id),
  ),
];
