import Flatbush from 'flatbush';
import { metresBetween, offsetBy } from '../../rules/geo.js';
import { WORST_ACCURACY_M } from '../../rules/limits.js';

function boxesAround(venues) {
  const boxes = new Flatbush(venues.length);
  for (const venue of venues) {
    const low = offsetBy(venue, -venue.radius_m - 1, -venue.radius_m - 1);
    const high = offsetBy(venue, venue.radius_m + 1, venue.radius_m + 1);
    boxes.add(low.lng, low.lat, high.lng, high.lat);
  }
  boxes.finish();
  return boxes;
}

function lookups(venues) {
  const byId = new Map(venues.map((venue) => [venue.id, venue]));
  const boxes = venues.length > 0 ? boxesAround(venues) : null;
  return {
    get: (id) => byId.get(id),
    around: ({ lat, lng }) => boxes?.search(lng, lat, lng, lat).map((position) => venues[position]) ?? [],
  };
}

function withRule({ get, around }) {
  /** The venue with the nearest centre among those whose radius holds the point. */
  function venueAt(point) {
    let nearest;
    let least = Infinity;
    for (const venue of around(point)) {
      const metres = metresBetween(venue, point);
      if (metres > venue.radius_m || metres >= least) continue;
      nearest = venue;
      least = metres;
    }
    return nearest;
  }

  /** The venue rule: what a fix `{ lat, lng, accuracy }` is answered. */
  function resolve(fix) {
    if (fix.accuracy > WORST_ACCURACY_M) return { status: 'locating', venue: null };
    const venue = venueAt(fix) ?? null;
    return { status: venue ? 'venue' : 'none', venue };
  }

  return { get, venueAt, resolve };
}

/** Looks venues up by id or by a point. `withEdits(rows)` lays a few changed rows over them without indexing anew. */
export function indexVenues(venues) {
  const all = lookups(venues);

  function withEdits(rows) {
    const replaced = new Set(rows.map(({ id }) => id));
    const edited = lookups(rows.filter(({ active }) => active));
    return withRule({
      get: (id) => (replaced.has(id) ? edited : all).get(id),
      around: (point) => [...all.around(point).filter(({ id }) => !replaced.has(id)), ...edited.around(point)],
    });
  }

  return { ...withRule(all), withEdits };
}
