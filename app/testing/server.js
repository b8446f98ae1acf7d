import axios from 'axios';
import { REFUSALS } from '../../rules/refusals';

let routes = {};

/** Every request since the test began: `{ route: 'POST /posts', body, params, headers }`. */
export const requests = [];

export const requestsTo = (route) => requests.filter((request) => request.route === route);

/** Sets answers by route, such as `'GET /me'`. Each is a body, or a function from the request to one. */
export const answer = (more) => Object.assign(routes, more);

export const refusal = (error, details) => ({ error, message: REFUSALS[error][1], ...details });

/** An answer that never arrives. */
export function connectionLost() {
  throw new axios.AxiosError('Network Error', 'ERR_NETWORK');
}

export function resetServer() {
  routes = { 'GET /config': { demo: false, contact_email: 'help@example.com' } };
  requests.length = 0;
}

/** An axios adapter that answers from `routes`, so that everything above the wire is the app's real code. */
export async function adapter({ method, url, data, params, headers }) {
  const route = `${method.toUpperCase()} ${url.replace(/^https?:\/\/[^/]+/, '')}`;
  const request = { route, body: typeof data === 'string' ? JSON.parse(data) : data, params, headers };
  requests.push(request);
  const found = routes[route] ?? refusal('not_found');
  const body = typeof found === 'function' ? await found(request) : found;
  const status = body.error ? REFUSALS[body.error][0] : 200;
  return { status, data: body, headers: { 'x-server-time': new Date().toISOString() } };
}
