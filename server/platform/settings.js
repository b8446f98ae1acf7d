import { statement } from './database/statement.js';

const find = statement((q, $) => q.selectFrom('settings').select('value').where('name', '=', $.name));
const store = statement((q, $) =>
  q
    .insertInto('settings')
    .values({ name: $.name, value: $.value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value: $.value })),
);

/** Values that the server keeps for itself, shared by all instances. */
export const readSetting = async (db, name) => (await db.one(find, { name }))?.value;
export const writeSetting = (db, name, value) => db.run(store, { name, value });
