import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { inForeground, onForegroundChange } from '../services/foreground';
import { markRead } from '../stores/chat';

/** Clears a chat's unread mark up to `seq`, the last message shown, once it is really in front of the user. */
export function useMarkRead({ id, unread, last_seq }, seq) {
  const focused = useIsFocused();
  const shown = useSyncExternalStore(onForegroundChange, inForeground);
  const due = focused && shown && unread > 0 && seq >= last_seq;
  useEffect(() => {
    if (due) markRead(id, seq);
  }, [due, id, seq]);
}
