import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askForLink, sessionFor } from '../testing/client.js';
import { startMailServer } from '../testing/mail.js';
import { createWorld } from '../testing/world.js';

const NOUR = { email: 'nour@example.com' };
// smtp-server's own certificate is self-signed.
const ANY_CERTIFICATE = 'tls.rejectUnauthorized=false';

async function worldWithMail(t, options, { smtpUrl = (url) => url, ...settings } = {}) {
  const mail = await startMailServer(options);
  t.after(mail.stop);
  const production = { demo: false, publicUrl: 'https://hena.example.com', smtpUrl: smtpUrl(mail.url) };
  return Object.assign(await createWorld(t, { ...production, ...settings }), { mail });
}

test('a link sent over SMTP signs in, and neither it nor the address is logged', async (t) => {
  const { guest, mail, logged } = await worldWithMail(t);
  const link = await askForLink(guest, NOUR.email, mail);
  assert.equal(link.origin + link.pathname, 'https://hena.example.com/sign-in');
  const token = link.searchParams.get('token');
  assert.ok((await guest.post('/auth/verify', { token })).token);
  await guest.refused('404 not_found', 'GET', '/dev/outbox');
  assert.doesNotMatch(logged.join(), new RegExp(`nour@|${token}`));
});

for (const [name, secure] of Object.entries({ TLS: true, STARTTLS: false })) {
  const onAuth = ({ username, password }, session, done) => done(null, { user: `${username} ${password}` });
  const options = { secure, disabledCommands: [], onAuth };
  const withPassword = (query) => (url) => `${url.replace('//', '//hena:p%2Fss%23@')}?requireTLS=true&${query}`;

  test(`mail and its password go over ${name}, and never to a certificate that is not trusted`, async (t) => {
    const { guest, mail } = await worldWithMail(t, options, { smtpUrl: withPassword(ANY_CERTIFICATE) });
    assert.ok(await sessionFor(guest, NOUR.email, mail));
    assert.deepEqual([mail.letters[0].secure, mail.letters[0].user], [true, 'hena p/ss#']);

    const wary = await worldWithMail(t, options, { smtpUrl: withPassword('') });
    await wary.guest.refused('503 unavailable', 'POST', '/auth/email', NOUR);
    assert.match(wary.logged.join(), /ESOCKET/);
  });
}

test('with requireTLS, nothing is sent to a server that offers no STARTTLS', async (t) => {
  const { guest, mail } = await worldWithMail(t, {}, { smtpUrl: (url) => `${url}?requireTLS=true` });
  await guest.refused('503 unavailable', 'POST', '/auth/email', NOUR);
  assert.deepEqual(mail.letters, []);
});

test('an address that the mail server refuses is told apart from a mail server in trouble', async (t) => {
  const onRcptTo = ({ address }, session, done) =>
    done(Object.assign(new Error(`No ${address}`), { responseCode: address.startsWith('gone') ? 550 : 451 }));
  const { guest, logged } = await worldWithMail(t, { onRcptTo });
  const { body } = await guest.call('POST', '/auth/email', { email: 'gone@example.com' });
  assert.equal(body.error, 'email_refused');
  await guest.refused('503 unavailable', 'POST', '/auth/email', { email: 'later@example.com' });
  assert.doesNotMatch(logged.join(), /@example/);
});

test('a mail server that stops answering is given up on, also by those waiting their turn', async (t) => {
  const { guest, logged } = await worldWithMail(t, { onMailFrom: () => {} }, { smtpTimeout: 300 });
  await Promise.all(Array.from({ length: 30 }, () => guest.refused('503 unavailable', 'POST', '/auth/email', NOUR)));
  assert.match(logged.join(), /ETIMEDOUT/);
});
