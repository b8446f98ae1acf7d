import { useDemo } from './demo';
import { applyLanguage } from './language';
import { usePreferences } from './preferences';
import { restoreSession, useSession } from './session';
import { restoreWall } from './wall';

/** Everything that the first screen needs from the device. It makes no request. */
export async function restoreApp() {
  await Promise.all([usePreferences.persist.rehydrate(), useDemo.persist.rehydrate(), restoreSession()]);
  const { user } = useSession.getState();
  await Promise.all([applyLanguage(), user && restoreWall(user.id)]);
}
