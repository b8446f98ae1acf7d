import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TEXT_LIMITS } from '../../../rules/limits';
import { countCharacters } from '../../../rules/text';
import { RADIUS, SPACE } from '../../constants/look';
import { useAction } from '../../hooks/useAction';
import { themed } from '../../hooks/useLook';
import { useFootSpace } from '../../hooks/useTabBarSpace';
import { useOnline } from '../../services/network';
import { sendComment } from '../../stores/posts';
import { newClientId } from '../../utils/clientId';
import { isolate, readText } from '../../utils/text';
import AppText from '../AppText';
import ErrorText from '../ErrorText';
import RoundButton from '../RoundButton';
import TextBox from '../TextBox';
import TextButton from '../TextButton';

const COUNT_FROM = TEXT_LIMITS.comment - 50;

/** Writes a comment, or a reply to `parent`. The `draft` belongs to the screen, so that it outlasts this bar. */
export default function CommentBar({ ref, post, parent, draft, setDraft, onCancelReply, onSent }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const paddingBottom = useFootSpace();
  const online = useOnline();
  // A named comment under one's own anonymous post would give its author away.
  const { typed, anonymous = post.mine && post.anonymous } = draft;
  const attempt = useRef({});
  const { text, problem, error } = readText('comment', typed);
  const length = countCharacters(text);

  const send = useAction(async () => {
    const body = { text, anonymous, parent_id: parent?.id };
    // The same comment keeps its id, so that a retry cannot double it.
    const key = JSON.stringify(body);
    if (attempt.current.key !== key) attempt.current = { key, id: newClientId() };
    await sendComment(post.id, { ...body, client_id: attempt.current.id });
    attempt.current = {};
    setDraft((now) => (now.typed === typed ? { ...now, typed: '' } : now));
    onSent();
  });

  const name = parent && isolate(parent.author?.first_name ?? t('common.anonymous'));
  const hint = online ? t(anonymous ? 'wall.comment.anonymousHint' : 'wall.comment.hint') : t('common.offline');
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {parent && (
        <TextButton icon="close" tone="accent" label={t('wall.comment.replyingTo', { name })} onPress={onCancelReply} />
      )}
      <ErrorText>{problem === 'text_too_long' ? error : send.refusal?.message}</ErrorText>
      {length >= COUNT_FROM && <AppText variant="caption" tone="faint">{`${length}/${TEXT_LIMITS.comment}`}</AppText>}
      <View style={styles.row}>
        <RoundButton
          role="switch"
          aria-checked={anonymous}
          icon={anonymous ? 'glasses' : 'glasses-outline'}
          kind={anonymous ? 'primary' : 'soft'}
          label={t('wall.comment.anonymous')}
          onPress={() => setDraft({ typed, anonymous: !anonymous })}
        />
        <TextBox
          ref={ref}
          multiline
          grows
          label={t('wall.comment.label')}
          placeholder={hint}
          value={typed}
          onChangeText={(changed) => setDraft({ ...draft, typed: changed })}
          readOnly={!online}
          style={styles.input}
        />
        <RoundButton
          icon="arrow-up"
          kind="primary"
          label={t('wall.comment.send')}
          disabled={!online || Boolean(problem)}
          busy={send.busy}
          onPress={send.run}
        />
      </View>
    </View>
  );
}

const useThemed = themed(({ colors }) => ({
  bar: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  input: { flex: 1, minHeight: 44, maxHeight: 132, paddingVertical: 9, borderRadius: RADIUS.lg },
}));
