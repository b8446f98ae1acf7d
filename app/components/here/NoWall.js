import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/look';
import { useAction } from '../../hooks/useAction';
import { useTabBarSpace } from '../../hooks/useTabBarSpace';
import { t as translate } from '../../locales';
import { useOnline } from '../../services/network';
import { CAN_OPEN_SETTINGS, openAppSettings, openLocationSwitch } from '../../services/systemSettings';
import { checkAgain, useHere } from '../../stores/here';
import Button from '../Button';
import DemoButton from '../demo/DemoButton';
import SampleVisitButton from '../demo/SampleVisitButton';
import EmptyState from '../EmptyState';
import { askToConfirm } from '../sheets';
import SkyPage from '../SkyPage';

const STATES = {
  locating: { waits: true },
  weak: { icon: 'locate-outline' },
  none: { icon: 'cafe-outline' },
  offline: { icon: 'cloud-offline-outline' },
  noFix: { icon: 'compass-outline' },
  refused: { icon: 'alert-circle-outline' },
  ask: { icon: 'location-outline', labelKey: 'here.allow' },
  denied: { icon: 'lock-closed-outline', openSettings: openAppSettings },
  approximate: { icon: 'scan-outline', openSettings: openAppSettings },
  off: { icon: 'navigate-outline', openSettings: openLocationSwitch },
};
const NEEDS_SERVER = ['locating', 'none', 'refused'];

async function explainBrowserSettings() {
  const question = {
    title: translate('here.browser.title'),
    message: translate('here.browser.steps'),
    confirmLabel: translate('here.checkAgain'),
    danger: false,
  };
  if (await askToConfirm(question)) await checkAgain();
}

function stateOf({ status, weak }, online) {
  if (!online && NEEDS_SERVER.includes(status)) return 'offline';
  return weak ? 'weak' : status;
}

/** Here without a wall: why there is none, and the one thing that helps. */
export default function NoWall() {
  const { t } = useTranslation();
  const here = useHere();
  const state = stateOf(here, useOnline());
  const { icon, waits, labelKey = 'here.checkAgain', openSettings } = STATES[state];
  const check = useAction(checkAgain);
  const checking = { label: t(labelKey), busy: check.busy, onPress: check.run };
  const settings = {
    label: t('here.openSettings'),
    onPress: CAN_OPEN_SETTINGS ? openSettings : explainBrowserSettings,
  };
  return (
    <SkyPage corner={<DemoButton />} footSpace={useTabBarSpace()}>
      <EmptyState
        icon={icon}
        busy={waits}
        title={t(`here.${state}.title`)}
        message={state === 'refused' ? here.reason : t([`here.${state}.${Platform.OS}`, `here.${state}.message`])}
        action={!waits && (openSettings ? settings : checking)}
        style={styles.state}
      >
        {state !== 'offline' && <SampleVisitButton style={styles.second} />}
        {openSettings && <Button kind="plain" {...checking} />}
      </EmptyState>
    </SkyPage>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: SPACE.sm },
  second: { minWidth: 220, marginTop: SPACE.xs },
});
