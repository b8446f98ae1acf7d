import Fastify from 'fastify';
import { iso } from './clock.js';
import { asRefusal } from './errors.js';
import { languageOf, Refusal } from './refusal.js';

const BODY_LIMIT = 128 * 1024;

export function createHttp({ clock, log }) {
  function refuse(error, request, reply) {
    const refusal = asRefusal(error, log);
    return reply.code(refusal.status).send(refusal.describe(languageOf(request.headers['accept-language'])));
  }

  const http = Fastify({
    bodyLimit: BODY_LIMIT,
    // Coercion would turn a missing coordinate, sent as null, into 0.
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false, allowUnionTypes: true } },
    frameworkErrors: refuse,
  });

  // Many clients label a request as JSON even when it has no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  http.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (request, bytes, done) => done(null, bytes));

  http.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    reply.header('x-server-time', iso(clock.now()));
    done();
  });
  http.setErrorHandler(refuse);
  http.setNotFoundHandler((request, reply) => refuse(new Refusal('not_found'), request, reply));
  return http;
}
