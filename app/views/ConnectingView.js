import Loading from '../components/Loading';
import { useFetched } from '../hooks/useFetched';
import { refreshAccount } from '../stores/session';

/** For a stored sign-in whose account this device does not remember. */
export default function ConnectingView() {
  const { refusal, reload } = useFetched(refreshAccount);
  return <Loading fills refusal={refusal} onRetry={reload} />;
}
