import { FLAG, LATITUDE, LONGITUDE, optional, route } from '../platform/routing.js';
import { checkIn } from './checkIn.js';

export const presenceRoutes = [
  route(
    'POST /here',
    { body: { lat: LATITUDE, lng: LONGITUDE, accuracy: { type: 'number', minimum: 0 }, mocked: optional(FLAG) } },
    (hena, { viewer, body }) => checkIn(hena, viewer, body),
  ),
];
