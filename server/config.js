import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { SetupError } from './platform/setupError.js';

/** Settings from the command line's `options` and the environment. `mode` is 'demo', 'serve' or 'task'. */
export function readConfig(mode, options = {}, env = process.env) {
  if (mode === 'serve' && !(env.PUBLIC_URL && env.SMTP_URL))
    throw new SetupError('hena serve needs PUBLIC_URL and SMTP_URL.');
  return {
    demo: mode === 'demo',
    memory: Boolean(options.memory),
    empty: Boolean(options.empty),
    demoKey: mode === 'demo' && options.host ? randomBytes(8).toString('hex') : null,
    port: Number(options.port ?? 3000),
    host: options.host === true ? '0.0.0.0' : (options.host ?? '127.0.0.1'),
    dataDir: resolve(options.data ?? (mode === 'demo' ? 'data/demo' : 'data')),
    bundleDir: resolve(env.BUNDLE_DIR ?? fileURLToPath(new URL('../dist', import.meta.url))),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? 'Hena <hena@localhost>',
    contactEmail: env.CONTACT_EMAIL ?? null,
    rateLimitFactor: Number(env.RATE_LIMIT_FACTOR ?? 1),
    logLevel: env.LOG_LEVEL ?? 'info',
  };
}
