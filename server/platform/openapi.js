import { createRequire } from 'node:module';
import Fastify from 'fastify';
import { route } from './routing.js';

// Built on a server of its own that never listens, so that start-up pays nothing for it.
async function describe(routes) {
  const { version, description } = createRequire(import.meta.url)('../../package.json');
  const draft = Fastify().setValidatorCompiler(() => () => true);
  await draft.register(import('@fastify/swagger'), {
    openapi: {
      info: { title: 'Hena', version, description },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  for (const { method, url, schema, access } of routes) {
    const security = access === 'open' ? [] : [{ session: [] }];
    draft.route({ method, url, schema: { ...schema, security }, handler: () => {} });
  }
  await draft.ready();
  return draft.swagger();
}

/** The route that describes the inputs of `routes`, from their own schemas. */
export function openApiRoute(routes) {
  let described;
  return route('GET /openapi.json', { access: 'open' }, () => (described ??= describe(routes)));
}
