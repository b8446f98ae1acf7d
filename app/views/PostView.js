import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AboveKeyboard from '../components/AboveKeyboard';
import Card from '../components/Card';
import Header from '../components/Header';
import Away, { BackToHere } from '../components/here/Away';
import Loading from '../components/Loading';
import Reported from '../components/Reported';
import SectionTitle from '../components/SectionTitle';
import ItemActions from '../components/wall/ItemActions';
import PostBody from '../components/wall/PostBody';
import Reactions from '../components/wall/Reactions';
import Thread from '../components/wall/Thread';
import { SPACE } from '../constants/look';
import { useGoBack } from '../hooks/useGoBack';
import { usePost } from '../hooks/usePost';
import { useHere } from '../stores/here';
import { deletePost, loadPost } from '../stores/posts';
import { explain } from '../utils/text';

function NoPost({ gone, refusal, onRetry }) {
  const { t } = useTranslation();
  const atVenue = useHere((here) => Boolean(here.venue));
  const left = { compact: true, icon: 'walk-outline', title: explain('not_present') };
  if (!atVenue) return <Away {...left} />;
  if (refusal?.code === 'not_present') return <BackToHere {...left} />;
  if (gone) return <BackToHere compact icon="leaf-outline" title={t('wall.gone')} />;
  return <Loading fills refusal={refusal} onRetry={onRetry} />;
}

export default function PostView({ route, navigation }) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { post, comments, refusal, gone } = usePost(postId);

  const retry = () => loadPost(postId);
  const leave = () => navigation.isFocused() && goBack();
  return (
    <AboveKeyboard>
      <Header leave="back" title={t('wall.postTitle')} />
      {!post && <NoPost gone={gone} refusal={refusal} onRetry={retry} />}
      {post && (
        <Thread post={post} comments={comments}>
          <Card testID="open-post" style={styles.post}>
            {post.reported ? <Reported /> : <PostBody post={post} />}
            {!post.reported && <Reactions large post={post} />}
            <ItemActions type="post" item={post} onDelete={() => deletePost(postId).then(leave)} onBlocked={leave} />
          </Card>
          {!comments && <Loading refusal={refusal} onRetry={retry} />}
          {comments && !post.reported && (
            <SectionTitle style={styles.count}>{t('wall.comments', { count: comments.length })}</SectionTitle>
          )}
        </Thread>
      )}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  post: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  count: { marginTop: SPACE.lg, marginHorizontal: SPACE.xs },
});
