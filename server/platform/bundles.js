import { join } from 'node:path';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';

const HASHED_NAME = /[\\/](_expo|assets)[\\/]/;

const bundle = (root, prefix, pages) => async (http) => {
  await http.register(serveFiles, {
    root,
    prefix,
    wildcard: false,
    index: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED_NAME.test(path.slice(root.length)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  for (const page of pages)
    http.get(page, { schema: { hide: true } }, (request, reply) => reply.sendFile('index.html'));
};

/** Serves the built web app and console. */
export async function serveBundles(http, { bundleDir, publicUrl }) {
  const secure = publicUrl?.startsWith('https:') ?? false;
  await http.register(helmet, {
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': secure ? [] : null,
      },
    },
  });
  await http.register(bundle(join(bundleDir, 'app'), '/', ['/', '/sign-in', '/app', '/app/*']));
  await http.register(bundle(join(bundleDir, 'console'), '/console/', ['/console', '/console/*']));
}
