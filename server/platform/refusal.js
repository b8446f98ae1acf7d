import { TEXT_LIMITS } from '../../rules/limits.js';
import { REFUSALS, refusalMessage } from '../../rules/refusals.js';
import { cleanText, textProblem } from '../../rules/text.js';

/** An expected "no". `details` go to the caller as they are; `values` only fill the sentence. */
export class Refusal extends Error {
  constructor(code, details = {}, values = {}) {
    super(code);
    this.code = code;
    this.status = REFUSALS[code][0];
    this.details = details;
    this.values = values;
  }

  describe(language) {
    const message = refusalMessage(this.code, language, { ...this.details, ...this.values });
    return { error: this.code, message, ...this.details };
  }
}

/** The cleaned text of a field, or a refusal that names the field. */
export function requireText(kind, typed, field = 'text') {
  const text = cleanText(kind, typed);
  const problem = textProblem(kind, text);
  if (problem) throw new Refusal(problem, { field }, { max: TEXT_LIMITS[kind] });
  return text;
}

export const optionalText = (kind, typed, field) =>
  typed && cleanText(kind, typed) ? requireText(kind, typed, field) : null;

/** The first of our two languages that an Accept-Language header names. */
export const languageOf = (header) => /\b(ar|en)\b/i.exec(header ?? '')?.[1].toLowerCase() ?? 'en';
