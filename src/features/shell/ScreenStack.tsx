import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { useTheme } from '@/theme';

/** A stack navigator whose screens draw their own headers. */
export function ScreenStack({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      {children}
    </Stack>
  );
}
