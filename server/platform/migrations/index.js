import { createSchema } from './001-schema.js';
import { addPrompts } from './002-prompts.js';

/** In order. A released migration is never edited: add another. */
export const MIGRATIONS = [createSchema, addPrompts];
