// Who may send an opening line to whom, and sending it.
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, OPENER_LIFE, OPENERS_PER_HOUR, UNANSWERED_OPENERS_PER_DAY } from '../../rules/limits.js';
import { findRelation, requireReach } from '../people/relation.js';
import { seal } from '../platform/cipher.js';
import { iso } from '../platform/clock.js';
import { slots, statement } from '../platform/database/statement.js';
import { Refusal, requireText } from '../platform/refusal.js';
import { readOpener, requireOpener } from './openers.js';

const findSentToday = statement((q, $) =>
  q
    .selectFrom('openers')
    .select(['to_id', 'chat_id', 'sent_at'])
    .where('from_id', '=', $.viewerId)
    .where('sent_at', '>', $.since)
    .orderBy('sent_at', 'desc'),
);
const findRepeat = statement((q, $) =>
  q.selectFrom('openers').select('id').where('from_id', '=', $.from_id).where('client_id', '=', $.client_id),
);
const insertOpener = statement((q, $) =>
  q.insertInto('openers').values({
    state: 'pending',
    due_at: $.expires_at,
    ...slots($, 'id', 'from_id', 'to_id', 'client_id', 'sealed', 'sent_at', 'expires_at'),
  }),
);

const mayWriteFirst = (relation) =>
  relation.my_gender !== 'man' ||
  relation.their_gender !== 'woman' ||
  Boolean(relation.mutual_follow || relation.match_id || relation.their_like === 'super');

async function refuseSecondLine(db, viewer, openerId) {
  const waiting = await requireOpener(db, viewer.id, openerId);
  // Letting her line through would show him two at once, and so that his was declined.
  if (waiting.declined && waiting.to_id === viewer.id)
    throw new Refusal('opener_declined', { retry_at: iso(waiting.expires_at) });
  throw new Refusal('opener_pending', { opener_id: openerId });
}

async function requireWithinLimits(db, viewer, toId, now) {
  const sent = await db.all(findSentToday, { viewerId: viewer.id, since: now - DAY });
  const unanswered = sent.filter((line) => line.to_id === toId && !line.chat_id)[UNANSWERED_OPENERS_PER_DAY - 1];
  if (unanswered) throw new Refusal('opener_unanswered', { retry_at: iso(unanswered.sent_at + DAY) });
  const freeAt = sent[OPENERS_PER_HOUR - 1]?.sent_at + HOUR;
  if (freeAt > now) throw new Refusal('opener_limit', { retry_at: iso(freeAt) });
}

async function requireMaySend(hena, db, viewer, toId, relation, venueId) {
  if (relation.chat_id) throw new Refusal('chat_active', { chat_id: relation.chat_id });
  if (relation.opener_id) await refuseSecondLine(db, viewer, relation.opener_id);
  requireReach(hena, viewer, relation, venueId);
  if (!mayWriteFirst(relation)) throw new Refusal('first_message_rule');
  await requireWithinLimits(db, viewer, toId, hena.clock.now());
}

/** How the viewer can write to someone now, so that the app can explain a refusal before anything is typed. */
export async function readContact(hena, viewer, otherId) {
  const relation = await findRelation(hena, hena.db, viewer, otherId);
  const contact = { state: 'open', opener_id: null, chat_id: null, match_id: null, refusal: null };
  if (relation.chat_id) return { ...contact, state: 'chat', chat_id: relation.chat_id };
  if (relation.match_id) return { ...contact, state: 'match', match_id: relation.match_id };
  try {
    await requireMaySend(hena, hena.db, viewer, otherId, relation);
    return contact;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.code === 'opener_pending') return { ...contact, state: 'line', opener_id: relation.opener_id };
    return { ...contact, state: 'closed', refusal: error.describe(viewer.language) };
  }
}

export async function sendOpener(hena, viewer, body) {
  const text = requireText('opener', body.text);
  const now = hena.clock.now();
  const line = { ...body, id: randomUUID(), from_id: viewer.id, sent_at: now, expires_at: now + OPENER_LIFE };

  async function repeatOrRefuse(tx) {
    const repeat = await tx.one(findRepeat, line);
    if (repeat) return repeat;
    const relation = await findRelation(hena, tx, viewer, line.to_id);
    await requireMaySend(hena, tx, viewer, line.to_id, relation, body.venue_id ?? undefined);
    return undefined;
  }
  const lockingBoth = (work) => hena.db.transaction([viewer.id, line.to_id], work);

  // Asked twice: first so that a refused line costs no key, then with the insert, as the key is made outside the lock.
  let repeat = await lockingBoth(repeatOrRefuse);
  if (!repeat) {
    line.sealed = seal(await hena.keys.create(line.id, line.expires_at), text);
    repeat = await lockingBoth(async (tx) => {
      const late = await repeatOrRefuse(tx);
      if (!late) await tx.run(insertOpener, line);
      return late;
    });
  }
  const opener = await readOpener(hena, viewer.id, (repeat ?? line).id);
  // The first try may have died before it told anyone. A retry only has the inbox fetched, so it cannot ring a phone.
  if (repeat) hena.live.toUser(opener.person.id, 'inbox:changed');
  else hena.live.toUser(line.to_id, 'opener:new', { opener: await readOpener(hena, line.to_id, line.id) });
  hena.live.toUser(viewer.id, 'inbox:changed');
  return { opener };
}
