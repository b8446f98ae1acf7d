import { sql } from 'kysely';
import { personColumns } from '../people/present.js';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/refusal.js';
import { reportedBy } from '../safety/visibility.js';
import { openerState, presentOpener } from './present.js';

const openersOf = (q, $) =>
  q
    .selectFrom('openers')
    .innerJoin('users', (join) =>
      join.on(sql`users.id = case when from_id = ${$.viewerId} then to_id else from_id end`),
    )
    .selectAll('openers')
    .select([...personColumns($.viewerId), reportedBy($.viewerId, 'openers.id').as('reported')])
    .where((eb) => eb('from_id', '=', $.viewerId).or('to_id', '=', $.viewerId))
    .where('openers.state', '<>', 'ended');

const findOne = statement((q, $) => openersOf(q, $).where('openers.id', '=', $.id));
const findWaiting = statement((q, $) =>
  openersOf(q, $)
    .where('openers.state', '=', 'pending')
    .where('expires_at', '>', $.now)
    .where(sql`(case when from_id = ${$.viewerId} then hidden_by_sender else declined end) = 0`)
    .orderBy('expires_at')
    .orderBy('openers.id'),
);
const lapseNow = statement((q, $) =>
  q
    .updateTable('openers')
    .set({ expires_at: $.now, due_at: $.now })
    .where('id', '=', $.id)
    .where('state', '=', 'pending'),
);
const setFlag = (flag) => statement((q, $) => q.updateTable('openers').set(flag, 1).where('id', '=', $.id));
const markDeclined = setFlag('declined');
const markHidden = setFlag('hidden_by_sender');

/** The row of a line that the viewer sent or received. */
export async function requireOpener(db, viewerId, id) {
  const row = await db.one(findOne, { id, viewerId });
  if (!row) throw new Refusal('not_found');
  return row;
}

/** Refuses unless the viewer is the line's recipient and may still answer it. */
export function requireAnswerable(row, viewerId, now) {
  if (row.to_id !== viewerId) throw new Refusal('not_allowed');
  if (row.state === 'answered') throw new Refusal('opener_answered', { chat_id: row.chat_id });
  if (row.state !== 'pending' || row.expires_at <= now) throw new Refusal('opener_lapsed');
}

async function present(hena, row, viewerId) {
  const now = hena.clock.now();
  const state = openerState(row, viewerId, now);
  if (state !== 'pending') return presentOpener(hena, row, state, null, viewerId);

  const key = await hena.keys.get(row.id);
  // A line without its key, as after restoring a backup, has lapsed.
  if (!key) await hena.db.run(lapseNow, { id: row.id, now });
  return presentOpener(hena, row, key ? state : 'lapsed', key, viewerId);
}

export const readOpener = async (hena, viewerId, id) =>
  present(hena, await requireOpener(hena.db, viewerId, id), viewerId);

export async function listOpeners(hena, viewerId) {
  const rows = await hena.db.all(findWaiting, { viewerId, now: hena.clock.now() });
  const openers = await Promise.all(rows.map((row) => present(hena, row, viewerId)));
  return openers.filter(({ state }) => state === 'pending');
}

export async function declineOpener(hena, viewer, id) {
  await hena.db.transaction([viewer.id], async (tx) => {
    requireAnswerable(await requireOpener(tx, viewer.id, id), viewer.id, hena.clock.now());
    await tx.run(markDeclined, { id });
  });
  hena.live.toUser(viewer.id, 'inbox:changed');
  return { opener: await readOpener(hena, viewer.id, id) };
}

export async function deleteOpenerForMe(hena, viewer, id) {
  if ((await requireOpener(hena.db, viewer.id, id)).to_id === viewer.id) {
    await declineOpener(hena, viewer, id);
    return;
  }
  await hena.db.run(markHidden, { id });
  hena.live.toUser(viewer.id, 'inbox:changed');
}
