import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback that keeps what it gets. `options` go to smtp-server. */
export async function startMailServer(options = {}) {
  const letters = [];

  async function onData(stream, { envelope, secure, user }, done) {
    const sent = await text(stream);
    // A short link goes unencoded, and its token may itself begin with 3D.
    const raw = sent.includes('quoted-printable') ? sent.replaceAll('=\r\n', '').replaceAll('=3D', '=') : sent;
    letters.push({ to: envelope.rcptTo[0].address, raw, secure, user });
    done();
  }
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData,
    ...options,
  });
  await once(smtp.on('error', () => {}).listen(0, '127.0.0.1'), 'listening');

  return {
    url: `${options.secure ? 'smtps' : 'smtp'}://127.0.0.1:${smtp.server.address().port}`,
    letters,
    /** The newest link sent to an address. */
    mailbox: (email) => /^https?:\S+/m.exec(letters.findLast(({ to }) => to === email).raw)[0],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
