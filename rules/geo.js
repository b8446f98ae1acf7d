const METRES_PER_DEGREE = 111_195;

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle distance between two `{ lat, lng }` points. */
export function metresBetween(a, b) {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return (2 * Math.asin(Math.min(1, Math.sqrt(haversine))) * METRES_PER_DEGREE) / radians(1);
}

/** The point that lies so many metres east and north of another; meant for short steps. */
export const offsetBy = ({ lat, lng }, east, north) => ({
  lat: lat + north / METRES_PER_DEGREE,
  lng: lng + east / (METRES_PER_DEGREE * Math.cos(radians(lat))),
});

/** The inverse of `offsetBy`: how many metres `east` and `north` of `origin` a point lies. */
export const offsetFrom = (origin, { lat, lng }) => ({
  east: (lng - origin.lng) * METRES_PER_DEGREE * Math.cos(radians(origin.lat)),
  north: (lat - origin.lat) * METRES_PER_DEGREE,
});
