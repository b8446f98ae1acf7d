import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../components/Header';
import DeckGate from '../components/people/DeckGate';
import PeopleDeck from '../components/people/PeopleDeck';
import { useDeck } from '../hooks/useDeck';
import { peopleDeck } from '../stores/people';

export default function PeopleView({ route, navigation }) {
  const { t } = useTranslation();
  const deck = useDeck(peopleDeck);

  // The person in front is kept in the route, so that a reload returns to them. If they go, the next takes their place.
  const cards = deck.cards ?? [];
  const [lastPlace, setLastPlace] = useState(0);
  const place = cards.findIndex(({ id }) => id === route.params?.personId);
  if (place >= 0 && place !== lastPlace) setLastPlace(place);
  const index = place >= 0 ? place : Math.min(lastPlace, cards.length - 1);
  const frontId = cards[index]?.id;
  useEffect(() => {
    if (frontId && place < 0) navigation.setParams({ personId: frontId });
  }, [frontId, place, navigation]);

  return (
    <>
      <Header leave="close" title={t('people.title')} />
      {cards.length > 0 ? (
        <PeopleDeck cards={cards} index={index} onMove={(to) => navigation.setParams({ personId: cards[to]?.id })} />
      ) : (
        <DeckGate deck={deck} onRetry={peopleDeck.refresh} />
      )}
    </>
  );
}
