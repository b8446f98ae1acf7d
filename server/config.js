import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import parseAddresses from 'nodemailer/lib/addressparser';
import { MINUTE, REQUEST_TIMEOUT, SECOND } from '../rules/limits.js';
import { listOf, readSettings } from './platform/environment.js';

// The app must hear our refusal before it gives up by itself.
const PATIENCE = REQUEST_TIMEOUT - 5 * SECOND;

function requiredSettings(mode, env) {
  if (mode !== 'serve') return [];
  // Instances that share events but not their records and chat keys would each see half of a chat.
  return ['PUBLIC_URL', 'SMTP_URL', ...(env.REDIS_URL?.trim() ? ['DATABASE_URL', 'S3_URL'] : [])];
}

/** Settings from the command line's `options` and the environment. `mode` is 'demo', 'serve' or 'task'. */
export function readConfig(mode, options = {}, env = process.env) {
  const settings = readSettings({ ...env, '--port': options.port }, requiredSettings(mode, env));
  const publicUrl = settings.PUBLIC_URL && new URL(settings.PUBLIC_URL);
  const mailFrom = settings.MAIL_FROM ?? `Hena <hena@${publicUrl?.hostname ?? 'localhost'}>`;
  return {
    demo: mode === 'demo',
    memory: Boolean(options.memory),
    empty: Boolean(options.empty),
    demoKey: mode === 'demo' && options.host ? randomBytes(8).toString('hex') : null,
    port: Number(settings['--port'] ?? 3000),
    host: options.host === true ? '0.0.0.0' : (options.host ?? '127.0.0.1'),
    dataDir: resolve(options.data ?? (mode === 'demo' ? 'data/demo' : 'data')),
    bundleDir: resolve(env.BUNDLE_DIR || fileURLToPath(new URL('../dist', import.meta.url))),
    databaseUrl: settings.DATABASE_URL,
    queryTimeout: mode === 'task' ? null : PATIENCE,
    redisUrl: options.memory ? undefined : settings.REDIS_URL,
    s3Url: settings.S3_URL,
    publicUrl: publicUrl?.origin,
    trustProxy: listOf(settings.TRUST_PROXY) ?? false,
    // Long enough for a photo on a slow connection.
    timeToSendRequest: 2 * MINUTE,
    timeToFinishAtShutdown: 10 * SECOND,
    mostUnknownPollers: 2000,
    metricsPort: settings.METRICS_PORT && Number(settings.METRICS_PORT),
    smtpUrl: settings.SMTP_URL,
    smtpTimeout: PATIENCE,
    mailFrom,
    contactEmail: settings.CONTACT_EMAIL ?? (mode === 'serve' ? parseAddresses(mailFrom)[0].address : null),
    appleTeamId: settings.APPLE_TEAM_ID,
    androidCertificates: listOf(settings.ANDROID_CERT_SHA256?.toUpperCase()),
    rateLimitFactor: Number(settings.RATE_LIMIT_FACTOR ?? 1),
    logLevel: settings.LOG_LEVEL ?? 'info',
  };
}
