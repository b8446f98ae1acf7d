import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { create } from 'zustand';
import { SECOND } from '../../rules/limits';
import { stopAll } from '../../rules/signal';
import { backoff } from '../utils/backoff';
import { inForeground, onForegroundChange } from './foreground';
import { SERVER_URL } from './serverUrl';

const PROBE_TIMEOUT = 8 * SECOND;

const useNetwork = create(() => ({ connected: true, reachable: true }));
const online = ({ connected, reachable }) => connected && reachable;

/** False without a connection, and also on one that does not reach the server, like a café's sign-in page. */
export const useOnline = () => useNetwork(online);
const isOnline = () => online(useNetwork.getState());

export const onBackOnline = (handler) =>
  useNetwork.subscribe((now, before) => online(now) && !online(before) && handler());

let retry;
let probing = false;

export function serverAnswered() {
  clearTimeout(retry);
  if (!isOnline()) useNetwork.setState({ connected: true, reachable: true });
}

/** After a lost request or socket: finds out whether the server is really away, and keeps asking until it is back. */
export async function probeServer(attempt = 0) {
  if (probing || !inForeground()) return;
  clearTimeout(retry);
  probing = true;
  const answer = await axios.get(`${SERVER_URL}/config`, { timeout: PROBE_TIMEOUT }).catch(() => null);
  probing = false;
  if (answer?.headers['x-server-time']) return serverAnswered();
  useNetwork.setState({ reachable: false });
  retry = setTimeout(() => probeServer(attempt + 1), backoff(attempt));
}

export function watchNetwork() {
  // Its own probe would call Google, and every minute. Ours runs only after a failure.
  NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });
  return stopAll([
    NetInfo.addEventListener(({ isConnected }) => {
      useNetwork.setState({ connected: isConnected !== false });
      if (!isOnline()) probeServer();
    }),
    onForegroundChange((shown) => shown && !isOnline() && probeServer()),
    () => clearTimeout(retry),
  ]);
}
