import { sql } from 'kysely';
import { FADE_AFTER, IN_DECK_FOR } from '../../rules/limits.js';
import { statement } from '../platform/database/statement.js';
import { BATCH, soonest } from '../platform/jobs.js';
import { notFaded } from './access.js';
import { announceFace, announceLeaving } from './announce.js';

const afterLastSeen = (span) => sql`last_seen_at + ${sql.lit(span)}`;
const CHANGED = ['user_id', 'venue_id'];

/** The start of an update that fades presences and returns them. */
export const fadePresences = (q) =>
  q
    .updateTable('presences')
    .set({ state: 'faded', due_at: afterLastSeen(IN_DECK_FOR) })
    .where(notFaded('presences'))
    .returning(CHANGED);

const dueIn = (state, now) =>
  sql`state = ${state} and due_at <= ${now} and (venue_id, user_id) in
    (select venue_id, user_id from presences where state = ${state} and due_at <= ${now} limit ${sql.lit(BATCH)})`;

const quieten = statement((q, $) =>
  q
    .updateTable('presences')
    .set({ state: 'quiet', due_at: afterLastSeen(FADE_AFTER) })
    .where(dueIn('here', $.now))
    .returning(CHANGED),
);
const fade = statement((q, $) => fadePresences(q).where(dueIn('quiet', $.now)));
const forget = statement((q, $) => q.deleteFrom('presences').where(dueIn('faded', $.now)).returning(CHANGED));

/** Without a fix, a presence goes from here to quiet to faded to deleted. */
export const agePresences = {
  name: 'age presences',
  dueAt: soonest('presences', 'due_at'),
  async run(hena, now) {
    await announceLeaving(hena, await hena.db.all(fade, { now }));
    for (const step of [quieten, forget]) {
      for (const row of await hena.db.all(step, { now })) await announceFace(hena, row.user_id, row.venue_id);
    }
  },
};
