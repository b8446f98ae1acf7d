import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { RATE_LIMITS } from '../../server/platform/rateLimits.js';
import { connectSocket, createClient } from '../../server/testing/client.js';
import { refusedQuickly, together } from './checks.js';

const CROWD = 300;
const MESSAGES_EACH = 5;
const LINK_FLOOD = 3000;
const EMAIL_FLOOD = 200;
const AT_ONCE = 20;

const askFor = (client, email = `${randomUUID()}@example.com`) => client.call('POST', '/auth/email', { email });

/** The whole crowd signs in at once from one address, pairs off, and hears every message. */
export async function crowdOnOneAddress({ url, venue, member }) {
  const people = await together(CROWD, async () => {
    const person = await member();
    const socket = await connectSocket(url, person.token);
    assert.equal((await socket.join(venue.id)).ok, true);
    return { ...person, socket };
  });

  await together(CROWD / 2, async (index) => {
    const pair = [people[index], people[CROWD / 2 + index]];
    const { opener } = await pair[0].post('/openers', { to_id: pair[1].id, venue_id: venue.id, text: 'line' });
    const { chat } = await pair[1].post(`/openers/${opener.id}/answer`, { text: 'answer' });
    const said = ['answer'];
    for (let turn = 0; turn < 2 * MESSAGES_EACH; turn += 1) {
      said.push((await pair[turn % 2].post(`/chats/${chat.id}/messages`, { text: randomUUID() })).message.text);
    }
    for (const { socket } of pair) {
      assert.deepEqual(
        (await socket.heard('chat:message')).map(({ message }) => message.text),
        said,
      );
      socket.close();
    }
  });
  return `${CROWD} people on one address signed in together, and heard all ${CROWD * MESSAGES_EACH} messages`;
}

/** Makes `count` requests for links, and asserts that no more were mailed than `limit` allows. */
async function floodWithLinks(mail, count, limit, ask) {
  const [allowed, window] = RATE_LIMITS[limit];
  const [started, before] = [Date.now(), mail.letters.length];
  await together(AT_ONCE, async (lane) => {
    for (let index = lane; index < count; index += AT_ONCE) assert.match(String((await ask(index)).status), /202|429/);
  });
  const windows = Math.floor(Date.now() / window) - Math.floor(started / window) + 1;
  const mailed = mail.letters.length - before;
  assert.ok(mailed >= allowed && mailed <= allowed * windows, `${mailed} links were mailed`);
  return `${mailed} of ${count}`;
}

export async function endlessLinks({ url, mail, member }) {
  const from = (address) => createClient(url, null, { 'x-forwarded-for': address });
  const byAddress = await floodWithLinks(mail, LINK_FLOOD, 'linksPerAddress', () => askFor(from('192.0.2.1')));
  const spellings = ['nour@example.com', ' NOUR@Example.com '];
  const byEmail = await floodWithLinks(mail, EMAIL_FLOOD, 'linksPerEmail', (index) =>
    askFor(from(`198.51.100.${index}`), spellings[index % 2]),
  );
  await member();
  return `one address was mailed ${byAddress} links, one email ${byEmail}, and others still signed in`;
}

export async function loseMailServer({ guest, venue, mailLine, member }) {
  const signedIn = await member();
  for (const trouble of ['cut', 'silent']) {
    await mailLine.during(trouble, async () => {
      const asking = together(3 * AT_ONCE, () => refusedQuickly(503, () => askFor(guest)));
      await Promise.all([asking, signedIn.post('/posts', { venue_id: venue.id, text: trouble, anonymous: false })]);
    });
    await member();
  }
  return 'with the mail server cut off, then silent, links got 503 and members posted; sign-in came back by itself';
}
