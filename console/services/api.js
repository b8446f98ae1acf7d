import { QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const TOKEN_KEY = 'hena.console';
const listeners = new Set();

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

// Kept for the tab only, so that closing it on a shared computer is enough.
const readToken = () => sessionStorage.getItem(TOKEN_KEY);

export function setToken(token) {
  if (token) sessionStorage.setItem(TOKEN_KEY, token);
  else sessionStorage.removeItem(TOKEN_KEY);
  queryClient.clear();
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useToken = () => useSyncExternalStore(subscribe, readToken);

/** Calls the server and throws its sentence on a refusal. A `Blob` body goes as a CSV file. */
export async function call(method, path, body) {
  const token = readToken();
  const isFile = body instanceof Blob;
  let response, answer;
  try {
    response = await fetch(path, {
      method,
      headers: {
        'accept-language': 'en',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': isFile ? 'text/csv' : 'application/json' }),
      },
      body: isFile ? body : JSON.stringify(body),
    });
    answer = await response.json();
  } catch (cause) {
    throw new Error('Hena could not be reached. Check your connection and try again.', { cause });
  }
  if (response.status === 401) setToken(null);
  if (!response.ok) throw Object.assign(new Error(answer.message), { code: answer.error });
  return answer;
}
