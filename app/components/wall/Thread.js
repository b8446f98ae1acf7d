import { LegendList } from '@legendapp/list/react-native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/look';
import { editDraft } from '../../stores/drafts';
import { inThreadOrder } from '../../utils/posts';
import Later from '../Later';
import CommentBar from './CommentBar';
import CommentRow from './CommentRow';

// A recycling list takes longer to open than a few plain rows do.
const LONG_THREAD = 10;

const keyOf = (row) => row.comment.id;
const sameRow = (a, b) => a.comment === b.comment && a.indented === b.indented;

/** A post's comments under `children`, and the bar that writes one. */
export default function Thread({ post, comments, children }) {
  const { id: postId, reported } = post;
  const [long] = useState(post.comment_count > LONG_THREAD);
  const input = useRef(null);
  const list = useRef(null);
  const rows = useMemo(() => (comments && !reported ? inThreadOrder(comments) : []), [comments, reported]);
  const reply = useCallback(
    (comment) => {
      editDraft(postId, { parentId: comment.id });
      input.current?.focus();
    },
    [postId],
  );
  const showSent = (parent) => !parent && requestAnimationFrame(() => list.current?.scrollToEnd({ animated: false }));
  const scrolling = {
    ref: list,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
    style: styles.list,
  };
  return (
    <>
      {long ? (
        <LegendList
          {...scrolling}
          data={rows}
          keyExtractor={keyOf}
          itemsAreEqual={sameRow}
          renderItem={({ item }) => <CommentRow {...item} onReply={reply} />}
          recycleItems
          estimatedItemSize={130}
          drawDistance={800}
          ListHeaderComponent={<>{children}</>}
        />
      ) : (
        <ScrollView {...scrolling}>
          {children}
          {rows.map((row) => (
            <CommentRow key={keyOf(row)} {...row} onReply={reply} />
          ))}
        </ScrollView>
      )}
      <Later>{!reported && <CommentBar ref={input} post={post} comments={comments} onSent={showSent} />}</Later>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { padding: SPACE.lg } });
