import { useTranslation } from 'react-i18next';
import { writeEmailTo } from '../../services/links';
import { useConfig } from '../../stores/config';
import { notify } from '../../stores/notice';
import Row from '../Row';

/** The operator's address, if the server names one. */
export default function ContactRow() {
  const { t } = useTranslation();
  const email = useConfig((config) => config.contactEmail);
  if (!email) return null;
  const write = async () => (await writeEmailTo(email)) || notify(t('settings.writeTo', { email }), { icon: 'mail' });
  return <Row icon="mail-outline" label={t('settings.contact')} detail={email} onPress={write} />;
}
