import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AboveKeyboard from '../components/AboveKeyboard';
import Card from '../components/Card';
import Header from '../components/Header';
import Away, { BackToHere } from '../components/here/Away';
import Loading from '../components/Loading';
import Reported from '../components/Reported';
import SectionTitle from '../components/SectionTitle';
import CommentBar from '../components/wall/CommentBar';
import CommentRow from '../components/wall/CommentRow';
import ItemActions from '../components/wall/ItemActions';
import PostBody from '../components/wall/PostBody';
import Reactions from '../components/wall/Reactions';
import { SPACE } from '../constants/look';
import { useGoBack } from '../hooks/useGoBack';
import { usePost } from '../hooks/usePost';
import { editDraft } from '../stores/drafts';
import { useHere } from '../stores/here';
import { deletePost, loadPost } from '../stores/posts';
import { inThreadOrder } from '../utils/posts';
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
  const input = useRef(null);
  const scroll = useRef(null);

  const retry = () => loadPost(postId);
  const leave = () => navigation.isFocused() && goBack();
  const reply = (comment) => {
    editDraft(postId, { parentId: comment.id });
    input.current?.focus();
  };
  const showSent = (parent) => !parent && requestAnimationFrame(() => scroll.current?.scrollToEnd({ animated: false }));

  return (
    <AboveKeyboard>
      <Header leave="back" title={t('wall.postTitle')} />
      {!post && <NoPost gone={gone} refusal={refusal} onRetry={retry} />}
      {post && (
        <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Card testID="open-post" style={styles.post}>
            {post.reported ? <Reported /> : <PostBody post={post} />}
            {!post.reported && <Reactions large post={post} />}
            <ItemActions type="post" item={post} onDelete={() => deletePost(postId).then(leave)} onBlocked={leave} />
          </Card>
          {!comments && <Loading refusal={refusal} onRetry={retry} />}
          {comments && !post.reported && (
            <>
              <SectionTitle style={styles.count}>{t('wall.comments', { count: comments.length })}</SectionTitle>
              {inThreadOrder(comments).map((row) => (
                <CommentRow key={row.comment.id} {...row} onReply={reply} />
              ))}
            </>
          )}
        </ScrollView>
      )}
      {post && !post.reported && <CommentBar ref={input} post={post} comments={comments} onSent={showSent} />}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, padding: SPACE.lg },
  post: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  count: { marginTop: SPACE.sm, marginHorizontal: SPACE.xs },
});
