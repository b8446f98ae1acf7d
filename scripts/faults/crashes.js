import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { CHAT_LIFE, POSTS_PER_HOUR } from '../../rules/limits.js';
import { readConfig } from '../../server/config.js';
import { withHena } from '../../server/context.js';
import { advanceClock } from '../../server/demo/timeTravel.js';
import { launchHena } from '../../server/testing/launch.js';
import { seatPair } from './cast.js';

const KILLS = 50;
const POSTS_PER_ROUND = 10;

/** Writes until the server dies, at most `count` times. The write that got no answer is sent again in the next round. */
function writer(member, path, fields, acknowledged) {
  let draft;
  return async (count = Infinity) => {
    for (let sent = 0; sent < count; sent += 1) {
      draft ??= { ...fields, text: randomUUID(), client_id: randomUUID() };
      const reply = await member.attempt('POST', path, draft).catch(() => null);
      if (!reply) return;
      assert.equal(reply.status, 200, JSON.stringify(reply.body));
      acknowledged.push(draft.text);
      draft = null;
    }
  };
}

async function readAll(member, path, cursorName, list) {
  const texts = [];
  for (let query = ''; query !== null;) {
    const page = await member.api('GET', path + query);
    texts.push(...page[list].map(({ text }) => text));
    query = page.next === null ? null : `?${cursorName}=${page.next}`;
  }
  return texts;
}

/** Kills the server mid-write, again and again, then lets the chat's deadline pass while it is down. */
export async function crashUnderLoad(dataDir, env) {
  const launch = (port) => launchHena(['demo', '--empty', '--data', dataDir, '--port', port], env);
  let server = await launch('0');
  const { port } = new URL(server.url);
  try {
    const { hena, first, second, messages, wall } = await seatPair(server.url);
    const [said, posted] = [[], []];
    const talkers = [first, second, first].map((member) => writer(member, messages, {}, said));
    const posters = [];
    while (posters.length < (KILLS * POSTS_PER_ROUND) / (POSTS_PER_HOUR / 2)) {
      posters.push(
        writer(await hena.member({ name: 'Poster' }), '/posts', { venue_id: first.venue.id, anonymous: false }, posted),
      );
    }

    for (const post of posters) {
      const load = Promise.all([post(POSTS_PER_ROUND), ...talkers.map((talk) => talk())]);
      await wait(randomInt(50, 400));
      await server.stop('SIGKILL');
      await load;
      server = await launch(port);
    }
    for (const write of [...talkers, ...posters]) await write(1);
    assert.deepEqual((await readAll(first, messages, 'after', 'messages')).slice(2).sort(), said.sort());
    assert.deepEqual((await readAll(first, wall, 'before', 'posts')).sort(), posted.sort());

    await server.stop('SIGKILL');
    await withHena(readConfig('task', { data: dataDir }, env), async (offline) => {
      await offline.jobs.stop();
      await advanceClock(offline, CHAT_LIFE);
    });
    assert.equal(readdirSync(join(dataDir, 'keys')).length, 1);
    server = await launch(port);
    await hena.advance(0);
    assert.deepEqual(readdirSync(join(dataDir, 'keys')), []);
    assert.equal((await first.attempt('GET', messages)).status, 404);
    return `${posters.length} kills; ${said.length} messages and ${posted.length} posts, each stored once; the overdue chat erased`;
  } finally {
    await server.stop();
  }
}
