import { once } from 'node:events';
import nodemailer from 'nodemailer';
import pLimit from 'p-limit';
import { Refusal } from './refusal.js';

const OUTBOX_SIZE = 2000;
// Mail servers turn away a client that opens too many, as a crowd signing in together would.
const CONNECTIONS_AT_ONCE = 20;

function smtpTransport({ smtpUrl: url, smtpTimeout: timeout }) {
  const transport = nodemailer.createTransport({
    url,
    dnsTimeout: timeout,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
  });
  const inTurn = pLimit(CONNECTIONS_AT_ONCE);

  // Those limits are per step, and close the connection. This one is for the whole exchange, with the wait for a turn.
  function sendMail(letter) {
    const deadline = AbortSignal.timeout(timeout);
    const tooSlow = once(deadline, 'abort').then(() =>
      Promise.reject(Object.assign(new Error('too slow'), { code: 'ETIMEDOUT' })),
    );
    return Promise.race([tooSlow, inTurn(() => (deadline.aborted ? tooSlow : transport.sendMail(letter)))]);
  }
  return { sendMail };
}

/** `send({ to, subject, text, link })` over SMTP or, in the demo, into `outbox`, newest first. */
export function createMailer(config, log) {
  const outbox = [];
  const transport = config.demo ? nodemailer.createTransport({ jsonTransport: true }) : smtpTransport(config);

  async function send({ to, subject, text, link }) {
    try {
      await transport.sendMail({ from: config.mailFrom, to: { address: to }, subject, text });
    } catch (error) {
      // The server's reply may quote the address, so only the codes are logged.
      log.warn({ code: error.code, reply: error.responseCode }, 'mail not sent');
      throw new Refusal(error.command === 'RCPT TO' && error.responseCode >= 500 ? 'email_refused' : 'unavailable');
    }
    if (!config.demo) return;
    outbox.unshift({ to, link });
    outbox.length = Math.min(outbox.length, OUTBOX_SIZE);
    config.onSignInLink?.(link);
  }

  return { send, outbox };
}
