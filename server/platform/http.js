import { STATUS_CODES } from 'node:http';
import Fastify from 'fastify';
import { iso } from './clock.js';
import { asRefusal } from './errors.js';
import { languageOf, Refusal } from './refusal.js';

const BODY_LIMIT = 128 * 1024;
const UNREADABLE_STATUSES = { ERR_HTTP_REQUEST_TIMEOUT: 408, HPE_HEADER_OVERFLOW: 431 };

/** At shutdown, requests under way get `time` to finish, and each connection is closed as it falls idle. */
function drainOnClose(http, time) {
  const { server } = http;
  // Node's `closeAllConnections` leaves out WebSockets, and one whose phone has lost its network never closes.
  const open = new Set();
  server.on('connection', (socket) => open.add(socket.once('close', () => open.delete(socket))));

  http.addHook('preClose', async () => {
    const idle = setInterval(() => server.closeIdleConnections(), 50).unref();
    const overdue = setTimeout(() => open.forEach((socket) => socket.destroy()), time).unref();
    server.once('close', () => [idle, overdue].forEach(clearTimeout));
  });
}

export function createHttp({ config, clock, log }) {
  const commonHeaders = () => ({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'x-server-time': iso(clock.now()),
  });

  // Node could not read the request, so there is no reply object to answer through.
  function refuseUnreadable(error, socket) {
    if (socket.writable) {
      const status = UNREADABLE_STATUSES[error.code] ?? 400;
      const body = JSON.stringify(new Refusal('invalid_input').describe('en'));
      const headers = Object.entries({
        ...commonHeaders(),
        connection: 'close',
        'content-type': 'application/json',
        'content-length': Buffer.byteLength(body),
      }).map(([name, value]) => `${name}: ${value}`);
      socket.write([`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...headers, '', body].join('\r\n'));
    }
    socket.destroy();
  }

  function refuse(error, request, reply) {
    const refusal = asRefusal(error, log);
    return reply.code(refusal.status).send(refusal.describe(languageOf(request.headers['accept-language'])));
  }

  const http = Fastify({
    bodyLimit: BODY_LIMIT,
    // Coercion would turn a missing coordinate, sent as null, into 0.
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false, allowUnionTypes: true } },
    trustProxy: config.trustProxy,
    requestTimeout: config.timeToSendRequest,
    http: { headersTimeout: config.timeToSendRequest / 2, connectionsCheckingInterval: config.timeToSendRequest / 20 },
    // Storage stays open until the last connection has gone, so a late request can still be served.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => refuse(error, request, reply.headers(commonHeaders())),
    clientErrorHandler: refuseUnreadable,
  });
  drainOnClose(http, config.timeToFinishAtShutdown);

  // Many clients label a request as JSON even when it has no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  http.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (request, bytes, done) => done(null, bytes));

  http.addHook('onRequest', (request, reply, done) => {
    reply.headers(commonHeaders());
    done();
  });
  http.setErrorHandler(refuse);
  http.setNotFoundHandler((request, reply) => refuse(new Refusal('not_found'), request, reply));
  return http;
}
