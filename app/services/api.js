import axios from 'axios';
import { REQUEST_TIMEOUT } from '../../rules/limits';
import { createSignal } from '../../rules/signal';
import { i18n, t } from '../locales';
import { explain } from '../utils/text';
import { syncClock } from './clock';
import { probeServer, serverAnswered } from './network';
import { SERVER_URL } from './serverUrl';

/**
 * Every failed call. `message` is a sentence to show; `code` is one of rules/refusals.js, or 'unreachable' or 'timeout'
 * with `status` 0; `details` holds the rest of the body, such as `field`, `retry_at` or `chat_id`.
 */
export class Refusal extends Error {
  constructor({ error, message, ...details }, status = 0) {
    super(message);
    Object.assign(this, { code: error, status, details });
  }

  /** Whether the same call may succeed if it is simply repeated. */
  get temporary() {
    return this.status === 0 || this.status >= 500;
  }
}

export const http = axios.create({ baseURL: SERVER_URL, timeout: REQUEST_TIMEOUT, validateStatus: null });

const refused = createSignal();
let bearer = null;

export const onRefusal = refused.listen;

export function setBearer(token) {
  bearer = token;
}

function lost(code) {
  probeServer();
  return new Refusal({ error: code, message: t(`common.${code}`) });
}

async function request(method, url, { headers, ...options } = {}) {
  const token = bearer;
  const askedAt = performance.now();
  const identity = { 'Accept-Language': i18n.language, ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await http
    .request({ method, url, headers: { ...identity, ...headers }, ...options })
    .catch((error) => {
      throw lost(error.code === 'ECONNABORTED' ? 'timeout' : 'unreachable');
    });
  const stamp = response.headers['x-server-time'];
  // Without the stamp, a proxy or a Wi-Fi sign-in page answered in the server's place.
  if (!stamp) throw lost('unreachable');
  syncClock(stamp, askedAt);
  serverAnswered();
  // A late answer must not land in the stores of whoever signed in next.
  if (token && token !== bearer) throw new Refusal({ error: 'signed_out', message: explain('signed_out') }, 401);
  if (response.status < 300) return response.data;
  // Only a mangled link puts a malformed id in a path, and to the user that is a thing that is not there.
  const refusal =
    response.data.field === 'id'
      ? new Refusal({ error: 'not_found', message: explain('not_found') }, 404)
      : new Refusal(response.data, response.status);
  refused.announce(refusal);
  throw refusal;
}

/** Each call resolves with the response's body or rejects with a Refusal. */
export const api = {
  get: (path, params, options) => request('get', path, { params, ...options }),
  post: (path, data = {}, options) => request('post', path, { data, ...options }),
  put: (path, data = {}) => request('put', path, { data }),
  patch: (path, data) => request('patch', path, { data }),
  delete: (path) => request('delete', path),
};

/** For `.catch` on background work that the next reconnect or check repeats anyway. Faults in our code still throw. */
export function ignoreRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
}
