export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const SIGN_IN_LINK_LIFE = 15 * MINUTE;
export const SESSION_LIFE = 30 * DAY;
export const REQUEST_TIMEOUT = 15 * SECOND;

export const PRESENCE_CHECK_EVERY = 2 * MINUTE;
export const HERE_NOW_FOR = 10 * MINUTE;
export const FADE_AFTER = 20 * MINUTE;
export const IN_DECK_FOR = 3 * HOUR;
export const WORST_ACCURACY_M = 100;
export const VENUE_RADIUS_M = { min: 30, default: 50, max: 150 };

export const PROMPT_LIFE = 60 * MINUTE;
export const PROMPTS_BEFORE_REPEAT = 10;
export const POSTS_PER_PAGE = 30;
export const POSTS_PER_HOUR = 20;
export const COMMENTS_PER_POST = 500;
export const ANONYMITY_CROWD = 3;
export const REACTIONS = ['👍', '❤️', '😂', '😮'];

export const PHOTO_MAX_BYTES = 8 * 1024 * 1024;
export const PHOTO_MAX_SIDE = 1600;

export const OPENER_LIFE = 30 * MINUTE;
export const OPENERS_PER_HOUR = 10;
export const UNANSWERED_OPENERS_PER_DAY = 2;
export const CHAT_LIFE = 3 * HOUR;

export const SUPER_LIKE_EVERY = 7 * DAY;
export const PASS_LIFE = 3 * HOUR;

export const REPORTS_TO_HIDE = 3;
export const EVIDENCE_MESSAGES_BEFORE = 10;
export const EVIDENCE_AFTER_DELETION = 30 * DAY;

/** Longest text of each kind, in characters as people count them. */
export const TEXT_LIMITS = {
  firstName: 30,
  line: 120,
  post: 500,
  comment: 300,
  opener: 200,
  message: 1000,
  reason: 300,
  venueName: 80,
  prompt: 200,
};
