// A report keeps a copy of what was reported, because its author can delete or change the original, and chats expire.
import { copyChat, copyMessage } from '../chat/transcript.js';
import { requireAcquaintance } from '../people/relation.js';
import { unseal } from '../platform/cipher.js';
import { statement } from '../platform/database/statement.js';
import { requireComment, requirePost } from '../wall/items.js';

const findProfile = statement((q, $) =>
  q.selectFrom('users').select(['first_name', 'line', 'photo']).where('id', '=', $.id),
);
const findCommentText = statement((q, $) => q.selectFrom('comments').select('text').where('id', '=', $.id));

const fromConversation = (copy) => async (hena, viewer, id) => {
  const { authorId, messages } = await copy(hena, viewer.id, id);
  return { authorId, evidence: { messages }, secret: true };
};

/** By target type: refuses what the viewer may not see, and otherwise gives `{ authorId, evidence, secret }`. */
export const GATHER_EVIDENCE = {
  async post(hena, viewer, id) {
    const { author_id: authorId, text, photo, anonymous } = await requirePost(hena, hena.db, viewer, id);
    return { authorId, evidence: { text, photo, anonymous: Boolean(anonymous) } };
  },
  async comment(hena, viewer, id) {
    const { comment, post } = await requireComment(hena, hena.db, viewer, id);
    const parent = await hena.db.one(findCommentText, { id: comment.parent_id });
    const thread = { post_text: post.text, parent_text: parent?.text ?? null };
    return {
      authorId: comment.author_id,
      evidence: { text: comment.text, anonymous: Boolean(comment.anonymous), ...thread },
    };
  },
  async user(hena, viewer, id) {
    await requireAcquaintance(hena, hena.db, viewer, id);
    return { authorId: id, evidence: await hena.db.one(findProfile, { id }) };
  },
  message: fromConversation(copyMessage),
  opener: fromConversation(copyMessage),
  chat: fromConversation(copyChat),
};

/** A report row's evidence, for moderators; null once it is erased, or if its key did not survive a restore. */
export async function readEvidence(hena, report) {
  if (!report.sealed_evidence) return JSON.parse(report.evidence);
  const key = await hena.keys.get(report.id);
  return key ? JSON.parse(unseal(key, report.sealed_evidence)) : null;
}
