import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import { useAction } from '../../hooks/useAction';
import { useFetched } from '../../hooks/useFetched';
import { fetchMailedToken, needsDemoKey } from '../../stores/demo';
import { signInWithLink } from '../../stores/session';
import Button from '../Button';
import ErrorText from '../ErrorText';
import DemoKeyForm from './DemoKeyForm';

/** A demo sends no mail, so it offers the link on the screen. */
export default function DemoLink({ email }) {
  const { t } = useTranslation();
  const mailed = useFetched(useCallback(() => fetchMailedToken(email), [email]));
  const signIn = useAction(async () => signInWithLink(mailed.value ?? (await fetchMailedToken(email))));
  return (
    <View style={styles.link}>
      {needsDemoKey(mailed.refusal) ? (
        <DemoKeyForm onSaved={mailed.reload} />
      ) : (
        <Button icon="link" label={t('demo.openLink')} busy={signIn.busy} onPress={signIn.run} />
      )}
      <ErrorText>{signIn.refusal?.message}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'stretch', gap: SPACE.md, marginTop: SPACE.md } });
