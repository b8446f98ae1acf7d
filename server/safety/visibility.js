// "May this user see that one?" A block writes its effects into `hidings`: each row hides one side of a subject, named
// or anonymous, from one viewer. Queries about a pair ask through fragments. Rows that are read once for a whole venue
// are filtered by each viewer's `Sight`.
import { sql } from 'kysely';
import { statement } from '../platform/database/statement.js';

const { ref } = sql;

/** Whether the viewer may see the face, card and name of the user in table `user`. */
export const maySeePerson = (viewerId, user) =>
  sql`(${ref(`${user}.status`)} = 'active' and not exists (select 1 from hidings where hidings.viewer_id = ${viewerId}
    and hidings.subject_id = ${ref(`${user}.id`)} and hidings.anonymous = 0))`;

/**
 * Whether anybody may see a post or comment. An anonymous one ignores its author's standing: if it vanished together
 * with their name, that would give them away.
 */
export const isOnShow = (item, author) =>
  sql`(${ref(`${item}.anonymous`)} = 1 or ${ref(`${author}.status`)} = 'active')`;

const side = (userId, anonymous) => sql`(${ref(userId)} || ':' || ${anonymous})`;
/** The `side` column that a `Sight` needs: for a post or comment, and for a person. */
export const sideOfItem = (item) => side(`${item}.author_id`, ref(`${item}.anonymous`));
export const sideOfPerson = (user) => side(`${user}.id`, sql.lit(0));

/** Reported content stays covered for its reporter. People and chats change, so they can be reported again once reviewed. */
export const coversForReporter = sql`(reports.state = 'open' or reports.target_type not in ('user', 'chat'))`;

export const reportedBy = (viewerId, target) =>
  sql`exists (select 1 from reports where reports.reporter_id = ${viewerId}
    and reports.target_id = ${ref(target)} and ${coversForReporter})`;

const findExceptions = statement((q, $) =>
  q
    .selectFrom('hidings')
    .select(side('subject_id', ref('anonymous')).as('key'))
    .where('viewer_id', '=', $.viewerId)
    .unionAll(
      q.selectFrom('reports').select('target_id').where('reporter_id', '=', $.viewerId).where(coversForReporter),
    ),
);

class Sight {
  #exceptions;

  constructor(viewerId, exceptions) {
    this.viewerId = viewerId;
    this.#exceptions = new Set(exceptions);
  }

  sees(authorSide) {
    return !this.#exceptions.has(authorSide);
  }

  hasReported(id) {
    return this.#exceptions.has(id);
  }
}

/** What one viewer's blocks and reports keep from them, as it stands now. Never kept beyond a request. */
export async function sightOf(db, viewerId) {
  const exceptions = await db.all(findExceptions, { viewerId });
  return new Sight(
    viewerId,
    exceptions.map(({ key }) => key),
  );
}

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
