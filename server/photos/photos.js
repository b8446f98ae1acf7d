import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { HOUR, MINUTE } from '../../rules/limits.js';
import { slots, statement } from '../platform/database/statement.js';
import { BATCH, soonest } from '../platform/jobs.js';
import { Refusal } from '../platform/refusal.js';
import { encodePhoto } from './encode.js';

const UNUSED_PHOTO_LIFE = HOUR;

export const photoFile = (id, size) => (size === 'thumb' ? `${id}.thumb.jpg` : `${id}.jpg`);
export const photoFiles = (id) => [photoFile(id), photoFile(id, 'thumb')];
export const photoIdOf = (stored) => (stored ? JSON.parse(stored).id : null);

const notEvidence = sql`not exists (select 1 from reports where reports.photo_id = photos.id)`;

const insertPhoto = statement((q, $) =>
  q.insertInto('photos').values(slots($, 'id', 'owner_id', 'photo', 'discard_at')),
);
const attach = statement((q, $) =>
  q
    .updateTable('photos')
    .set({ attached: 1, discard_at: null })
    .where('id', '=', $.id)
    .where('owner_id', '=', $.ownerId)
    .where('attached', '=', 0)
    .where('discard_at', '>', $.safeUntil)
    .returning('photo'),
);
const markDiscarded = statement((q, $) => q.updateTable('photos').set({ discard_at: $.now }).where('id', '=', $.id));
const findDiscarded = statement((q, $) =>
  q.selectFrom('photos').select('id').where('discard_at', '<=', $.now).where(notEvidence).limit(BATCH),
);

export async function addPhoto({ db, clock, photoStore, photoLinks }, viewer, bytes) {
  const { full, thumb, ...shape } = await encodePhoto(bytes);
  const id = randomUUID();
  const photo = JSON.stringify({ id, ...shape });
  // The row comes first, so that no crash leaves a file that nothing will clean up.
  await db.run(insertPhoto, { id, owner_id: viewer.id, photo, discard_at: clock.now() + UNUSED_PHOTO_LIFE });
  await Promise.all([photoStore.put(photoFile(id), full), photoStore.put(photoFile(id, 'thumb'), thumb)]);
  return { photo: photoLinks.present(photo) };
}

/** The value for a `photo` column. A photo serves once: on a profile and an anonymous post, it would tie the two. */
export async function attachPhoto(tx, ownerId, id, now) {
  if (!id) return null;
  const row = await tx.one(attach, { id, ownerId, safeUntil: now + MINUTE });
  if (!row) throw new Refusal('photo_unusable', { field: 'photo_id' });
  return row.photo;
}

export async function discardPhoto(tx, stored, now) {
  if (stored) await tx.run(markDiscarded, { id: photoIdOf(stored), now });
}

export const removeDiscardedPhotos = {
  name: 'remove discarded photos',
  dueAt: soonest('photos', 'discard_at', notEvidence),
  async run({ db, photoStore }, now) {
    const ids = (await db.all(findDiscarded, { now })).map(({ id }) => id);
    if (ids.length === 0) return;
    await photoStore.remove(ids.flatMap(photoFiles));
    await db.query.deleteFrom('photos').where('id', 'in', ids).execute();
  },
};
