import { TEXT_LIMITS, VENUE_RADIUS_M } from '../../../rules/limits.js';
import { cleanText, firstCharacters, textProblem, westernDigits } from '../../../rules/text.js';

// Nearer the poles a degree of longitude is too short for the boxes that venues are looked up by.
const FURTHEST = { lat: 85, lng: 180 };
const DECIMAL = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;

const plain = (typed) => westernDigits(typed).replace('\u2212', '-').replaceAll('°', '').trim();
const quoted = (typed) => `“${firstCharacters(cleanText('venueName', typed.slice(0, 200)), 30)}”`;

/** A number with a point, a comma or the Arabic sign before its decimals, or NaN. */
function readNumber(typed) {
  const text = plain(typed).replace(/[,\u066B]/, '.');
  return DECIMAL.test(text) ? Number(text) : NaN;
}

function degreesProblem(label, typed, furthest) {
  if (plain(typed) === '') return `The ${label} is missing.`;
  const degrees = readNumber(typed);
  if (Number.isNaN(degrees)) return `The ${label} ${quoted(typed)} is not in decimal degrees, like 30.0444.`;
  if (Math.abs(degrees) > furthest) return `The ${label} ${quoted(typed)} is not between -${furthest} and ${furthest}.`;
  return null;
}

function pointProblem(lat, lng) {
  const problem = degreesProblem('latitude', lat, FURTHEST.lat) ?? degreesProblem('longitude', lng, FURTHEST.lng);
  return problem ?? (readNumber(lat) === 0 && readNumber(lng) === 0 ? 'The coordinates are 0, 0, out at sea.' : null);
}

function nameProblem(name) {
  const problem = textProblem('venueName', name);
  if (!problem) return null;
  return problem === 'text_empty' ? 'The name is missing.' : `The name is over ${TEXT_LIMITS.venueName} characters.`;
}

function radiusProblem(typed, metres) {
  const { min, max } = VENUE_RADIUS_M;
  return metres >= min && metres <= max ? null : `The radius ${quoted(typed)} is not from ${min} to ${max} metres.`;
}

/** `{ venue }` from the cells of one row, or `{ cause }` if they do not make one. */
export function readVenueCells({ name: typedName = '', lat = '', lng = '', radius = '' }) {
  const name = cleanText('venueName', typedName).normalize();
  const metres = plain(radius) === '' ? VENUE_RADIUS_M.default : readNumber(radius.replace(/[mم]\s*$/i, ''));
  const cause = nameProblem(name) ?? pointProblem(lat, lng) ?? radiusProblem(radius, metres);
  if (cause) return { cause };
  return { venue: { name, lat: readNumber(lat), lng: readNumber(lng), radius_m: Math.round(metres) } };
}

/** The point in a pasted “lat, lng” pair, or null. With decimal commas, a space or semicolon must part the two. */
export function readCoordinates(typed) {
  const text = plain(typed.replace(/[()[\]]/g, '')).replaceAll('،', ',');
  const parts = [/\s*,\s*/, /\s*[;؛]\s*|\s*,?\s+/].map((between) => text.split(between));
  const pair = parts.find((halves) => halves.length === 2 && !pointProblem(...halves));
  const point = pair && { lat: readNumber(pair[0]), lng: readNumber(pair[1]) };
  // “30,0444” is one number with a decimal comma far more often than it is a place.
  return point && !/^-?\d+,\d+$/.test(text) ? point : null;
}
