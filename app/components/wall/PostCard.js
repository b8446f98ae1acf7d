import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/look';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Reported from '../Reported';
import Tappable from '../Tappable';
import PostBody from './PostBody';
import Reactions from './Reactions';

function PostCard({ post }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const open = () => navigate('Post', { postId: post.id });
  if (post.reported) {
    return (
      <Tappable testID="post" label={t('safety.reported')} onPress={open} style={styles.place}>
        <Card>
          <Reported />
        </Card>
      </Tappable>
    );
  }
  // The whole card opens the post for a thumb. Screen readers and keyboards get the button, and can reach what is inside.
  return (
    <Pressable
      testID="post"
      accessible={false}
      tabIndex={-1}
      onPress={open}
      style={({ pressed }) => [styles.place, pressed && styles.pressed]}
    >
      <Card style={styles.card}>
        <PostBody post={post} thumb />
        <View style={styles.foot}>
          <Reactions post={post} />
          <Tappable label={t('wall.comments', { count: post.comment_count })} onPress={open} style={styles.comments}>
            <Icon name="chatbubble-outline" size={17} tone="faint" />
            {post.comment_count > 0 && (
              <AppText variant="small" tone="faint">
                {post.comment_count}
              </AppText>
            )}
          </Tappable>
        </View>
      </Card>
    </Pressable>
  );
}

export default memo(PostCard);

const styles = StyleSheet.create({
  place: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md, userSelect: 'none' },
  pressed: { opacity: 0.8 },
  card: { paddingTop: 14, paddingBottom: SPACE.xs },
  foot: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  comments: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
});
