import { presentAuthor } from '../people/present.js';
import { iso } from '../platform/clock.js';

// The one place where a post or comment meets its author. An anonymous one keeps only `mine`, for the author alone.
const presentItem = (hena, row) => ({
  id: row.id,
  text: row.reported ? null : row.text,
  author: row.anonymous || row.reported ? null : presentAuthor(hena, row),
  anonymous: Boolean(row.anonymous),
  mine: row.mine,
  created_at: iso(row.created_at),
  reported: Boolean(row.reported),
});

const presentReactions = (stored) => (stored ? JSON.parse(stored) : {});

export const presentPost = (hena, row) =>
  Object.assign(presentItem(hena, row), {
    venue_id: row.venue_id,
    photo: row.reported ? null : hena.photoLinks.present(row.photo),
    prompt_id: row.prompt_id,
    reactions: presentReactions(row.reactions),
    my_reaction: row.my_reaction,
    comment_count: row.comment_count,
    last_comment_at: row.last_comment_at && iso(row.last_comment_at),
  });

export const presentComment = (hena, row) =>
  Object.assign(presentItem(hena, row), { post_id: row.post_id, parent_id: row.parent_id });

export const presentPrompt = (row, language) => ({
  id: row.id,
  text: row[`text_${language}`],
  texts: { en: row.text_en, ar: row.text_ar },
  kind: row.kind,
  ends_at: iso(row.ends_at),
});
