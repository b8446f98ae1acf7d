import { useEffect, useState } from 'react';
import { stopAll } from '../../rules/signal';
import { onServerEvent } from '../services/realtime';
import { fetchContact } from '../stores/firstWords';
import { createSyncer } from '../stores/syncing';

/** `GET /people/:id/contact`, kept fresh: `{ contact, failure, refresh }`. */
export function useContact(personId) {
  const [state, setState] = useState({ contact: null, failure: null });
  const [refresh] = useState(() =>
    createSyncer(
      async () => setState({ contact: await fetchContact(personId), failure: null }),
      (failure) => setState(({ contact }) => ({ contact: failure.temporary ? contact : null, failure })),
    ),
  );
  useEffect(() => {
    refresh();
    return stopAll(['connect', 'inbox:changed', 'wall:changed'].map((event) => onServerEvent(event, refresh)));
  }, [refresh]);
  return { ...state, refresh };
}
