import { randomInt, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { PROMPT_LIFE, PROMPTS_BEFORE_REPEAT } from '../../rules/limits.js';
import { slots, statement } from '../platform/database/statement.js';
import { BATCH, soonest } from '../platform/jobs.js';
import { isPresent } from '../presence/access.js';
import { presentPrompt } from './present.js';

const WATCHED = sql`watched = 1`;

const newestFirst = (q, $) =>
  q.selectFrom('prompts').selectAll().where('venue_id', '=', $.venueId).orderBy('ends_at', 'desc');
const findLatest = statement((q, $) => newestFirst(q, $).limit(sql.lit(1)));
const findRecent = statement((q, $) => newestFirst(q, $).limit(PROMPTS_BEFORE_REPEAT));
const findTemplates = statement((q) => q.selectFrom('prompt_templates').selectAll());
const insertPrompt = statement((q, $) =>
  q
    .insertInto('prompts')
    .values({ watched: 1, ...slots($, 'id', 'venue_id', 'template_id', 'text_en', 'text_ar', 'kind', 'ends_at') }),
);
const deleteOlder = statement((q, $) =>
  q.deleteFrom('prompts').where('venue_id', '=', $.venueId).where('ends_at', '<', $.oldest),
);
const findOwn = statement((q, $) =>
  q.selectFrom('prompts').select('id').where('id', '=', $.id).where('venue_id', '=', $.venueId),
);
const claimEnded = statement((q, $) =>
  q
    .updateTable('prompts')
    .set({ watched: 0 })
    .where('id', 'in', q.selectFrom('prompts').select('id').where(WATCHED).where('ends_at', '<=', $.now).limit(BATCH))
    .where(WATCHED)
    .returning([
      'venue_id',
      sql`exists (select 1 from presences where presences.venue_id = prompts.venue_id and ${isPresent('presences', $.now)})`.as(
        'occupied',
      ),
    ]),
);

/** Any template but the recent ones, given newest first; if the pool is too small for that, the least recent. */
export function pickTemplate(templates, recentIds) {
  const active = templates.filter((template) => template.active);
  // There is always a prompt, even if moderators retire every template.
  const pool = active.length > 0 ? active : templates;
  const fresh = pool.filter(({ id }) => !recentIds.includes(id));
  if (fresh.length > 0) return fresh[randomInt(fresh.length)];
  return pool.toSorted((a, b) => recentIds.indexOf(b.id) - recentIds.indexOf(a.id))[0];
}

async function rotate(hena, venueId, now) {
  const { prompt, isNew } = await hena.db.transaction([venueId], async (tx) => {
    const recent = await tx.all(findRecent, { venueId });
    if (recent[0]?.ends_at > now) return { prompt: recent[0] };

    const template = pickTemplate(
      await tx.all(findTemplates),
      recent.map((row) => row.template_id),
    );
    const next = {
      ...template,
      id: randomUUID(),
      template_id: template.id,
      venue_id: venueId,
      ends_at: now + PROMPT_LIFE,
    };
    await tx.run(insertPrompt, next);
    await tx.run(deleteOlder, { venueId, oldest: recent.at(-1)?.ends_at ?? 0 });
    return { prompt: next, isNew: true };
  });
  if (isNew)
    hena.live.toWallByLanguage(venueId, 'prompt:rotate', (language) => ({ prompt: presentPrompt(prompt, language) }));
  return prompt;
}

export async function currentPrompt(hena, venueId) {
  const now = hena.clock.now();
  const latest = await hena.db.one(findLatest, { venueId });
  return latest?.ends_at > now ? latest : rotate(hena, venueId, now);
}

/** Recent prompts count too, because one may rotate while its answer is being typed. */
export const isPromptOf = async (db, venueId, id) => Boolean(await db.one(findOwn, { id, venueId }));

export const rotateWatchedPrompts = {
  name: 'rotate prompts',
  dueAt: soonest('prompts', 'ends_at', WATCHED),
  async run(hena, now) {
    for (const { venue_id: venueId, occupied } of await hena.db.all(claimEnded, { now })) {
      if (occupied) await rotate(hena, venueId, now);
    }
  },
};
