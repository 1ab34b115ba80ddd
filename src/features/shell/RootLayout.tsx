import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayProvider } from '@/components';
import { LocaleProvider } from '@/locales';
import { selectAppearance, selectLanguageSetting, useAppSelector, useIsRehydrated } from '@/store';
import { fontAssets, ThemeProvider } from '@/theme';

import { RootNavigator } from './RootNavigator';

export function RootLayout(): ReactElement | null {
  const appearance = useAppSelector(selectAppearance);
  const language = useAppSelector(selectLanguageSetting);
  const isRehydrated = useIsRehydrated();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isRehydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LocaleProvider language={language}>
          <ThemeProvider appearance={appearance}>
            <OverlayProvider>
              <RootNavigator />
            </OverlayProvider>
          </ThemeProvider>
        </LocaleProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
