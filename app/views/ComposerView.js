import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ANONYMITY_CROWD } from '../../rules/limits';
import Button from '../components/Button';
import Card from '../components/Card';
import ErrorText from '../components/ErrorText';
import Field from '../components/Field';
import FormScroll from '../components/FormScroll';
import Header from '../components/Header';
import { KeyboardAvoidingView } from '../components/keyboard';
import Later from '../components/Later';
import Note from '../components/Note';
import Toggle from '../components/Toggle';
import DraftPhoto from '../components/wall/DraftPhoto';
import { promptText } from '../components/wall/PromptCard';
import { SPACE } from '../constants/look';
import { useAction } from '../hooks/useAction';
import { useGoBack } from '../hooks/useGoBack';
import { useFootSpace } from '../hooks/useTabBarSpace';
import { useOnline } from '../services/network';
import { changeDraft, postDraft, useComposer } from '../stores/composer';
import { useHere } from '../stores/here';
import { useWall } from '../stores/wall';
import { explain, readText } from '../utils/text';

export default function ComposerView({ navigation }) {
  const { t, i18n } = useTranslation();
  const goBack = useGoBack();
  const paddingBottom = useFootSpace();
  const online = useOnline();
  const { venue, status } = useHere();
  const prompt = useWall((wall) => wall.prompt);
  const fewAround = useWall((wall) => wall.hereCount < ANONYMITY_CROWD);
  const draft = useComposer();
  const [progress, setProgress] = useState(1);

  const answering = Boolean(prompt) && draft.promptId === prompt.id;
  const { problem } = readText('post', draft.text);
  const postable = problem === 'text_empty' ? Boolean(draft.photo) : !problem;
  const post = useAction(async () => {
    await postDraft({ venueId: venue.id, promptId: answering ? prompt.id : null, onProgress: setProgress });
    if (navigation.isFocused()) goBack();
  });
  const change = (changes) => {
    changeDraft(changes);
    post.clear();
  };
  const uploading = post.busy && progress < 1;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header leave="close" title={t('wall.composer.title')} />
      <Later fills>
        <FormScroll enabled={false}>
          <Field
            autoFocus
            multiline
            grows
            kind="post"
            label={t('wall.composer.label')}
            placeholder={answering ? promptText(prompt, i18n.language) : t('wall.composer.placeholder')}
            value={draft.text}
            onChangeText={(text) => change({ text })}
            readOnly={post.busy}
            inputStyle={styles.input}
          />
          <DraftPhoto photo={draft.photo} disabled={post.busy} onChange={(photo) => change({ photo })} />
          <Card style={styles.choices}>
            <Toggle
              icon="glasses-outline"
              label={t('wall.composer.anonymous')}
              detail={t(draft.anonymous ? 'wall.composer.anonymousOn' : 'wall.composer.named')}
              value={draft.anonymous}
              disabled={post.busy}
              onChange={(anonymous) => change({ anonymous })}
            />
            {draft.anonymous && fewAround && <Note icon="eye-outline">{t('wall.composer.fewAround')}</Note>}
            {prompt && (
              <Toggle
                icon="sparkles-outline"
                label={t('wall.composer.answerPrompt')}
                detail={promptText(prompt, i18n.language)}
                value={answering}
                disabled={post.busy}
                onChange={(on) => change({ promptId: on ? prompt.id : null })}
              />
            )}
          </Card>
        </FormScroll>
      </Later>
      <View style={[styles.foot, { paddingBottom }]}>
        {!online && <Note icon="cloud-offline-outline">{t('wall.composer.offline')}</Note>}
        {online && !venue && status !== 'locating' && <Note icon="walk-outline">{explain('not_present')}</Note>}
        {online && venue && <ErrorText>{post.refusal?.message}</ErrorText>}
        <Button
          icon="create-outline"
          label={
            uploading ? t('wall.composer.uploading', { percent: Math.round(progress * 100) }) : t('wall.composer.pin')
          }
          disabled={!online || !venue || !postable}
          busy={post.busy}
          onPress={post.run}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  input: { minHeight: 120, maxHeight: 240 },
  choices: { paddingVertical: SPACE.xs },
  foot: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
