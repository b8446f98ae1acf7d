import { QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { REQUEST_TIMEOUT } from '../../rules/limits.js';
import { createSignal } from '../../rules/signal.js';

const TOKEN_KEY = 'hena.console';
const { announce, listen } = createSignal();

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

// Kept for the tab only, so that closing it on a shared computer is enough.
const readToken = () => sessionStorage.getItem(TOKEN_KEY);

/** Null signs out. An empty token stands for a sign-in that the server has ended. */
export function setToken(token) {
  if (token === null) sessionStorage.removeItem(TOKEN_KEY);
  else sessionStorage.setItem(TOKEN_KEY, token);
  queryClient.clear();
  announce();
}

export const useToken = () => useSyncExternalStore(listen, readToken);

/** Resolves to what `read` makes of the response, and throws the server's sentence on a refusal. */
async function send(path, { headers, ...request }, read) {
  const token = readToken();
  const answer = await fetch(path, {
    ...request,
    headers: { 'accept-language': 'en', ...(token && { authorization: `Bearer ${token}` }), ...headers },
  })
    .then(read)
    .catch((cause) => {
      throw new Error('Hena could not be reached. Check your connection and try again.', { cause });
    });
  if (answer.error === 'signed_out') setToken('');
  // Access can be ended at any moment, and the page for that hangs on /mod/me.
  if (answer.error === 'not_allowed' && path !== '/mod/me') queryClient.invalidateQueries({ queryKey: ['/mod/me'] });
  if (answer.error) throw Object.assign(new Error(answer.message), { code: answer.error, field: answer.field });
  return answer;
}

export function call(method, path, body) {
  const headers = body && { 'content-type': 'application/json' };
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT);
  return send(path, { method, headers, body: JSON.stringify(body), signal }, (response) => response.json());
}

/** Posts a CSV file. Each line of the response is progress, save the last, which is the answer. */
export function upload(path, file, onProgress) {
  const headers = { 'content-type': 'text/csv', accept: 'application/x-ndjson' };
  return send(path, { method: 'POST', headers, body: file }, async (response) => {
    const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
    let rest = '';
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
      const lines = (rest + piece.value).split('\n');
      rest = lines.pop();
      if (lines.length > 0) onProgress(JSON.parse(lines.at(-1)));
    }
    return JSON.parse(rest);
  });
}
