import { MINUTE } from '../../rules/limits';

/** A chat's countdown turns amber, and a quiet notice appears, this long before its end. */
export const CHAT_ENDING_SOON = 15 * MINUTE;
