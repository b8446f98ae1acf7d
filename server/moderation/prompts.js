import { randomUUID } from 'node:crypto';
import { Refusal, requireText } from '../platform/refusal.js';
import { record } from './audit.js';

const present = (row) => ({ ...row, active: Boolean(row.active) });

export async function listTemplates({ db }) {
  const rows = await db.query.selectFrom('prompt_templates').selectAll().orderBy('text_en').execute();
  return { prompts: rows.map(present) };
}

/** Creates a template, or with `id` changes one. A prompt that is on a wall keeps its words until it rotates. */
export async function saveTemplate(hena, moderator, body, id) {
  const fields = {
    text_en: requireText('prompt', body.text_en, 'text_en'),
    text_ar: requireText('prompt', body.text_ar, 'text_ar'),
    kind: body.kind,
    active: Number(body.active),
  };
  return hena.db.transaction([], async (tx) => {
    const write = id
      ? tx.query.updateTable('prompt_templates').set(fields).where('id', '=', id)
      : tx.query.insertInto('prompt_templates').values({ id: randomUUID(), ...fields });
    const row = await write.returningAll().executeTakeFirst();
    if (!row) throw new Refusal('not_found');
    const edit = row.active ? 'prompt_edit' : 'prompt_retire';
    await record(hena, tx, { moderatorId: moderator.id, action: id ? edit : 'prompt_create', detail: row.text_en });
    return { prompt: present(row) };
  });
}
