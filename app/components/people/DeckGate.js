import { useTranslation } from 'react-i18next';
import { useHere } from '../../stores/here';
import Away, { BackToHere } from '../here/Away';
import Loading from '../Loading';

/** What stands in a deck's place while it has no card to show: away from a venue, loading, failed, or else `empty`. */
export default function DeckGate({ deck, onRetry, empty }) {
  const { t } = useTranslation();
  const atVenue = useHere((here) => Boolean(here.venue));
  if (!atVenue) return <Away icon="location-outline" title={t('people.awayTitle')} message={t('people.away')} />;
  if (!deck.cards) return <Loading fills refusal={deck.failure} onRetry={onRetry} />;
  return <BackToHere icon="people-outline" title={t('people.emptyTitle')} message={t('people.empty')} {...empty} />;
}
