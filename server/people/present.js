import { ageRange } from '../../rules/account.js';
import { cairoYear } from '../../rules/calendar.js';
import { reportedBy } from '../safety/visibility.js';

/** What `presentAuthor` reads, from a query that joins `users`. */
export const AUTHOR_COLUMNS = [
  'users.id as person_id',
  'users.first_name',
  'users.photo as person_photo',
  'users.sample',
];

/** What `presentPerson` reads, but for `person_reported`, which `personColumns` adds. */
export const PERSON_COLUMNS = [...AUTHOR_COLUMNS, 'users.birth_year', 'users.line'];

export const personColumns = (viewerId) => [...PERSON_COLUMNS, reportedBy(viewerId, 'users.id').as('person_reported')];

export const presentAuthor = (hena, row) => ({
  id: row.person_id,
  first_name: row.first_name,
  photo: row.person_reported ? null : hena.photoLinks.present(row.person_photo),
  sample: Boolean(row.sample),
});

export const presentPerson = (hena, row) =>
  Object.assign(presentAuthor(hena, row), {
    age_range: ageRange(row.birth_year, cairoYear(hena.clock.now())),
    line: row.person_reported ? null : row.line,
    reported: Boolean(row.person_reported),
  });
