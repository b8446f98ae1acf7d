import { ageRange, isAdult, readBirthYear } from '../../rules/account.js';
import { cairoYear } from '../../rules/calendar.js';
import { nextSuperLike } from '../match/superLikes.js';
import { attachPhoto, discardPhoto, photoIdOf } from '../photos/photos.js';
import { optionalText, Refusal, requireText } from '../platform/refusal.js';
import { announceProfile } from './standing.js';
import { findUser, updateUser } from './users.js';

export const FIXED_FIELDS = ['first_name', 'birth_year', 'gender'];

/** A user's own account. Others get `presentPerson`, which has no email, gender or birth year. */
export function presentAccount(hena, row) {
  if (!row.first_name) return { user: null, under_age: row.status === 'under_age' };
  const now = hena.clock.now();
  const user = {
    id: row.id,
    email: row.email,
    first_name: row.first_name,
    birth_year: row.birth_year,
    gender: row.gender,
    age_range: ageRange(row.birth_year, cairoYear(now)),
    line: row.line,
    photo: hena.photoLinks.present(row.photo),
    status: row.status,
    super_like_at: nextSuperLike(row, now),
  };
  return { user, under_age: false };
}

export async function createProfile(hena, viewer, body) {
  const now = hena.clock.now();
  const birthYear = readBirthYear(body.birth_year, cairoYear(now));
  if (!birthYear) throw new Refusal('birth_year_invalid', { field: 'birth_year' });

  const row = await hena.db.transaction([viewer.id], async (tx) => {
    const { status } = await findUser(tx, viewer.id);
    if (status !== 'new') throw new Refusal(status === 'under_age' ? 'under_age' : 'profile_exists');
    if (!isAdult(birthYear, cairoYear(now)))
      return updateUser(tx, viewer.id, { status: 'under_age', email: null, birth_year: birthYear });
    if (!body.accept_terms) throw new Refusal('terms_needed', { field: 'accept_terms' });

    return updateUser(tx, viewer.id, {
      status: 'active',
      first_name: requireText('firstName', body.first_name, 'first_name'),
      birth_year: birthYear,
      gender: body.gender,
      line: optionalText('line', body.line, 'line'),
      photo: await attachPhoto(tx, viewer.id, body.photo_id, now),
      terms_accepted_at: now,
    });
  });
  if (row.status === 'under_age') throw new Refusal('under_age');
  return presentAccount(hena, row);
}

/** Changes a user's line and photo. A field that is left out stays, and null clears it. */
export async function editProfile(hena, userId, body) {
  const fixed = FIXED_FIELDS.find((field) => field in body);
  if (fixed) throw new Refusal('field_fixed', { field: fixed });
  const now = hena.clock.now();

  const row = await hena.db.transaction([userId], async (tx) => {
    let { line, photo } = await findUser(tx, userId);
    if ('line' in body) line = optionalText('line', body.line, 'line');
    if ('photo_id' in body && body.photo_id !== photoIdOf(photo)) {
      await discardPhoto(tx, photo, now);
      photo = await attachPhoto(tx, userId, body.photo_id, now);
    }
    return updateUser(tx, userId, { line, photo });
  });
  hena.live.toUser(userId, 'account:changed');
  await announceProfile(hena, userId);
  return presentAccount(hena, row);
}
