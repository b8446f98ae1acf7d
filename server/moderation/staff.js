import { findOrCreateUser, findUserByEmail } from '../accounts/users.js';
import { record } from './audit.js';

/** False if they were one already. */
export const addModerator = (hena, email) =>
  hena.db.transaction([], async (tx) => {
    const { id } = await findOrCreateUser(hena, tx, email);
    const added = await tx.query
      .insertInto('moderators')
      .values({ user_id: id })
      .onConflict((conflict) => conflict.doNothing())
      .returning('user_id')
      .executeTakeFirst();
    if (added) await record(hena, tx, { action: 'moderator_add', subjectId: id });
    return Boolean(added);
  });

/** False if they were not one. Every request checks the table, so an open console stops working at once. */
export const removeModerator = (hena, email) =>
  hena.db.transaction([], async (tx) => {
    const user = await findUserByEmail(hena, tx, email);
    const removed =
      user &&
      (await tx.query.deleteFrom('moderators').where('user_id', '=', user.id).returning('user_id').executeTakeFirst());
    if (removed) await record(hena, tx, { action: 'moderator_remove', subjectId: user.id });
    return Boolean(removed);
  });
