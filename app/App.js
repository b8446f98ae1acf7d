import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { ReadexPro_700Bold } from '@expo-google-fonts/readex-pro/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from './components/keyboard';
import { COLUMN_WIDTH, FONTS, LOOKS } from './constants/look';
import { DirectionContext } from './hooks/useDirection';
import { LookContext } from './hooks/useLook';
import { useServerLink } from './hooks/useServerLink';
import { directionOf } from './locales';
import AppNavigator from './navigation/AppNavigator';
import { usePreferences } from './stores/preferences';
import { restoreApp } from './stores/startup';

const ON_WEB = Platform.OS === 'web';

// A browser shows text at once and swaps the font in. A phone has the files with it, and waits the moment they take.
const font = (file) => (ON_WEB ? { uri: file, display: FontDisplay.SWAP } : file);
const FONT_FILES = {
  [FONTS.regular]: font(ReadexPro_400Regular),
  [FONTS.semibold]: font(ReadexPro_600SemiBold),
  [FONTS.bold]: font(ReadexPro_700Bold),
};

SplashScreen.preventAutoHideAsync();

function useChosenLook() {
  const theme = usePreferences((preferences) => preferences.theme);
  const deviceTheme = useColorScheme() === 'dark' ? 'night' : 'day';
  return LOOKS[theme === 'system' ? deviceTheme : theme];
}

export default function App() {
  const look = useChosenLook();
  const direction = directionOf(useTranslation().i18n.language);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [restored, setRestored] = useState(false);
  useServerLink(restored);
  // Deferred, so that the location fix and the first requests are under way while the first screen is being built.
  const ready = useDeferredValue(restored && (ON_WEB || fontsLoaded || Boolean(fontError)));

  useEffect(() => {
    restoreApp().finally(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: look.colors.hairline }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <LookContext value={look}>
            <StatusBar style={look.night ? 'light' : 'dark'} />
            <View
              dir={direction}
              style={[styles.column, { backgroundColor: look.colors.ground }, !ON_WEB && { direction }]}
            >
              <DirectionContext value={direction}>
                <AppNavigator />
              </DirectionContext>
            </View>
          </LookContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', overflow: 'hidden' },
});
