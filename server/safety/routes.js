import { ID, oneOf, optional, route, TEXT } from '../platform/routing.js';
import { block, listBlocks, unblock } from './blocks.js';
import { report } from './reports.js';

const TARGET_TYPE = oneOf('post', 'comment', 'user', 'message', 'opener');

export const safetyRoutes = [
  route(
    'POST /blocks',
    { limit: 'taps', body: { user_id: optional(ID), post_id: optional(ID), comment_id: optional(ID) } },
    (hena, { viewer, body }) => block(hena, viewer, body),
  ),
  route('GET /blocks', {}, (hena, { viewer }) => listBlocks(hena, viewer)),
  route('DELETE /blocks/:id', { limit: 'taps' }, (hena, { viewer, params }) => unblock(hena, viewer, params.id)),
  route(
    'POST /reports',
    { limit: 'reports', body: { target_type: TARGET_TYPE, target_id: ID, reason: TEXT } },
    (hena, { viewer, body }) => report(hena, viewer, body),
  ),
  route('POST /chats/:id/report', { limit: 'reports', body: { reason: TEXT } }, (hena, { viewer, params, body }) =>
    report(hena, viewer, { target_type: 'chat', target_id: params.id, reason: body.reason }),
  ),
];
