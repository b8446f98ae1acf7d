import { MINUTE } from './limits.js';

/** How long an anonymous post or comment outlasts its author's suspension: a random time within this range. */
export const ANONYMOUS_REMOVAL_DELAY = { min: 20 * MINUTE, max: 60 * MINUTE };

/** Phones cannot tell apart two venues that are closer than this. */
export const NEIGHBOUR_M = 30;

export const SHEET_MAX_BYTES = 20 * 1024 * 1024;
