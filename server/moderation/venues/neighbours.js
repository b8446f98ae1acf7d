import { metresBetween, offsetBy } from '../../../rules/geo.js';
import { NEIGHBOUR_M } from '../../../rules/moderation.js';

const cellOf = (degrees) => Math.floor(degrees * 1000);
const corners = (point) => [-1, 1].map((way) => offsetBy(point, way * (NEIGHBOUR_M + 1), way * (NEIGHBOUR_M + 1)));
const areNeighbours = (a, b) => metresBetween(a, b) <= NEIGHBOUR_M;

/** The other open venues near this one. */
export async function findNeighbours(db, venue) {
  const [low, high] = corners(venue);
  const boxed = await db.query
    .selectFrom('venues')
    .select(['id', 'name', 'lat', 'lng'])
    .where((eb) => eb.and([eb.between('lat', low.lat, high.lat), eb.between('lng', low.lng, high.lng)]))
    .where('active', '=', 1)
    .where('id', '!=', venue.id)
    .orderBy('name')
    .execute();
  return boxed.filter((other) => areNeighbours(venue, other)).map(({ id, name }) => ({ id, name }));
}

/** A growing set of venues in which to find a neighbour. Only venues of the same `groupOf` see each other. */
export function createGrid(groupOf = () => '') {
  const cells = new Map();
  return {
    add(venue) {
      const key = `${cellOf(venue.lat)} ${cellOf(venue.lng)} ${groupOf(venue)}`;
      if (cells.has(key)) cells.get(key).push(venue);
      else cells.set(key, [venue]);
    },
    neighbourOf(venue) {
      const [low, high] = corners(venue);
      for (let row = cellOf(low.lat); row <= cellOf(high.lat); row += 1) {
        for (let column = cellOf(low.lng); column <= cellOf(high.lng); column += 1) {
          const found = cells.get(`${row} ${column} ${groupOf(venue)}`)?.find((other) => areNeighbours(venue, other));
          if (found) return found;
        }
      }
      return undefined;
    },
  };
}
