import { randomUUID } from 'node:crypto';

/**
 * Notes who did what. `moderatorId` is absent for an operator's command. `detail` is a short text that outlives
 * erased accounts, so it never holds an email, a user's id or their words.
 */
export const record = (hena, db, { moderatorId = null, action, subjectId = null, detail = null }) =>
  db.query
    .insertInto('audit')
    .values({
      id: randomUUID(),
      moderator_id: moderatorId,
      subject_id: subjectId,
      action,
      detail,
      created_at: hena.clock.now(),
    })
    .execute();
