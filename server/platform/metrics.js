import Fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { SECOND } from '../../rules/limits.js';
import { soonest } from './jobs.js';
import { listen } from './listen.js';

const nextKeyDeadline = soonest('key_deadlines', 'destroy_at');

/** Measures `http`, and serves the figures to Prometheus on a loopback port of their own. */
export async function serveMetrics(hena, http) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const gauge = (name, help, read) =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  gauge('hena_sockets', 'Sockets connected to this instance', () => hena.live.io.sockets.sockets.size);
  gauge('hena_key_overdue_seconds', 'How long the oldest chat key has outlived its deadline', async () => {
    const now = hena.clock.now();
    const deadline = await nextKeyDeadline(hena).catch(() => NaN);
    return Math.max(0, now - (deadline ?? now)) / SECOND;
  });

  new Gauge({
    name: 'hena_service_up',
    help: 'Whether this instance reaches the database, the file store and Redis',
    labelNames: ['service'],
    registers,
    async collect() {
      for (const [service, up] of Object.entries(await hena.health.probe())) this.set({ service }, Number(up));
    },
  });

  const durations = new Histogram({
    name: 'hena_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  http.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, never the address asked for, which holds ids and tokens.
    const labels = { method: request.method, route: request.routeOptions.url ?? 'unknown', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / SECOND);
    done();
  });

  const server = Fastify({ forceCloseConnections: true });
  server.get('/metrics', async (request, reply) => reply.type(registry.contentType).send(await registry.metrics()));
  http.addHook('preClose', () => server.close());
  await listen(server, { host: '127.0.0.1', port: hena.config.metricsPort }, 'METRICS_PORT');
}
