import { useTranslation } from 'react-i18next';
import { useHere } from '../../stores/here';
import Loading from '../Loading';
import StateScreen from './StateScreen';

/** What stands in a deck's place while it has no card to show: away from a venue, loading, failed or `empty`. */
export default function DeckGate({ deck, onRetry, empty, onLeave }) {
  const { t } = useTranslation();
  const status = useHere((here) => here.status);
  const atVenue = useHere((here) => Boolean(here.venue));
  const action = { label: t('people.toHere'), kind: 'soft', onPress: onLeave };
  if (!atVenue && status !== 'locating') {
    return (
      <StateScreen icon="location-outline" title={t('people.awayTitle')} message={t('people.away')} action={action} />
    );
  }
  if (!atVenue) return <StateScreen busy title={t('people.locating')} />;
  if (!deck.cards) return <Loading refusal={deck.failure} onRetry={onRetry} />;
  return <StateScreen {...empty} action={action} />;
}
