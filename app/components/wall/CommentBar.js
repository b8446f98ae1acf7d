import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isolate } from '../../../rules/text';
import { SPACE } from '../../constants/look';
import { useAction } from '../../hooks/useAction';
import { themed } from '../../hooks/useLook';
import { clientIdOfDraft, editDraft, useDrafts } from '../../stores/drafts';
import { sendComment } from '../../stores/posts';
import { readText } from '../../utils/text';
import RoundButton from '../RoundButton';
import SendBar, { SEND_BAR_HEIGHT } from '../SendBar';
import TextButton from '../TextButton';

/** Writes a comment, or a reply to the one of `comments` that the post's draft names. */
export default function CommentBar({ ref, post, comments, onSent }) {
  const { t } = useTranslation();
  const styles = useThemed();
  // A named comment under one's own anonymous post would give its author away.
  const anonymous = useDrafts((drafts) => drafts[post.id]?.anonymous ?? (post.mine && post.anonymous));
  const parentId = useDrafts((drafts) => drafts[post.id]?.parentId);
  const parent = comments?.find(({ id, reported }) => id === parentId && !reported);

  const send = useAction(async (text) => {
    await sendComment(post.id, { text, anonymous, parent_id: parent?.id, client_id: clientIdOfDraft(post.id) });
    const typedSince = readText('comment', useDrafts.getState()[post.id].text).text !== text;
    editDraft(post.id, { parentId: null, ...(!typedSince && { text: '' }) });
    onSent(parent);
  });

  return (
    <View style={styles.bar}>
      {parent && (
        <TextButton
          icon="close"
          tone="accent"
          numberOfLines={1}
          label={t('wall.comment.replyingTo', { name: isolate(parent.author?.first_name ?? t('common.anonymous')) })}
          onPress={() => editDraft(post.id, { parentId: null })}
          style={styles.replying}
        />
      )}
      <SendBar
        ref={ref}
        draftId={post.id}
        kind="comment"
        label={t('wall.comment.label')}
        placeholder={t(anonymous ? 'wall.comment.anonymousHint' : 'wall.comment.hint')}
        sendLabel={t('wall.comment.send')}
        busy={send.busy}
        error={send.refusal?.message}
        onSend={send.run}
      >
        <RoundButton
          role="switch"
          aria-checked={anonymous}
          size={SEND_BAR_HEIGHT}
          icon={anonymous ? 'glasses' : 'glasses-outline'}
          kind={anonymous ? 'primary' : 'soft'}
          label={t('wall.comment.anonymous')}
          onPress={() => editDraft(post.id, { anonymous: !anonymous })}
        />
      </SendBar>
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline },
  replying: { paddingHorizontal: SPACE.lg, marginBottom: -SPACE.sm },
}));
