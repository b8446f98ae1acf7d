import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { metresBetween } from '../../rules/geo.js';
import { HERE_NOW_FOR, HOUR } from '../../rules/limits.js';
import { slots, statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/refusal.js';
import { presentVenue } from './access.js';
import { announceFace, announceLeaving } from './announce.js';
import { fadePresences } from './fading.js';

const BUCKET_WIDTH_M = 25;
const JUMP = { overMetres: 20_000, overMetresPerHour: 900_000 };
const SIGHTING = ['last_seen_at', 'due_at', 'distance_bucket'];

const refresh = statement((q, $) =>
  q
    .updateTable('presences')
    .set(slots($, ...SIGHTING))
    .where('venue_id', '=', $.venue_id)
    .where('user_id', '=', $.user_id)
    .where('state', '=', 'here'),
);
const enter = statement((q, $) =>
  q
    .insertInto('presences')
    .values({ state: 'here', ...slots($, 'user_id', 'venue_id', 'shuffle', ...SIGHTING) })
    .onConflict((conflict) =>
      conflict.columns(['venue_id', 'user_id']).doUpdateSet({ state: 'here', ...slots($, ...SIGHTING) }),
    ),
);
const fadeElsewhere = statement((q, $) =>
  fadePresences(q).where('user_id', '=', $.userId).where('venue_id', '<>', $.venueId),
);
const findLastSighting = statement((q, $) =>
  q
    .selectFrom('presences')
    .innerJoin('venues', 'venues.id', 'presences.venue_id')
    .select(['lat', 'lng', 'last_seen_at'])
    .where('user_id', '=', $.userId)
    .orderBy('last_seen_at', 'desc')
    .limit(sql.lit(1)),
);

async function refuseJump(tx, userId, venue, now) {
  const last = await tx.one(findLastSighting, { userId });
  const metres = last ? metresBetween(last, venue) : 0;
  if (metres > JUMP.overMetres && metres > (JUMP.overMetresPerHour * (now - last.last_seen_at)) / HOUR) {
    throw new Refusal('location_jumped');
  }
}

async function leave(hena, userId) {
  await announceLeaving(hena, await hena.db.all(fadeElsewhere, { userId, venueId: '' }));
}

async function stay(hena, viewer, venue, fix) {
  const now = hena.clock.now();
  const sighting = {
    user_id: viewer.id,
    venue_id: venue.id,
    last_seen_at: now,
    due_at: now + HERE_NOW_FOR,
    // From the venue's centre, never from another user, so that the deck's order cannot be used to find anyone.
    distance_bucket: Math.floor(metresBetween(venue, fix) / BUCKET_WIDTH_M),
  };
  if (viewer.venue_id === venue.id && (await hena.db.runRelaxed(refresh, sighting))) return;

  const left = await hena.db.transaction([viewer.id], async (tx) => {
    if (!hena.config.demo) await refuseJump(tx, viewer.id, venue, now);
    await tx.run(enter, { ...sighting, shuffle: randomInt(2 ** 31) });
    return tx.all(fadeElsewhere, { userId: viewer.id, venueId: venue.id });
  });
  await announceLeaving(hena, left);
  await announceFace(hena, viewer.id, venue.id);
}

/** Turns a location fix into presence. The coordinates go no further than this call. */
export async function checkIn(hena, viewer, fix) {
  if (fix.mocked && !hena.config.demo) throw new Refusal('location_mocked');
  const { status, venue } = hena.venues.resolve(fix);
  if (venue) await stay(hena, viewer, venue, fix);
  else if (status === 'none' && viewer.venue_id) await leave(hena, viewer.id);
  return { status, venue: venue && presentVenue(venue) };
}
