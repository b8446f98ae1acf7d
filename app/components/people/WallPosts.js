import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/look';
import { themed } from '../../hooks/useLook';
import Photo from '../Photo';
import SectionTitle from '../SectionTitle';
import TimeAgo from '../TimeAgo';
import UserText from '../UserText';

/** What a person has pinned here under their name. */
export default function WallPosts({ posts, onExpired }) {
  const { t } = useTranslation();
  const styles = useThemed();
  if (posts.length === 0) return null;
  return (
    <View style={styles.posts}>
      <SectionTitle>{t('people.onThisWall')}</SectionTitle>
      {posts.map(({ id, text, photo, created_at }) => (
        <View key={id} style={styles.post}>
          {photo && <Photo photo={photo} thumb label={t('common.photo')} onExpired={onExpired} style={styles.photo} />}
          {Boolean(text) && <UserText>{text}</UserText>}
          <TimeAgo at={created_at} />
        </View>
      ))}
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  posts: { gap: SPACE.sm },
  post: { gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: colors.ground },
  photo: { height: 160, borderRadius: RADIUS.sm },
}));
