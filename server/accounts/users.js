import { randomUUID } from 'node:crypto';
import { readEmail } from '../../rules/account.js';
import { slots, statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/refusal.js';

const findById = statement((q, $) => q.selectFrom('users').selectAll().where('id', '=', $.id));
const findByHash = statement((q, $) => q.selectFrom('users').selectAll().where('email_hash', '=', $.email_hash));
const insertUser = statement((q, $) =>
  q
    .insertInto('users')
    .values({ status: 'new', ...slots($, 'id', 'email', 'email_hash', 'created_at') })
    .onConflict((conflict) => conflict.doNothing()),
);

export function requireEmail(typed) {
  const email = readEmail(typed);
  if (!email) throw new Refusal('email_invalid', { field: 'email' });
  return email;
}

/** Accounts are found by this, so that an under-age answer can be remembered without the address. */
export const hashEmail = (hena, email) => hena.sign('email', email);

export const findUser = (db, id) => db.one(findById, { id });
export const findUserByEmail = (hena, db, email) => db.one(findByHash, { email_hash: hashEmail(hena, email) });

export async function findOrCreateUser(hena, db, email) {
  await db.run(insertUser, {
    id: randomUUID(),
    email,
    email_hash: hashEmail(hena, email),
    created_at: hena.clock.now(),
  });
  return findUserByEmail(hena, db, email);
}

export const updateUser = (db, id, changes) =>
  db.query.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirst();
