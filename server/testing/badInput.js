import assert from 'node:assert/strict';
import fc from 'fast-check';
import { ROUTES } from '../app.js';

const CLOSE_THE_ACCOUNT = ['/deletion', '/auth/sign-out', '/mod/accounts/:id/suspend'];
const NASTY = ['\0', 'a\ud800', "' or 1=1 --", '%', '9'.repeat(15), 'x'.repeat(5000), 2 ** 53, -1, 1e308, null];

/** Requests for a route: mostly of the right shape and about things that exist, so that they get past its schema. */
function requestsFor({ schema }, ids) {
  const id = fc.constantFrom(...ids);
  const anything = fc.oneof(id, fc.constantFrom(...NASTY));
  const fitting = (field) =>
    field.enum ? fc.constantFrom(...field.enum) : field.type === 'boolean' ? fc.boolean() : anything;
  const object = ({ properties = {}, required = [] } = {}) =>
    fc.record(Object.fromEntries(Object.entries(properties).map(([name, field]) => [name, fitting(field)])), {
      requiredKeys: required,
    });
  return fc.record({
    param: fc.oneof(id, id, fc.constant('nonsense')),
    query: object(schema.querystring),
    body: fc.oneof(object(schema.body), object(schema.body), fc.jsonValue()),
  });
}

/**
 * Sends `numRuns` generated requests to every route, and asserts that none gets a 5xx. `me` should be a moderator.
 * Routes that would close the account are left to a fresh one from `stranger()`. Resolves to the number sent.
 */
export async function tryEveryRoute({ me, stranger, ids }, sampling) {
  for (const route of ROUTES) {
    const { method, url } = route;
    const closing = CLOSE_THE_ACCOUNT.includes(url) && (await stranger());
    const caller = closing && route.access !== 'moderator' ? closing : me;
    for (const { param, query, body } of fc.sample(requestsFor(route, closing ? [closing.id] : ids), sampling)) {
      const path = `${url.replace(/:\w+/g, param)}?${new URLSearchParams(query)}`;
      const { status } = await caller.call(method, path, method === 'GET' ? undefined : body);
      assert.ok(status < 500, `${method} ${path.slice(0, 200)} ${JSON.stringify(body).slice(0, 200)} gave ${status}`);
    }
  }
  return ROUTES.length * sampling.numRuns;
}

/** Sends generated payloads with `wall:join`, the one event that clients send, and with events that do not exist. */
export async function tryEveryEvent(socket, sampling) {
  const small = fc.jsonValue({ maxDepth: 2 });
  const payloads = fc.oneof(small, fc.record({ venue_id: small }), fc.uint8Array());
  const events = fc.constantFrom('post:new', 'announcement', 'error', '__proto__', '', 7);
  for (const [event, payload] of fc.sample(fc.tuple(events, payloads), sampling)) {
    socket.emit(event, payload);
    const { error } = await socket.timeout(60_000).emitWithAck('wall:join', payload);
    assert.match(error, /^(invalid_field|not_present)$/);
  }
}
