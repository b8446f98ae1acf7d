import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { stopAll } from '../../rules/signal';
import { onServerEvent } from '../services/realtime';
import { useHere } from '../stores/here';
import { onSafetyChange } from '../stores/safety';

const STALE_AFTER = ['connect', 'faces:changed', 'wall:changed'];

/** A deck's `{ cards, failure }`, kept fresh while this screen is in front. */
export function useDeck({ useCards, refresh, hold }) {
  const venueId = useHere((here) => here.venue?.id);
  useEffect(() => hold(), [hold]);
  useFocusEffect(
    useCallback(() => {
      if (!venueId) return undefined;
      refresh();
      return stopAll([onSafetyChange(refresh), ...STALE_AFTER.map((event) => onServerEvent(event, refresh))]);
    }, [refresh, venueId]),
  );
  return useCards();
}
