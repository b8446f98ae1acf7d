import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Header from '../components/Header';
import MatchDeck from '../components/match/MatchDeck';
import SuperLikesLeft from '../components/match/SuperLikesLeft';
import OfflinePill from '../components/OfflinePill';
import DeckGate from '../components/people/DeckGate';
import TitleRow from '../components/TitleRow';
import { useDeck } from '../hooks/useDeck';
import { usePersonActions } from '../hooks/usePersonActions';
import { useTabBarSpace } from '../hooks/useTabBarSpace';
import { matchDeck } from '../stores/people';
import { useWall } from '../stores/wall';

export default function MatchView() {
  const { t } = useTranslation();
  const deck = useDeck(matchDeck);
  const { like } = usePersonActions();
  const alone = useWall((wall) => wall.hereCount === 0);
  const paddingBottom = useTabBarSpace();

  // A card leaves as soon as it is swiped. If the server refuses, the deck is dealt again with that card back in it.
  const [leaving, setLeaving] = useState([]);
  const [deal, setDeal] = useState(0);
  async function decide(card, kind) {
    setLeaving((ids) => [...ids, card.id]);
    const accepted = await like(card, kind);
    setLeaving((ids) => ids.filter((id) => id !== card.id));
    if (!accepted) setDeal((count) => count + 1);
  }
  const cards = (deck.cards ?? []).filter(({ id, reported }) => !reported && !leaving.includes(id));

  return (
    <View style={[styles.fill, { paddingBottom }]}>
      <Header>
        <TitleRow variant="title" title={t('match.title')}>
          <OfflinePill>{deck.cards && <SuperLikesLeft />}</OfflinePill>
        </TitleRow>
      </Header>
      {cards.length > 0 ? (
        <MatchDeck key={deal} cards={cards} onVerdict={decide} />
      ) : (
        <DeckGate
          deck={deck}
          onRetry={matchDeck.refresh}
          empty={
            alone ? undefined : { icon: 'albums-outline', title: t('match.emptyTitle'), message: t('match.empty') }
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
