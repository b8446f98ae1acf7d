import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { TEXT_LIMITS } from './limits.js';

// One character can stack marks without end, so length alone does not bound size. The longest emoji takes 15 units.
const UNITS_PER_CHARACTER = 16;
const ONE_LINE_KINDS = new Set(['firstName', 'line', 'venueName', 'prompt']);

// Control codes, broken surrogates, and the overrides that would let a text reverse the words around it.
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}|[\u202A-\u202E\u2066-\u2069]/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;
const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The text as it is stored: trimmed, printable, and empty if nothing in it can be seen. */
export function cleanText(kind, typed) {
  const printable = typed.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '');
  const spaced = ONE_LINE_KINDS.has(kind) ? printable.replace(/\s+/g, ' ') : printable.replace(/\n{3,}/g, '\n\n');
  return VISIBLE.test(spaced) ? spaced.trim() : '';
}

export const countCharacters = countGraphemes;

/** The error code for a cleaned text that breaks its kind's limits, or null. */
export function textProblem(kind, text) {
  const max = TEXT_LIMITS[kind];
  if (text === '') return 'text_empty';
  if (text.length <= max) return null;
  return text.length > max * UNITS_PER_CHARACTER || countGraphemes(text) > max ? 'text_too_long' : null;
}

export const firstCharacters = (text, count) => [...splitGraphemes(text)].slice(0, count).join('');

/** 'rtl' or 'ltr' by the first letter, or null for a text without letters. */
export function textDirection(text) {
  const letter = FIRST_LETTER.exec(text)?.[0];
  if (!letter) return null;
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

/** Arabic-Indic and Persian digits as 0-9, without the direction marks that Arabic keyboards and pasting add. */
export const westernDigits = (typed) =>
  typed.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16)).replace(/\p{Cf}/gu, '');

/** Keeps a name from reordering the sentence around it when the two run in different directions. */
export const isolate = (name) => `\u2068${name}\u2069`;
