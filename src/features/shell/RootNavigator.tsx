import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { selectIsSignedIn, useAppSelector } from '@/store';
import { useTheme } from '@/theme';

import { ScreenStack } from './ScreenStack';

export function RootNavigator(): ReactElement {
  const { isDark } = useTheme();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScreenStack>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(public)" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </ScreenStack>
    </>
  );
}
