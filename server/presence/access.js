// "Is this user present here?" The answer comes from the last fix's time, never from whether a job has run.
import { sql } from 'kysely';
import { FADE_AFTER, HERE_NOW_FOR, IN_DECK_FOR } from '../../rules/limits.js';
import { Refusal } from '../platform/refusal.js';

const seenWithin = (presence, span, now) => sql`${sql.ref(`${presence}.last_seen_at`)} + ${sql.lit(span)} > ${now}`;
export const notFaded = (presence) => sql`${sql.ref(`${presence}.state`)} <> 'faded'`;

export const isHereNow = (presence, now) => sql`(${notFaded(presence)} and ${seenWithin(presence, HERE_NOW_FOR, now)})`;
export const isPresent = (presence, now) => sql`(${notFaded(presence)} and ${seenWithin(presence, FADE_AFTER, now)})`;
export const isInDeck = (presence, now) => seenWithin(presence, IN_DECK_FOR, now);

/** The venue whose wall is open to the viewer, if any. */
export const venueOf = (hena, viewer) => hena.venues.get(viewer.venue_id);

/** The viewer's venue, which must be `venueId` if that is given. */
export function requirePresence(hena, viewer, venueId = viewer.venue_id) {
  const venue = venueOf(hena, viewer);
  if (!venue || venue.id !== venueId) throw new Refusal('not_present');
  return venue;
}

export const presentVenue = ({ id, name }) => ({ id, name });
