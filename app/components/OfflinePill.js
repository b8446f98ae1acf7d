import { useTranslation } from 'react-i18next';
import { useOnline } from '../services/network';
import Pill from './Pill';

/** Takes the place of `children` in a tab's header while the server is out of reach. */
export default function OfflinePill({ children }) {
  const { t } = useTranslation();
  return useOnline() ? children : <Pill kind="urgent" icon="cloud-offline-outline" label={t('common.offline')} />;
}
