import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import { KeyboardAvoidingView } from '../components/keyboard';
import Loading from '../components/Loading';
import Reported from '../components/Reported';
import CommentBar from '../components/wall/CommentBar';
import CommentRow from '../components/wall/CommentRow';
import ItemActions from '../components/wall/ItemActions';
import PostBody from '../components/wall/PostBody';
import Reactions from '../components/wall/Reactions';
import { SPACE } from '../constants/look';
import { useGoBack } from '../hooks/useGoBack';
import { useThread } from '../hooks/useThread';
import { useHere } from '../stores/here';
import { deletePost, loadThread } from '../stores/posts';
import { inThreadOrder } from '../utils/posts';
import { explain } from '../utils/text';

function NoPost({ gone, refusal, onRetry }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const left = useHere(({ venue, status }) => !venue && status !== 'locating') || refusal?.code === 'not_present';
  if (!left && !gone) return <Loading refusal={refusal} onRetry={onRetry} />;
  return (
    <EmptyState
      compact
      icon={left ? 'walk-outline' : 'leaf-outline'}
      title={left ? explain('not_present') : t('wall.gone')}
      action={{ label: t('wall.backToHere'), onPress: goBack }}
    />
  );
}

export default function PostView({ route, navigation }) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { post, comments, refusal, gone } = useThread(postId);
  const [draft, setDraft] = useState({ typed: '' });
  const [parentId, setParentId] = useState(null);
  const input = useRef(null);
  const scroll = useRef(null);
  const parent = comments?.find(({ id }) => id === parentId);

  const retry = () => loadThread(postId);
  const leave = () => navigation.isFocused() && goBack();
  const reply = (comment) => {
    setParentId(comment.id);
    input.current?.focus();
  };
  const onSent = () => {
    setParentId(null);
    if (!parent) requestAnimationFrame(() => scroll.current?.scrollToEnd({ animated: false }));
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header leave="back" title={t('wall.postTitle')} />
      {!post && <NoPost gone={gone} refusal={refusal} onRetry={retry} />}
      {post && (
        <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Card testID="open-post" style={styles.post}>
            {post.reported ? <Reported /> : <PostBody post={post} />}
            {!post.reported && <Reactions all post={post} />}
            <ItemActions type="post" item={post} onDelete={() => deletePost(postId).then(leave)} onBlocked={leave} />
          </Card>
          {!comments && <Loading refusal={refusal} onRetry={retry} />}
          {comments && !post.reported && (
            <>
              <AppText variant="label" tone="faint" role="heading" aria-level={2} style={styles.count}>
                {t('wall.comments', { count: comments.length })}
              </AppText>
              {inThreadOrder(comments).map((row) => (
                <CommentRow key={row.comment.id} {...row} onReply={reply} />
              ))}
            </>
          )}
        </ScrollView>
      )}
      {post && !post.reported && (
        <CommentBar
          ref={input}
          post={post}
          parent={parent}
          draft={draft}
          setDraft={setDraft}
          onCancelReply={() => setParentId(null)}
          onSent={onSent}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: SPACE.sm, padding: SPACE.lg },
  post: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  count: { marginTop: SPACE.sm, marginHorizontal: SPACE.sm, textTransform: 'uppercase' },
});
