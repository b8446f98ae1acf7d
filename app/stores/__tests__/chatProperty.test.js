import fc from 'fast-check';
import { CHAT_LIFE, MINUTE } from '../../../rules/limits';
import { pass, serveChat, startConversations } from '../../testing/conversations';
import { answer, connectionLost } from '../../testing/server';
import { currentSocket } from '../../testing/socket';
import { bubbleRows } from '../../utils/bubbleRows';
import { retryUnsent, sendMessage, syncThread, useThreads } from '../chat';
import { useInbox } from '../inbox';

jest.useFakeTimers();

const SEND = 'POST /chats/chat/messages';

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'send',
      'send',
      'theirs',
      'otherDevice',
      'retry',
      'deliver',
      'deliver',
      'repeat',
      'drop',
      'reconnect',
      'wait',
    ),
    pick: fc.nat(2000),
  }),
  { minLength: 10, maxLength: 60, size: 'max' },
);
const journeys = fc.array(
  fc.record({ fate: fc.constantFrom('arrives', 'arrives', 'requestLost', 'replyLost'), delay: fc.nat(1500) }),
  { minLength: 1, maxLength: 12 },
);

/** Serves the chat over a line that delays and loses requests and replies, in the order that `plan` gives. */
function serveBadly(server, plan, events) {
  let turn = 0;
  const badly = (route) => async (request) => {
    const { fate, delay } = plan[turn++ % plan.length];
    if (fate === 'requestLost') connectionLost();
    const reply = server.routes[route](request);
    if (route === SEND) events.push(reply);
    await new Promise((resolve) => setTimeout(resolve, delay));
    return fate === 'replyLost' ? connectionLost() : reply;
  };
  answer(Object.fromEntries(Object.keys(server.routes).map((route) => [route, badly(route)])));
}

async function reconnect() {
  currentSocket().drop();
  currentSocket().connect();
  await pass();
}

async function play(script, plan) {
  const server = serveChat({ pageSize: 4 });
  const signOut = await startConversations();
  await syncThread('chat');
  const events = [];
  const typed = [];
  const thread = () => useThreads.getState().chat;
  const deliver = (event) => event && currentSocket().receive('chat:message', event);
  const take = (pick) => events.splice(pick % events.length, 1)[0];
  const moves = {
    send: (pick, text) => typed.push(text) && void sendMessage('chat', text),
    theirs: (pick, text) => events.push(server.write(text)),
    otherDevice: (pick, text) => events.push(server.write(text, `elsewhere ${text}`)),
    retry: () => void retryUnsent('chat'),
    deliver: (pick) => deliver(take(pick)),
    repeat: (pick) => deliver(events[pick % events.length]),
    drop: take,
    reconnect,
    wait: pass,
  };

  try {
    serveBadly(server, plan, events);
    for (const [index, { kind, pick }] of script.entries()) {
      await moves[kind](pick, `${kind} ${index}`);
      await pass();
      // At every moment: what was typed is on screen exactly once, and what is acknowledged is in the server's order.
      const shown = bubbleRows(thread()).map(({ message }) => message.text);
      expect(shown.filter((text) => text.startsWith('send')).sort()).toEqual([...typed].sort());
      expect(thread().messages).toEqual(
        server.messages.filter(({ id }) => thread().messages.some((held) => held.id === id)),
      );
    }

    answer(server.routes);
    await pass(MINUTE);
    await retryUnsent('chat');
    await reconnect();
    expect(thread()).toMatchObject({ messages: server.messages, outbox: [] });
    expect(server.messages.map(({ text }) => text).filter((text) => text.startsWith('send'))).toEqual(typed);
    expect(useInbox.getState().chats[0].last_message).toEqual(server.messages.at(-1));

    await pass(CHAT_LIFE);
    events.forEach(deliver);
    await pass();
    expect([useThreads.getState(), useInbox.getState().chats]).toEqual([{}, []]);
  } finally {
    signOut();
  }
}

test('whatever the connection does, each message arrives once and in order, and none outlives the chat', () =>
  fc.assert(fc.asyncProperty(steps, journeys, play), { seed: 2027, numRuns: 60 }));
