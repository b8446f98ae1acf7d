import { randomUUID } from 'node:crypto';
import { offsetBy } from '../../rules/geo.js';
import { askForLink, createClient as clientOf, onboard, sessionFor, upload } from '../../server/testing/client.js';

/** A place with a `name` becomes a venue when it is first used. */
export const CAFE = { name: 'Nile Corner Café', lat: 30.0131, lng: 31.2089 };
export const ELSEWHERE = { name: 'The Reading Room', ...offsetBy(CAFE, 900, 0) };
export const OUTSIDE = offsetBy(CAFE, 0, 400);

/** Sets scenes on a demo server: its venues, its members and its clock. */
export function createClient(url) {
  const guest = clientOf(url);
  const venues = new Map();

  /** Resolves with `{ status, body }`, whatever the status. */
  async function send(method, path, body, token) {
    const { headers, ...reply } = await clientOf(url, token).call(method, path, body ?? undefined);
    return reply;
  }

  /** Resolves with the body, and throws on a refusal. */
  const call = (method, path, body, token) => clientOf(url, token).ok(method, path, body ?? undefined);

  function venue({ name, lat, lng } = CAFE) {
    if (!venues.has(name)) venues.set(name, guest.post('/dev/venues', { name, lat, lng, radius_m: 50 }));
    return venues.get(name).then((created) => created.venue);
  }

  /** An onboarded user without a browser, checked in `at` a place unless that is null. */
  async function member({ name, gender = 'woman', birthYear = 1996, line, at = CAFE }) {
    const email = `${randomUUID()}@example.com`;
    const token = await sessionFor(guest, email);
    const me = clientOf(url, token);
    const { id } = await onboard(me, name, { birth_year: birthYear, gender, line });
    const checkIn = async (place = at) => {
      if (place.name) await venue(place);
      return (await me.post('/here', { lat: place.lat, lng: place.lng, accuracy: 10 })).venue;
    };
    const here = at && (await checkIn());
    return {
      id,
      name,
      email,
      token,
      at,
      venue: here,
      checkIn,
      api: (method, path, body) => call(method, path, body, token),
      attempt: (method, path, body) => send(method, path, body, token),
      post: async (fields) => (await me.post('/posts', { venue_id: here.id, anonymous: false, ...fields })).post,
      upload: async (bytes) => (await me.post('/photos', upload(bytes))).photo,
    };
  }

  const linkFor = (email) => askForLink(guest, email);
  const advance = (milliseconds) => guest.post('/dev/clock', { advance_s: Math.round(milliseconds / 1000) });

  return { url, call, send, venue, linkFor, member, advance };
}
