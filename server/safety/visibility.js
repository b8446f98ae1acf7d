// "May this user see that one?" Every query asks it through these fragments. A block writes its effects into `hidings`:
// each row hides one subject's named, or anonymous, side from one viewer.
import { sql } from 'kysely';
import { statement } from '../platform/database/statement.js';

const { ref, lit } = sql;

const hidden = (viewerId, subjectId, anonymous) =>
  sql`exists (select 1 from hidings where hidings.viewer_id = ${viewerId}
    and hidings.subject_id = ${subjectId} and hidings.anonymous = ${anonymous})`;

/** Whether the viewer may see the face, card and name of the user in table `user`. */
export const maySeePerson = (viewerId, user) =>
  sql`(${ref(`${user}.status`)} = 'active' and not ${hidden(viewerId, ref(`${user}.id`), lit(0))})`;

/**
 * Whether the viewer may see a post or comment. An anonymous one ignores its author's standing: if it vanished
 * together with their name, that would give them away.
 */
export const maySeeItem = (viewerId, item, author) =>
  sql`((${ref(`${item}.anonymous`)} = 1 or ${ref(`${author}.status`)} = 'active')
    and not ${hidden(viewerId, ref(`${item}.author_id`), ref(`${item}.anonymous`))})`;

/** Reported content stays covered for its reporter. People and chats change, so they can be reported again once reviewed. */
export const coversForReporter = sql`(reports.state = 'open' or reports.target_type not in ('user', 'chat'))`;

export const reportedBy = (viewerId, target) =>
  sql`exists (select 1 from reports where reports.reporter_id = ${viewerId}
    and reports.target_id = ${ref(target)} and ${coversForReporter})`;

const findViewers = statement((q, $) =>
  q.selectFrom('hidings').select('viewer_id').where('subject_id', '=', $.authorId).where('anonymous', '=', $.anonymous),
);

/** The users who must not hear of any of these items, each `{ author_id, anonymous }`. */
export async function hiddenFrom(db, ...items) {
  const viewers = [];
  for (const { author_id: authorId, anonymous } of items) {
    viewers.push(...(await db.all(findViewers, { authorId, anonymous })).map((row) => row.viewer_id));
  }
  return viewers;
}
