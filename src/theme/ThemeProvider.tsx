import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { type Colors, darkColors, lightColors } from './colors';
import { motion } from './metrics';
import { fonts } from './typography';

export type Appearance = 'system' | 'light' | 'dark';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const lightTheme: Theme = { colors: lightColors, isDark: false };
const darkTheme: Theme = { colors: darkColors, isDark: true };

/** Paper multiplies this duration by `animation.scale`. */
const PAPER_DIALOG_DURATION = 220;

const ThemeContext = createContext(lightTheme);

function createPaperTheme({ colors, isDark }: Theme, isMotionReduced: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : motion.overlayDuration / PAPER_DIALOG_DURATION },
    colors: { ...baseTheme.colors, primary: colors.primary, backdrop: colors.scrim },
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  };
}

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );

  useEffect(() => {
    // The root view shows behind screen transitions and the keyboard.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
