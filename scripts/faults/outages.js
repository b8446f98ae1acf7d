import assert from 'node:assert/strict';
import { CHAT_LIFE } from '../../rules/limits.js';
import { withHena } from '../../server/context.js';
import { openFiles } from '../../server/platform/files.js';
import { connectSocket } from '../../server/testing/client.js';
import { eventually } from '../../server/testing/programs.js';
import { seatPair } from './cast.js';
import { refusedQuickly } from './checks.js';

const keyIds = (config) =>
  withHena(config, async ({ db }) =>
    (await db.query.selectFrom('key_deadlines').select('id').execute()).map(({ id }) => id),
  );

async function loseEach({ url, lines }, config, trouble) {
  const { hena, first, second, messages } = await seatPair(url);
  const say = () => first.attempt('POST', messages, { text: 'still here' });
  const sent = async () => assert.equal((await say()).status, 200);
  const listen = () => eventually(() => connectSocket(url, second.token));

  // Either outage drops sockets: the instance could not tell who has left.
  for (const [line, meanwhile] of [
    [lines.database, () => refusedQuickly(503, say)],
    [lines.redis, sent],
  ]) {
    const dropped = (await listen()).next('disconnect');
    await line.during(trouble, () => Promise.all([dropped, meanwhile()]));
    await eventually(sent);
    const socket = await listen();
    await Promise.all([socket.next('chat:message'), sent()]);
    socket.close();
  }

  const keys = openFiles(config, 'keys');
  const third = await hena.member({ name: 'Third' });
  const overdue = await keyIds(config);
  await lines.files.during(trouble, async () => {
    await refusedQuickly(503, () => third.attempt('POST', '/openers', { to_id: first.id, text: 'hello' }));
    await hena.advance(CHAT_LIFE);
    assert.equal((await first.attempt('GET', messages)).status, 404);
    assert.ok((await Promise.all(overdue.map(keys.get))).some(Boolean));
  });
  await eventually(async () => assert.deepEqual(await keyIds(config), []));
  for (const id of overdue) assert.equal(await keys.get(id), null);
}

/** Takes PostgreSQL, Redis and the file store away from one running server in turn, and gives each back. */
export async function loseEachService({ launch, config }) {
  const server = await launch();
  for (const trouble of ['cut', 'silent']) await loseEach(server, config, trouble);
  return 'PostgreSQL, Redis and the file store were each cut off, then silent, and came back; no key was left';
}
