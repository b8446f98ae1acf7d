import { useTranslation } from 'react-i18next';
import ContactRow from '../components/account/ContactRow';
import { offerDeletion } from '../components/account/DeletionSheet';
import EmptyState from '../components/EmptyState';
import Row from '../components/Row';
import Group from '../components/settings/Group';
import SkyPage from '../components/SkyPage';
import { signOut } from '../stores/session';

export default function SuspendedView() {
  const { t } = useTranslation();
  return (
    <SkyPage>
      <EmptyState icon="pause-outline" title={t('account.suspended.title')} message={t('account.suspended.message')} />
      <Group rows>
        <ContactRow />
        <Row icon="log-out-outline" label={t('settings.signOut')} onPress={signOut} />
        <Row danger icon="trash-outline" label={t('settings.deletion.row')} onPress={offerDeletion} />
      </Group>
    </SkyPage>
  );
}
