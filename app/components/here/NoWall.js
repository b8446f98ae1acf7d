import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/look';
import { useAction } from '../../hooks/useAction';
import { useNoWall } from '../../hooks/useNoWall';
import { useTabBarSpace } from '../../hooks/useTabBarSpace';
import { t as translate } from '../../locales';
import { CAN_OPEN_SETTINGS, openAppSettings, openLocationSwitch } from '../../services/systemSettings';
import { checkAgain } from '../../stores/here';
import Button from '../Button';
import DemoButton from '../demo/DemoButton';
import SampleVisitButton from '../demo/SampleVisitButton';
import EmptyState from '../EmptyState';
import { askToConfirm } from '../sheets';
import SkyPage from '../SkyPage';

const SETTINGS = { denied: openAppSettings, approximate: openAppSettings, off: openLocationSwitch };

async function explainBrowserSettings() {
  const question = {
    title: translate('here.browser.title'),
    message: translate('here.browser.steps'),
    confirmLabel: translate('here.checkAgain'),
    danger: false,
  };
  if (await askToConfirm(question)) await checkAgain();
}

/** Here without a wall: why there is none, and the one thing that helps. */
export default function NoWall() {
  const { t } = useTranslation();
  const { state, ...why } = useNoWall();
  const openSettings = SETTINGS[state];
  const check = useAction(checkAgain);
  const checking = {
    label: t(state === 'ask' ? 'here.allow' : 'here.checkAgain'),
    busy: check.busy,
    onPress: check.run,
  };
  const settings = {
    label: t('here.openSettings'),
    onPress: CAN_OPEN_SETTINGS ? openSettings : explainBrowserSettings,
  };
  return (
    <SkyPage corner={<DemoButton />} footSpace={useTabBarSpace()}>
      <EmptyState {...why} action={!why.busy && (openSettings ? settings : checking)} style={styles.state}>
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
