import { SECOND } from '../../rules/limits.js';
import { Refusal } from '../platform/refusal.js';
import { DIGITS, oneOf, optional, route } from '../platform/routing.js';
import { addPhoto, photoFile } from './photos.js';
import { withUpload } from './upload.js';

const SIGNATURE = { type: 'string', pattern: '^[\\w-]{22}$' };

export const photoRoutes = [
  route('POST /photos', { access: 'newcomer', limit: 'uploads' }, (hena, request) =>
    withUpload(request, (bytes) => addPhoto(hena, request.viewer, bytes)),
  ),

  // Open, because an image tag sends no token: the signed link is the permission.
  route(
    'GET /photos/:id',
    { access: 'open', query: { until: DIGITS, sig: SIGNATURE, size: optional(oneOf('thumb')) } },
    async ({ photoLinks, photoStore, clock }, { params, query }, reply) => {
      if (!photoLinks.isValid(params.id, query.until, query.sig)) throw new Refusal('not_allowed');
      const bytes = await photoStore.get(photoFile(params.id, query.size));
      if (!bytes) throw new Refusal('not_found');
      reply
        .type('image/jpeg')
        .header('cache-control', `private, max-age=${Math.floor((query.until - clock.now()) / SECOND)}`);
      return bytes;
    },
  ),
];
