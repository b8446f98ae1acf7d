import { useEffect } from 'react';
import { stopAll } from '../../rules/signal';
import { ignoreRefusal } from '../services/api';
import { onForegroundChange } from '../services/foreground';
import { onBackOnline, watchNetwork } from '../services/network';
import { connectRealtime } from '../services/realtime';
import { loadConfig } from '../stores/config';
import { watchPresence } from '../stores/here';
import { watchPosts } from '../stores/posts';
import { refreshAccountQuietly, stageOf, useSession } from '../stores/session';
import { watchWall } from '../stores/wall';

function catchUp() {
  loadConfig().catch(ignoreRefusal);
  refreshAccountQuietly();
}

/** Keeps the app in touch with the server: the account always; the socket, presence and wall while it is active. */
export function useServerLink(restored) {
  const token = useSession((session) => session.token);
  const userId = useSession((session) => (stageOf(session) === 'active' ? session.user.id : null));

  useEffect(() => {
    if (!restored) return;
    catchUp();
    return stopAll([watchNetwork(), onBackOnline(catchUp), onForegroundChange((shown) => shown && catchUp())]);
  }, [restored]);

  useEffect(() => {
    if (restored && userId) return stopAll([connectRealtime(token), watchWall(userId), watchPosts(), watchPresence()]);
  }, [restored, token, userId]);
}
