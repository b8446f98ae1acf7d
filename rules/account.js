import { westernDigits } from './text.js';

const ADULT_AGE = 18;
const OLDEST_AGE = 120;
const LONGEST_EMAIL = 254;
const EMAIL = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export const GENDERS = ['woman', 'man'];

/** The address in the one form that accounts are compared by, or null if it is none. */
export function readEmail(typed) {
  const email = westernDigits(typed).trim().toLowerCase();
  return email.length <= LONGEST_EMAIL && EMAIL.test(email) ? email : null;
}

/** A four-digit year in which a living person could have been born, or null. */
export function readBirthYear(typed, currentYear) {
  const digits = westernDigits(String(typed)).trim();
  if (!/^\d{4}$/.test(digits)) return null;
  const year = Number(digits);
  return year <= currentYear && year >= currentYear - OLDEST_AGE ? year : null;
}

export const isAdult = (birthYear, currentYear) => currentYear - birthYear >= ADULT_AGE;

export function ageRange(birthYear, currentYear) {
  const age = currentYear - birthYear;
  if (age < 25) return '18–24';
  if (age < 35) return '25–34';
  return age < 45 ? '35–44' : '45+';
}
