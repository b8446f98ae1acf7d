import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ConversationWatcher from '../components/inbox/ConversationWatcher';
import Layers from '../components/Layers';
import { useDirection } from '../hooks/useDirection';
import { useLook } from '../hooks/useLook';
import { hideFromAppSwitcher } from '../services/appSwitcher';
import { incomingLinks } from '../services/links';
import { closeOverlays } from '../stores/overlays';
import { stageOf, useSession } from '../stores/session';
import ConnectingView from '../views/ConnectingView';
import { showsConversationText } from './conversationRoutes';
import { navigationRef } from './navigationRef';
import { linkConfigFor, screensFor } from './screens';
import { screenLayout, stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator();

function onScreenShown() {
  closeOverlays();
  hideFromAppSwitcher(showsConversationText(navigationRef.getCurrentRoute()?.name));
}

export default function AppNavigator() {
  const { t } = useTranslation();
  const { night, colors } = useLook();
  const direction = useDirection();
  const stage = useSession(stageOf);
  const token = useSession((session) => session.token);

  const linking = useMemo(() => stage !== 'unknown' && { ...incomingLinks, config: linkConfigFor(stage) }, [stage]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: night, colors: { ...DefaultTheme.colors, background: colors.ground } }),
    [night, colors],
  );

  // The container reads the opening link once, so it waits until it is known which screens the link may lead to.
  if (stage === 'unknown') return <ConnectingView />;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      direction={direction}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={onScreenShown}
      onStateChange={onScreenShown}
    >
      <Layers>
        <Stack.Navigator screenOptions={stackOptions} screenLayout={screenLayout}>
          {/* A change of account or stage clears the history, shared screens included. */}
          <Stack.Group navigationKey={`${stage} ${token}`}>
            {screensFor(stage).map(({ name, getComponent, options, getId }) => (
              <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} getId={getId} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </Layers>
      {stage === 'active' && <ConversationWatcher key={token} />}
    </NavigationContainer>
  );
}
