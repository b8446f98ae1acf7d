import { CAFE, createClient } from '../../e2e/support/client.js';

/** Two people at one café with a chat between them, on a demo server. */
export async function seatPair(url) {
  const hena = createClient(url);
  const [first, second] = [
    await hena.member({ name: 'First', at: CAFE }),
    await hena.member({ name: 'Second', at: CAFE }),
  ];
  const { opener } = await first.api('POST', '/openers', { to_id: second.id, venue_id: first.venue.id, text: 'line' });
  const { chat } = await second.api('POST', `/openers/${opener.id}/answer`, { text: 'answer' });
  return { hena, first, second, messages: `/chats/${chat.id}/messages`, wall: `/venues/${first.venue.id}/wall` };
}
