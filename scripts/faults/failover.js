import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { SECOND } from '../../rules/limits.js';
import { connectSocket, createClient } from '../../server/testing/client.js';
import { eventually } from '../../server/testing/programs.js';
import { seatPair } from './cast.js';

const KILLS = 10;

/** A member's side of a chat, kept as the app keeps it: from events, and by fetching only after a connect. */
function chatter({ token }, path) {
  const seen = new Map();
  const note = ({ seq, text }) => seen.set(seq, text);
  let client, socket, draft;
  return {
    texts: () => [...seen].sort(([a], [b]) => a - b).map(([, text]) => text),
    close: () => socket?.close(),

    async connect(url) {
      socket?.close();
      client = createClient(url, token);
      socket = (await connectSocket(url, token)).on('chat:message', ({ message }) => note(message));
      for (let after = 0; after !== null;) {
        const page = await client.get(`${path}?after=${after}`);
        page.messages.forEach(note);
        after = page.next;
      }
    },

    /** Sends a message, or again the one that got no answer. Resolves to its text, or null without an answer. */
    async say() {
      draft ??= { text: randomUUID(), client_id: randomUUID() };
      const reply = await client.call('POST', path, draft).catch(() => null);
      if (!reply) return null;
      assert.equal(reply.status, 200, JSON.stringify(reply.body));
      draft = null;
      return reply.body.message.text;
    },
  };
}

/** One person writes through an instance that is killed mid-message, and moves to the other person's instance. */
export async function killOneOfTwo({ launch }) {
  const env = { RATE_LIMIT_FACTOR: '1000' };
  const survivor = await launch(env);
  const { first, second, messages } = await seatPair(survivor.url);
  const [mover, stayer] = [first, second].map((member) => chatter(member, messages));
  const said = ['line', 'answer'];
  try {
    await stayer.connect(survivor.url);
    for (let kill = 0; kill < KILLS; kill += 1) {
      const doomed = await launch(env);
      await mover.connect(doomed.url);
      said.push(await stayer.say());
      const killed = wait(randomInt(100, 400)).then(() => doomed.stop('SIGKILL'));
      for (let text; (text = await mover.say());) said.push(text);
      await killed;

      await mover.connect(survivor.url);
      said.push(await mover.say());
      for (const side of [mover, stayer]) await eventually(() => assert.deepEqual(side.texts(), said), 10 * SECOND);
    }
  } finally {
    [mover, stayer].forEach((side) => side.close());
  }
  return `one of two instances was killed mid-chat ${KILLS} times; both people saw all ${said.length} messages, once and in order`;
}
