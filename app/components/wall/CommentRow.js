import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/look';
import { deleteComment, loadPost } from '../../stores/posts';
import Card from '../Card';
import Reported from '../Reported';
import TextButton from '../TextButton';
import UserText from '../UserText';
import Byline from './Byline';
import ItemActions from './ItemActions';

function CommentRow({ comment, indented, onReply }) {
  const { t } = useTranslation();
  return (
    <Card testID={indented ? 'reply' : 'comment'} style={[styles.card, indented && styles.indented]}>
      {comment.reported ? (
        <Reported />
      ) : (
        <>
          <Byline item={comment} size={28} onExpired={() => loadPost(comment.post_id)} />
          <UserText style={styles.text}>{comment.text}</UserText>
        </>
      )}
      <ItemActions type="comment" item={comment} onDelete={() => deleteComment(comment)}>
        {!comment.parent_id && !comment.reported && (
          <TextButton
            icon="arrow-undo-outline"
            tone="accent"
            label={t('wall.reply')}
            onPress={() => onReply(comment)}
          />
        )}
      </ItemActions>
    </Card>
  );
}

export default memo(CommentRow);

const styles = StyleSheet.create({
  card: { marginTop: SPACE.sm, paddingTop: SPACE.md, paddingBottom: 0 },
  indented: { marginStart: SPACE.xl },
  text: { marginTop: 6 },
});
