import { SECOND } from '../../rules/limits';

export const LONGEST_BACKOFF = 20 * SECOND;

/** The wait before a retry. It is spread at random, so that a restarted server is not met by every phone at once. */
export const backoff = (attempt) => Math.min(LONGEST_BACKOFF, SECOND * 2 ** attempt) * (0.5 + Math.random() / 2);
