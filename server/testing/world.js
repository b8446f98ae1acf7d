import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { offsetBy } from '../../rules/geo.js';
import { readConfig } from '../config.js';
import { addVenue } from '../demo/samples.js';
import { createClock } from '../platform/clock.js';
import { createLog } from '../platform/log.js';
import { startServer } from '../start.js';
import { askForLink, connectSocket, createClient, onboard, sessionFor, upload } from './client.js';
import { createPostgresDatabase, POSTGRES_URL } from './databases.js';

export const START = Date.parse('2027-03-10T10:00:00Z');
const TAHRIR = { lat: 30.0444, lng: 31.2357 };

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export { upload };

/**
 * A real server on a frozen clock, on PostgreSQL when TEST_DATABASE_URL is set and on an SQLite file otherwise, with
 * one café. It is removed when test `t` ends. `settings` override the configuration.
 */
export async function createWorld(t, settings = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'hena-'));
  const database = POSTGRES_URL ? await createPostgresDatabase() : null;
  const base = readConfig(
    'demo',
    { data: dataDir, port: 0, empty: true },
    { DATABASE_URL: database?.url, RATE_LIMIT_FACTOR: '100' },
  );
  const config = { ...base, logLevel: 'trace', ...settings };
  const clock = createClock(() => START);
  const logged = [];
  const log = createLog(config, { write: (line) => logged.push(line) });
  let server = await startServer(config, { clock, log });
  const { url } = server;
  let count = 0;

  t.after(async () => {
    await server.http.close();
    await database?.drop();
    await rm(dataDir, { recursive: true });
    if (!t.passed) logged.forEach((line) => t.diagnostic(line));
  });

  const world = {
    url,
    dataDir,
    clock,
    logged,
    guest: createClient(url, null, { connection: 'close' }),
    get hena() {
      return server.hena;
    },
    get http() {
      return server.http;
    },

    /** Moves the clock and runs the jobs that fell due. */
    async advance(ms) {
      clock.offset += ms;
      await server.hena.jobs.runDue();
    },

    /** Moves the clock while the jobs are stopped, to show that a deadline does not depend on them. */
    async advanceWithoutJobs(ms) {
      await server.hena.jobs.stop();
      clock.offset += ms;
    },

    async restart(downFor = 0) {
      await server.http.close();
      clock.offset += downFor;
      server = await startServer({ ...config, port: Number(new URL(url).port) }, { clock, log });
      await server.hena.jobs.runDue();
    },

    /** A venue a kilometre from the last. */
    venue: (overrides) =>
      addVenue(server.hena, { name: 'Café', ...offsetBy(TAHRIR, 1000 * (count += 1), 0), radius_m: 50, ...overrides }),

    linkToken: async (email, destination) =>
      (await askForLink(world.guest, email, { destination })).searchParams.get('token'),

    /** A client that is signed in, and has not been through onboarding unless the address has. */
    async signIn(email = `person${(count += 1)}@example.com`, headers = {}) {
      const token = await sessionFor(world.guest, email);
      return { ...createClient(url, token, { connection: 'close', ...headers }), email };
    },

    /** An onboarded user, by default a woman who is at the café. `at: null` leaves them nowhere. */
    async visitor(name, { at = world.cafe, headers, ...profile } = {}) {
      const client = await world.signIn(undefined, headers);
      const user = await onboard(client, name, profile);
      const visitor = withActions(world, { ...client, id: user.id });
      if (at) await visitor.goTo(at);
      return visitor;
    },

    async visitors(...names) {
      const visitors = [];
      for (const name of names) visitors.push(await world.visitor(name));
      return visitors;
    },
  };
  world.cafe = await world.venue();
  return world;
}

function withActions(world, me) {
  const at = (venue) => (venue ?? world.cafe).id;
  return Object.assign(me, {
    goTo: (place, east = 0) => me.post('/here', { ...offsetBy(place, east, 0), accuracy: 10 }),
    leave: () => me.post('/here', { lat: 0, lng: 0, accuracy: 10 }),
    wall: (venue) => me.get(`/venues/${at(venue)}/wall`),
    deck: async (venue) => (await me.get(`/venues/${at(venue)}/people`)).people,
    inbox: () => me.get('/inbox'),
    pin: async (text, more) => (await me.post('/posts', { venue_id: at(), text, anonymous: false, ...more })).post,
    comment: async (post, text, more) =>
      (await me.post(`/posts/${post.id}/comments`, { text, anonymous: false, ...more })).comment,
    photo: async () => (await me.post('/photos', upload(await picture().jpeg().toBuffer()))).photo,
    like: (other, kind = 'like') => me.post('/likes', { to_id: other.id, kind }),
    report: (type, target, reason = 'harassment') =>
      me.post('/reports', { target_type: type, target_id: target.id, reason }),
    sendLine: async (other, text = 'Hello', more = {}) =>
      (await me.post('/openers', { to_id: other.id, venue_id: at(), text, ...more })).opener,
    say: async (chat, text, more) => (await me.post(`/chats/${chat.id}/messages`, { text, ...more })).message,
    texts: async (chat) => (await me.get(`/chats/${chat.id}/messages`)).messages.map(({ text }) => text),

    async chatWith(other, line = 'Hello', answer = 'Hi') {
      const opener = await me.sendLine(other, line);
      return (await other.post(`/openers/${opener.id}/answer`, { text: answer })).chat;
    },

    /** A socket, which has joined the venue's wall unless that is null. */
    async listen(venue = world.cafe) {
      const socket = await connectSocket(world.url, me.token);
      if (venue) await socket.join(venue.id);
      return socket;
    },
  });
}
