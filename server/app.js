import multipart from '@fastify/multipart';
import { accountRoutes } from './accounts/routes.js';
import { admit } from './accounts/sessions.js';
import { chatRoutes } from './chat/routes.js';
import { addDemo } from './demo/index.js';
import { matchRoutes } from './match/routes.js';
import { moderationRoutes } from './moderation/routes.js';
import { peopleRoutes } from './people/routes.js';
import { photoRoutes } from './photos/routes.js';
import { MULTIPART_LIMITS } from './photos/upload.js';
import { associationRoutes } from './platform/associations.js';
import { serveBundles } from './platform/bundles.js';
import { createHttp } from './platform/http.js';
import { openApiRoute } from './platform/openapi.js';
import { mountRoutes, route } from './platform/routing.js';
import { presenceRoutes } from './presence/routes.js';
import { keepRechecking } from './recheck.js';
import { safetyRoutes } from './safety/routes.js';
import { serveSockets } from './sockets.js';
import { wallRoutes } from './wall/routes.js';

export const ROUTES = [
  route('GET /health', { access: 'open' }, (hena) => hena.health.check()),
  ...accountRoutes,
  ...photoRoutes,
  ...presenceRoutes,
  ...wallRoutes,
  ...peopleRoutes,
  ...chatRoutes,
  ...matchRoutes,
  ...safetyRoutes,
  ...moderationRoutes,
];

/** The HTTP and socket server, not yet listening. */
export async function buildApp(hena) {
  const http = createHttp(hena);
  await http.register(multipart, { limits: MULTIPART_LIMITS });
  const demoRoutes = hena.config.demo ? await addDemo(hena, http) : [];
  mountRoutes(http, hena, [...ROUTES, ...associationRoutes, openApiRoute(ROUTES), ...demoRoutes], admit);
  await http.register(serveBundles, hena.config);

  hena.live.io.attach(http.server);
  serveSockets(hena);
  http.addHook('preClose', async () => void hena.live.io.engine.close());
  if (hena.redis) http.addHook('preClose', keepRechecking(hena));
  http.addHook('onClose', hena.close);
  return http;
}
