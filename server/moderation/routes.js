import { findUser } from '../accounts/users.js';
import { FLAG, oneOf, route, TEXT } from '../platform/routing.js';
import { changeStanding, findAccount, listDeletions } from './accounts.js';
import { listAudit } from './audit.js';
import { PAGED } from './paging.js';
import { listTemplates, saveTemplate } from './prompts.js';
import { listQueue } from './queue.js';
import { decide, DECISIONS } from './review.js';
import { venueRoutes } from './venues/routes.js';

const TEMPLATE = { text_en: TEXT, text_ar: TEXT, kind: oneOf('text', 'photo'), active: FLAG };

const staffRoute = (signature, options, handle) => route(signature, { ...options, access: 'moderator' }, handle);
const pagedRoute = (signature, list) =>
  staffRoute(signature, { query: PAGED }, (hena, { query }) => list(hena, query.after));
const putTemplate = (hena, { viewer, body, params }) => saveTemplate(hena, viewer, body, params.id);

export const moderationRoutes = [
  staffRoute('GET /mod/me', {}, async ({ db }, { viewer }) => ({ email: (await findUser(db, viewer.id)).email })),

  pagedRoute('GET /mod/reports', listQueue),
  staffRoute('POST /mod/reports/:id/decision', { body: { decision: oneOf(...DECISIONS) } }, (hena, request) =>
    decide(hena, request.viewer, request.params.id, request.body.decision),
  ),

  // A POST, to keep the address out of URLs and so out of a proxy's log.
  staffRoute('POST /mod/accounts/find', { body: { email: TEXT } }, (hena, { body }) => findAccount(hena, body.email)),
  ...['suspend', 'reinstate'].map((action) =>
    staffRoute(`POST /mod/accounts/:id/${action}`, {}, (hena, { viewer, params }) =>
      changeStanding(hena, viewer, action, params.id),
    ),
  ),
  pagedRoute('GET /mod/deletions', listDeletions),

  staffRoute('GET /mod/prompts', {}, listTemplates),
  staffRoute('POST /mod/prompts', { body: TEMPLATE }, putTemplate),
  staffRoute('PUT /mod/prompts/:id', { body: TEMPLATE }, putTemplate),

  pagedRoute('GET /mod/audit', listAudit),
  ...venueRoutes,
];
