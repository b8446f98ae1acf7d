import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/look';
import { loadPost, useOpenedPosts } from '../../stores/posts';
import { useWall } from '../../stores/wall';
import Photo from '../Photo';
import { showPhoto } from '../PhotoViewer';
import Pill from '../Pill';
import Tappable from '../Tappable';
import UserText from '../UserText';
import Byline from './Byline';

/** A photo's shape on the wall, kept between upright 4:5 and wide 2:1. */
const frameOf = ({ width, height }) => ({ aspectRatio: Math.min(2, Math.max(0.8, width / height)) });

/** An answer outlasts its prompt, and should not seem to answer the one that is showing. */
function PromptTag({ promptId }) {
  const { t } = useTranslation();
  const current = useWall((wall) => wall.prompt?.id === promptId);
  return <Pill kind={current ? 'accent' : 'neutral'} label={t(current ? 'wall.promptTag' : 'wall.earlierPromptTag')} />;
}

function PostBody({ post, thumb }) {
  const { t } = useTranslation();
  const { photo } = post;
  const renew = () => loadPost(post.id).then(() => useOpenedPosts.getState()[post.id]?.post?.photo);
  const enlarge = () => showPhoto({ photo, onExpired: renew });
  return (
    <View style={styles.body}>
      <Byline item={post} onExpired={renew}>
        {post.prompt_id && <PromptTag promptId={post.prompt_id} />}
      </Byline>
      {Boolean(post.text) && <UserText>{post.text}</UserText>}
      {photo && (
        <Tappable label={t('common.enlargePhoto')} onPress={enlarge}>
          <Photo photo={photo} thumb={thumb} onExpired={renew} style={[styles.photo, frameOf(photo)]} />
        </Tappable>
      )}
    </View>
  );
}

const DRAWN_ELSEWHERE = new Set(['reactions', 'my_reaction', 'comment_count', 'last_comment_at', 'heardComments']);

export default memo(
  PostBody,
  (before, { post, thumb }) =>
    thumb === before.thumb &&
    Object.keys(post).every((key) => DRAWN_ELSEWHERE.has(key) || post[key] === before.post[key]),
);

const styles = StyleSheet.create({
  body: { gap: SPACE.sm },
  photo: { width: '100%', borderRadius: RADIUS.md },
});
