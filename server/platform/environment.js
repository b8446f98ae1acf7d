import { isIP } from 'node:net';
import { SetupError } from './setupError.js';

function urlWith(protocols, fits = () => true) {
  return (text) => URL.canParse(text) && protocols.includes(new URL(text).protocol) && fits(new URL(text));
}
const matches = (pattern) => (text) => pattern.test(text);
const each = (fits) => (text) => listOf(text).every(fits);
const isPort = (text) => /^\d+$/.test(text) && Number(text) <= 65535;

function isProxy(entry) {
  const [address, bits] = entry.split('/');
  const widest = { 4: 32, 6: 128 }[isIP(address)];
  if (!widest) return ['loopback', 'linklocal', 'uniquelocal'].includes(entry);
  return bits === undefined || (/^[1-9]\d*$/.test(bits) && Number(bits) <= widest);
}

/** Each setting's check, and what to tell an operator whose value fails it. */
const SETTINGS = {
  '--port': [isPort, 'a number from 0 to 65535'],
  PUBLIC_URL: [
    urlWith(['https:', 'http:'], (url) => url.href === `${url.origin}/`),
    'the address that people open, with no path, such as https://hena.example.com',
  ],
  SMTP_URL: [
    urlWith(['smtps:', 'smtp:'], (url) => url.hostname),
    'the mail server, such as smtps://user:password@mail.example.com',
  ],
  MAIL_FROM: [matches(/^[^\r\n]+@[^\r\n]+$/), 'a sender, such as Hena <hello@example.com>'],
  CONTACT_EMAIL: [matches(/^\S+@\S+$/), 'an email address'],
  DATABASE_URL: [matches(/^postgres(ql)?:\/\//), 'like postgres://user:password@host/hena'],
  REDIS_URL: [urlWith(['redis:', 'rediss:']), 'like redis://:password@host:6379'],
  S3_URL: [
    urlWith(['https:', 'http:'], (url) => url.username && url.password && /^\/[^/]+\/?$/.test(url.pathname)),
    'like https://key:secret@host/bucket, with any / in the secret written as %2F',
  ],
  TRUST_PROXY: [each(isProxy), 'the addresses or ranges of your proxies, such as loopback or 10.0.0.0/24'],
  METRICS_PORT: [(text) => isPort(text) && Number(text) > 0, 'a number from 1 to 65535'],
  APPLE_TEAM_ID: [matches(/^[A-Z0-9]{10}$/), 'ten capital letters and digits'],
  ANDROID_CERT_SHA256: [each(matches(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/i)), 'fingerprints of 32 pairs, like 14:6D:…:E5'],
  RATE_LIMIT_FACTOR: [(text) => Number(text) > 0 && Number.isFinite(Number(text)), 'a number above 0'],
  LOG_LEVEL: [matches(/^(trace|debug|info|warn|error|fatal|silent)$/), 'debug, info, warn, error or silent'],
};

export const listOf = (text) => text?.split(',').map((entry) => entry.trim());

/** The checked settings, a blank one counting as unset. Messages quote no value, since it may hold a password. */
export function readSettings(given, required) {
  const settings = {};
  const problems = [];
  for (const [name, [fits, expected]] of Object.entries(SETTINGS)) {
    const text = String(given[name] ?? '').trim();
    if (text && fits(text)) settings[name] = text;
    else if (text) problems.push(`${name} must be ${expected}.`);
    else if (required.includes(name)) problems.push(`${name} is not set. It must be ${expected}.`);
  }
  if (problems.length > 0) throw new SetupError(problems.join('\n'));
  return settings;
}
