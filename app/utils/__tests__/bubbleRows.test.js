import { MINUTE } from '../../../rules/limits';
import { bubbleRows } from '../bubbleRows';
import { EMPTY_THREAD, hasGap, withMessages, withPage } from '../thread';

const said = (seq, mine, minute, client_id = null) => ({
  id: `m${seq}`,
  seq,
  mine,
  client_id,
  sent_at: new Date(minute * MINUTE).toISOString(),
});
const shape = (rows) =>
  rows.map(({ startsGroup, endsGroup }) => `${startsGroup ? '(' : ''}o${endsGroup ? ')' : ''}`).join('');

test('bubbles group by sender, closeness in time and status', () => {
  const messages = [said(1, false, 0), said(2, true, 0), said(3, true, 1), said(4, true, 9)];
  const outbox = ['a', 'b'].map((client_id) => ({ client_id, mine: true, status: 'sending' }));
  expect(shape(bubbleRows({ messages, outbox }))).toBe('(o)(oo)(o)(oo)');
});

test('only a chat that began with a line has an opening line', () => {
  const thread = { messages: [said(1, false, 0), said(2, true, 0)], outbox: [] };
  expect(bubbleRows(thread, 'opener').map((row) => row.openingLine)).toEqual([true, false]);
  expect(bubbleRows(thread, 'match').map((row) => row.openingLine)).toEqual([false, false]);
});

test('a bubble keeps its key when it is acknowledged', () => {
  const thread = { ...EMPTY_THREAD, outbox: [{ client_id: 'a', mine: true, status: 'sending' }] };
  const acknowledged = withMessages(thread, [said(1, true, 0, 'a')]);
  expect(bubbleRows(acknowledged)).toMatchObject([{ key: bubbleRows(thread)[0].key, status: 'sent' }]);
});

test('messages hidden by Delete for me are not a gap', () => {
  const thread = withPage(EMPTY_THREAD, [said(40, true, 0)]);
  expect(hasGap(withMessages(thread, [said(41, false, 0)]))).toBe(false);
  expect(hasGap(withMessages(thread, [said(42, false, 0)]))).toBe(true);
});
