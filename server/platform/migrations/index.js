import { createSchema } from './001-schema.js';
import { addPrompts } from './002-prompts.js';
import { createAudit } from './003-audit.js';

/** In order. A released migration is never edited: add another. */
export const MIGRATIONS = [createSchema, addPrompts, createAudit];
