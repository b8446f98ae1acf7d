import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import SkyPage from '../components/SkyPage';
import { signOut } from '../stores/session';

export default function UnderAgeView() {
  const { t } = useTranslation();
  return (
    <SkyPage>
      <EmptyState
        icon="hand-left-outline"
        title={t('account.underAge.title')}
        message={t('account.underAge.message')}
        action={{ kind: 'soft', label: t('settings.signOut'), onPress: signOut }}
      />
    </SkyPage>
  );
}
