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

/** Looks venues up by id, or by a point: the one with the nearest centre among those whose radius holds it. */
export function indexVenues(venues) {
  const byId = new Map(venues.map((venue) => [venue.id, venue]));
  const boxes = venues.length > 0 ? boxesAround(venues) : null;

  function venueAt(point) {
    let nearest;
    let least = Infinity;
    for (const position of boxes?.search(point.lng, point.lat, point.lng, point.lat) ?? []) {
      const venue = venues[position];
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

  return { venueAt, resolve, get: (id) => byId.get(id) };
}
