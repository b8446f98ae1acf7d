import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readEmail } from '../../rules/account';
import { isolate } from '../../rules/text';
import LanguageButton from '../components/account/LanguageButton';
import LegalLinks from '../components/account/LegalLinks';
import Button from '../components/Button';
import Card from '../components/Card';
import DemoLink from '../components/demo/DemoLink';
import EmptyState from '../components/EmptyState';
import ErrorText from '../components/ErrorText';
import Field from '../components/Field';
import SkyPage from '../components/SkyPage';
import { SPACE } from '../constants/look';
import { useAction } from '../hooks/useAction';
import { useConfig } from '../stores/config';
import { notify } from '../stores/notice';
import { requestLink } from '../stores/session';
import { explain } from '../utils/text';

function LinkSent({ email, onChangeEmail }) {
  const { t } = useTranslation();
  const demo = useConfig((config) => config.demo);
  const resend = useAction(async () => {
    await requestLink(email);
    notify(t('account.sent.again'), { icon: 'mail' });
  });
  return (
    <EmptyState
      icon="mail-open-outline"
      title={t(demo ? 'demo.linkReady' : 'account.sent.title')}
      message={t(demo ? 'demo.noMail' : 'account.sent.message', { email: isolate(email) })}
      action={!demo && { kind: 'soft', label: t('account.sent.resend'), busy: resend.busy, onPress: resend.run }}
      style={styles.words}
    >
      {demo && <DemoLink email={email} />}
      <ErrorText>{resend.refusal?.message}</ErrorText>
      <Button kind="plain" label={t('account.otherEmail')} onPress={onChangeEmail} />
    </EmptyState>
  );
}

export default function SignInView() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const [sentTo, setSentTo] = useState(null);
  const email = readEmail(typed);
  const send = useAction(async () => {
    setTried(true);
    if (!email) return;
    await requestLink(email);
    setSentTo(email);
  });
  const type = (text) => {
    setTyped(text);
    setTried(false);
    send.clear();
  };

  return (
    <SkyPage corner={<LanguageButton />}>
      {sentTo ? (
        <LinkSent email={sentTo} onChangeEmail={() => setSentTo(null)} />
      ) : (
        <>
          <EmptyState icon="location" title={t('account.welcome')} message={t('account.pitch')} style={styles.words} />
          <Card style={styles.form}>
            <Field
              label={t('account.email')}
              placeholder="name@example.com"
              hint={t('account.emailHint')}
              value={typed}
              onChangeText={type}
              onSubmitEditing={() => send.run()}
              error={tried && !email ? explain('email_invalid') : send.refusal?.message}
              direction="ltr"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
            />
            <Button
              label={t(send.refusal?.temporary ? 'common.retry' : 'account.sendLink')}
              busy={send.busy}
              onPress={send.run}
            />
          </Card>
          <LegalLinks />
        </>
      )}
    </SkyPage>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: SPACE.sm },
  form: { gap: SPACE.md, marginBottom: SPACE.sm },
});
