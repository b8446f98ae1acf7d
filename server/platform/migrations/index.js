import { createSchema } from './001-schema.js';
import { addPrompts } from './002-prompts.js';
import { createAudit } from './003-audit.js';
import { trackRevisions } from './004-revisions.js';
import { supportModeration } from './005-moderation.js';

/** In order, each taking Kysely and the kind of database. A released migration is never edited: add another. */
export const MIGRATIONS = [createSchema, addPrompts, createAudit, trackRevisions, supportModeration];
