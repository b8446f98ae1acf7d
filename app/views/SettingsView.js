import { useTranslation } from 'react-i18next';
import ContactRow from '../components/account/ContactRow';
import { offerDeletion } from '../components/account/DeletionSheet';
import AppText from '../components/AppText';
import Chips from '../components/Chips';
import Field from '../components/Field';
import FormScroll from '../components/FormScroll';
import Header from '../components/Header';
import Icon from '../components/Icon';
import Row from '../components/Row';
import Group from '../components/settings/Group';
import ProfileGroup from '../components/settings/ProfileGroup';
import { askToConfirm } from '../components/sheets';
import { useTabBarSpace } from '../hooks/useTabBarSpace';
import { LANGUAGE_NAMES } from '../locales';
import { chooseLanguage } from '../stores/language';
import { usePreferences } from '../stores/preferences';
import { signOut, useSession } from '../stores/session';

const THEMES = ['system', 'day', 'night'];

export default function SettingsView({ navigation }) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarSpace();
  const user = useSession((session) => session.user);
  const { language, theme } = usePreferences();
  if (!user) return null;

  const languages = Object.entries({ system: t('settings.system'), ...LANGUAGE_NAMES });
  const link = (screen, icon, label) => (
    <Row icon={icon} label={label} onPress={() => navigation.navigate(screen)}>
      <Icon name="chevron-forward" size={18} tone="faint" />
    </Row>
  );
  const confirmSignOut = async () => {
    const question = {
      title: t('settings.signOutTitle'),
      message: t('settings.signOutNote'),
      confirmLabel: t('settings.signOut'),
    };
    if (await askToConfirm({ ...question, danger: false })) await signOut();
  };

  return (
    <>
      <Header title={t('common.tabs.settings')} />
      <FormScroll contentStyle={{ paddingBottom }}>
        <ProfileGroup user={user} />
        <Group title={t('settings.fixed')}>
          <Field readOnly multiline grows label={t('account.firstName')} value={user.first_name} />
          <Field
            readOnly
            label={t('account.birthYear')}
            value={String(user.birth_year)}
            hint={t('settings.fixedNote')}
          />
        </Group>
        <Group title={t('settings.display')}>
          <AppText variant="strong">{t('settings.language')}</AppText>
          <Chips
            label={t('settings.language')}
            options={languages.map(([value, label]) => ({ value, label }))}
            value={language}
            onChange={chooseLanguage}
          />
          <AppText variant="strong">{t('settings.theme')}</AppText>
          <Chips
            label={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.${value}`) }))}
            value={theme}
            onChange={(chosen) => usePreferences.setState({ theme: chosen })}
          />
        </Group>
        <Group rows title={t('settings.safety')}>
          {link('BlockedList', 'ban-outline', t('settings.blocked.title'))}
          {link('Privacy', 'shield-checkmark-outline', t('legal.privacy.title'))}
          {link('Terms', 'document-text-outline', t('legal.terms.title'))}
          <ContactRow />
        </Group>
        <Group rows title={t('settings.account')}>
          <Row icon="log-out-outline" label={t('settings.signOut')} detail={user.email} onPress={confirmSignOut} />
          <Row danger icon="trash-outline" label={t('settings.deletion.row')} onPress={offerDeletion} />
        </Group>
      </FormScroll>
    </>
  );
}
