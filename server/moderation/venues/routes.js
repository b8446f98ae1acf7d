import { PassThrough } from 'node:stream';
import { SHEET_MAX_BYTES } from '../../../rules/moderation.js';
import { asRefusal } from '../../platform/errors.js';
import { Refusal } from '../../platform/refusal.js';
import { FLAG, ID, oneOf, optional, RADIUS, route, TEXT } from '../../platform/routing.js';
import { importVenues } from './importing.js';
import { createVenue, editVenue, listVenues, presentVenue } from './venues.js';

const LISTED = 200;
const SAMPLED = 10;
const JSON_LINES = 'application/x-ndjson';

const access = 'moderator';
const SHORT_TEXT = { ...TEXT, maxLength: 200 };
const FORM = { name: TEXT, coordinates: SHORT_TEXT, radius_m: RADIUS, active: FLAG };

function summarise({ added, existing, problems, neighbours, venues }) {
  return {
    added,
    existing,
    problem_count: problems.length,
    problems: problems.slice(0, LISTED),
    neighbour_count: neighbours.length,
    neighbours: neighbours.slice(0, LISTED),
    sample: venues.slice(0, SAMPLED).map(presentVenue),
  };
}

/** A caller that accepts JSON lines gets a `{ stage, percent }` now and then, and the answer or refusal last. */
function importFile(hena, { viewer, query, headers, body = Buffer.alloc(0) }, reply) {
  if (!Buffer.isBuffer(body)) throw new Refusal('file_unusable', {}, { cause: 'Send the file as text/csv.' });
  const options = { preview: query.preview === 'true', moderatorId: viewer.id };
  const run = (onProgress) => importVenues(hena, body, { ...options, onProgress }).then(summarise);
  if (headers.accept !== JSON_LINES) return run();

  const lines = new PassThrough();
  run((stage, percent) => lines.write(`${JSON.stringify({ stage, percent })}\n`))
    .catch((error) => asRefusal(error, hena.log).describe(viewer.language))
    .then((answer) => lines.end(JSON.stringify(answer)));
  reply.type(JSON_LINES);
  return lines;
}

export const venueRoutes = [
  route(
    'GET /mod/venues',
    { access, query: { search: optional(SHORT_TEXT), after: optional({ ...TEXT, pattern: `^$|${ID.pattern}` }) } },
    (hena, { query }) => listVenues(hena, query),
  ),
  route(
    'POST /mod/venues',
    { access, body: { ...FORM, radius_m: optional(RADIUS), active: optional(FLAG) } },
    (hena, { viewer, body }) => createVenue(hena, viewer, body),
  ),
  route('PUT /mod/venues/:id', { access, body: FORM }, (hena, { viewer, params, body }) =>
    editVenue(hena, viewer, params.id, body),
  ),
  route(
    'POST /mod/venues/import',
    { access, query: { preview: oneOf('true', 'false') }, bodyLimit: SHEET_MAX_BYTES },
    importFile,
  ),
];
