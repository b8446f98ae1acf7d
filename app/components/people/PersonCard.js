import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/look';
import { themed } from '../../hooks/useLook';
import { usePersonActions } from '../../hooks/usePersonActions';
import { peopleDeck } from '../../stores/people';
import { renewPhotoOf } from '../../stores/personPhoto';
import { findById } from '../../utils/inboxChanges';
import { showPhoto } from '../PhotoViewer';
import Reported from '../Reported';
import RoundButton from '../RoundButton';
import UserText from '../UserText';
import LikeButtons from './LikeButtons';
import PersonCover from './PersonCover';
import WallPosts from './WallPosts';

const COVER_SHARE = 0.62;

function PhotoLikes({ personId, onLike }) {
  const card = peopleDeck.useCards(({ cards }) => findById(cards ?? [], personId));
  return card ? <LikeButtons card={card} onLike={onLike} size={56} /> : null;
}

function PersonCard({ card, height }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const { like, toggleFollow } = usePersonActions();
  const enlarge = () =>
    showPhoto({
      photo: card.photo,
      label: card.first_name,
      onExpired: () => renewPhotoOf(card),
      renderActions: () => <PhotoLikes personId={card.id} onLike={like} />,
    });
  const actions = !card.reported && (
    <>
      <RoundButton
        icon={card.following ? 'person' : 'person-add-outline'}
        kind={card.following ? 'primary' : 'white'}
        label={t(card.following ? 'people.unfollow' : 'people.follow')}
        onPress={() => toggleFollow(card)}
      />
      <LikeButtons card={card} onLike={like} />
    </>
  );
  const hasWords = card.reported || Boolean(card.line) || card.posts.length > 0;
  return (
    <ScrollView
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.page}
    >
      <View style={styles.card}>
        <PersonCover
          card={card}
          actions={actions}
          onEnlarge={enlarge}
          onExpired={peopleDeck.refresh}
          style={[styles.cover, !hasWords && styles.wholeCard, { minHeight: height * COVER_SHARE }]}
        />
        {hasWords && (
          <View style={styles.words}>
            {card.reported && <Reported />}
            {Boolean(card.line) && <UserText>{card.line}</UserText>}
            <WallPosts posts={card.posts} onExpired={peopleDeck.refresh} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

export default memo(PersonCard);

const useThemed = themed(({ card }) => ({
  // A browser would otherwise claim sideways drags that start on something that scrolls.
  scroll: { touchAction: 'pan-y', userSelect: 'none' },
  page: { flexGrow: 1, padding: SPACE.lg },
  card: { ...card, flexGrow: 1, borderRadius: RADIUS.xl },
  cover: { flexGrow: 1, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  wholeCard: { borderRadius: RADIUS.xl },
  words: { gap: SPACE.md, padding: SPACE.lg },
}));
