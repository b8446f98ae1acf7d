import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { isolate } from '../../rules/text';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ErrorText from '../components/ErrorText';
import SkyPage from '../components/SkyPage';
import { useAction } from '../hooks/useAction';
import { useGoBack } from '../hooks/useGoBack';
import { openLinkInApp } from '../services/links';
import { signInWithLink, useSession } from '../stores/session';
import { explain } from '../utils/text';

const ON_WEB = Platform.OS === 'web';

/**
 * Where the mailed link lands. A browser spends it only on a tap, because mail scanners load links too. A phone spends
 * it at once, unless that would sign somebody out.
 */
function Landing({ token }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const user = useSession((session) => session.user);
  const signIn = useAction(() => signInWithLink(token));
  const automatic = !ON_WEB && !user;
  const begin = useEffectEvent(() => token && automatic && signIn.run());
  useEffect(() => {
    begin();
  }, []);

  const { refusal } = signIn;
  if (!token || (refusal && !refusal.temporary)) {
    return (
      <EmptyState
        icon="link-outline"
        title={t('account.link.failed')}
        message={token && refusal.status !== 400 ? refusal.message : explain('link_invalid')}
        action={{ label: t(user ? 'here.back' : 'account.link.askAgain'), onPress: goBack }}
      />
    );
  }
  if (automatic && !refusal) return <EmptyState busy title={t('account.link.signingIn')} />;

  const proceed = { busy: signIn.busy, onPress: signIn.run };
  const phoneAction = { ...proceed, label: t(refusal ? 'common.retry' : 'account.continue') };
  return (
    <EmptyState
      icon="log-in-outline"
      title={t('account.link.title')}
      message={
        user ? t('account.link.replaces', { name: isolate(user.first_name) }) : ON_WEB ? t('account.link.where') : null
      }
      action={ON_WEB ? { label: t('account.link.inApp'), onPress: () => openLinkInApp(token) } : phoneAction}
    >
      {ON_WEB && <Button kind="soft" label={t('account.link.inBrowser')} {...proceed} style={styles.second} />}
      <ErrorText>{refusal?.message}</ErrorText>
      {user && <Button kind="plain" label={t('common.cancel')} onPress={goBack} />}
    </EmptyState>
  );
}

export default function SignInLinkView({ route }) {
  const token = route.params?.token;
  return (
    <SkyPage>
      <Landing key={token} token={token} />
    </SkyPage>
  );
}

const styles = StyleSheet.create({ second: { minWidth: 220 } });
