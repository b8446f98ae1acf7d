import nodemailer from 'nodemailer';
import { Refusal } from './refusal.js';

const OUTBOX_SIZE = 2000;

function smtpTransport({ smtpUrl: url, smtpTimeout: timeout }) {
  const transport = nodemailer.createTransport({
    url,
    dnsTimeout: timeout,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
  });
  // Those limits are per step, and close the connection. This one is for the whole exchange.
  const sendMail = (letter) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(reject, timeout, Object.assign(new Error('too slow'), { code: 'ETIMEDOUT' }));
      transport
        .sendMail(letter)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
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
