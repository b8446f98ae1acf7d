import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { VENUE_RADIUS_M } from '../../../rules/limits.js';
import { cleanText } from '../../../rules/text.js';
import { Refusal, requireText } from '../../platform/refusal.js';
import { changeVenue } from '../../presence/venues.js';
import { record } from '../audit.js';
import { readCoordinates } from './fields.js';
import { findNeighbours } from './neighbours.js';

const PAGE = 50;

export const presentVenue = (row) => ({ ...row, active: row.active === 1 });

/** A page of venues by name. `after` is the `next` of the page before. */
export async function listVenues({ db }, { search, after }) {
  const words = cleanText('venueName', search ?? '').normalize();
  const pattern = `%${words.replace(/[!%_]/g, '!$&')}%`;
  const rows = await db.query
    .selectFrom('venues')
    .selectAll()
    .$if(words !== '', (q) => q.where(sql`lower(name) like lower(${pattern}) escape '!'`))
    .$if(Boolean(after), (q) => q.where(sql`(name, id) > (select name, id from venues where id = ${after})`))
    .orderBy('name')
    .orderBy('id')
    .limit(PAGE + 1)
    .execute();
  return { venues: rows.slice(0, PAGE).map(presentVenue), next: rows.length > PAGE ? rows[PAGE - 1].id : null };
}

function readForm({ name, coordinates, radius_m, active }) {
  const cleanName = requireText('venueName', name, 'name').normalize();
  const point = readCoordinates(coordinates);
  if (!point) throw new Refusal('invalid_field', { field: 'coordinates' });
  return { name: cleanName, ...point, radius_m: radius_m ?? VENUE_RADIUS_M.default, active: Number(active ?? true) };
}

async function save(hena, moderator, action, venue, write) {
  await changeVenue(hena, venue.id, async (tx) => {
    if (!(await write(tx.query).returning('id').executeTakeFirst())) throw new Refusal('not_found');
    const detail = venue.active ? venue.name : `${venue.name} (inactive)`;
    await record(hena, tx, { moderatorId: moderator.id, action, detail });
  });
  return { venue: presentVenue(venue), neighbours: venue.active ? await findNeighbours(hena.db, venue) : [] };
}

export function createVenue(hena, moderator, form) {
  const venue = { id: randomUUID(), ...readForm(form) };
  return save(hena, moderator, 'venue_created', venue, (q) => q.insertInto('venues').values(venue));
}

export function editVenue(hena, moderator, id, form) {
  const values = readForm(form);
  const write = (q) => q.updateTable('venues').set(values).where('id', '=', id);
  return save(hena, moderator, 'venue_edited', { id, ...values }, write);
}
