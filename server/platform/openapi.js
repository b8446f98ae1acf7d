import { createRequire } from 'node:module';
import Fastify from 'fastify';
import { REFUSALS } from '../../rules/refusals.js';
import { route } from './routing.js';

const COVERS =
  'Every route of the API: who may call it, its parameters, its JSON body, and the form of a refusal. ' +
  'What a route answers, the two file uploads, limits on text length and the socket events are in docs/api.md.';

const REFUSAL = {
  $id: 'Refusal',
  description: 'Refused. The message is in the language of Accept-Language, English or Arabic.',
  type: 'object',
  required: ['error', 'message'],
  properties: {
    error: { type: 'string', enum: Object.keys(REFUSALS) },
    message: { type: 'string' },
    field: { type: 'string' },
    retry_at: { type: 'string', format: 'date-time' },
  },
};
const RESPONSES = { '2xx': { description: 'Done', type: 'null' }, default: { $ref: REFUSAL.$id } };

// Built on a server of its own that never listens, so that start-up pays nothing for it.
async function describe(routes) {
  const { version } = createRequire(import.meta.url)('../../package.json');
  const draft = Fastify().setValidatorCompiler(() => () => true);
  draft.setSerializerCompiler(() => JSON.stringify).addSchema(REFUSAL);
  await draft.register(import('@fastify/swagger'), {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hena', version, description: COVERS },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => $id },
  });
  for (const { method, url, schema, access } of routes) {
    const security = access === 'open' ? [] : [{ session: [] }];
    const described = { ...schema, description: `Access: ${access}`, security, response: RESPONSES };
    draft.route({ method, url, schema: described, handler: () => {} });
  }
  await draft.ready();
  return draft.swagger();
}

/** The route that describes `routes`, from their own schemas. */
export function openApiRoute(routes) {
  let described;
  return route('GET /openapi.json', { access: 'open' }, () => (described ??= describe(routes)));
}
