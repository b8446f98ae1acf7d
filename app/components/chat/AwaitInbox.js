import { useTranslation } from 'react-i18next';
import { refreshInbox, useInbox } from '../../stores/inbox';
import Header from '../Header';
import Loading from '../Loading';

/** Holds a screen back until the inbox is known, as after a reload or a tapped notification. */
export default function AwaitInbox({ children }) {
  const { t } = useTranslation();
  const loaded = useInbox((inbox) => inbox.loaded);
  const failure = useInbox((inbox) => inbox.failure);
  if (loaded) return children;
  return (
    <>
      <Header leave="back" title={t('inbox.title')} />
      <Loading fills refusal={failure} onRetry={refreshInbox} />
    </>
  );
}
