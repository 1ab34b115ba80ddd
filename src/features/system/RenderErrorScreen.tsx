import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyCard } from '@/components';
import { LocaleProvider, useTranslation } from '@/locales';
import { selectAppearance, selectLanguageSetting, useAppSelector } from '@/store';
import { spacing, ThemeProvider, useTheme } from '@/theme';

function RenderErrorMessage({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[styles.content, { paddingVertical: insets.top + spacing.lg }]}
    >
      <EmptyCard
        icon="tow-truck"
        colour="red"
        tileIcons={['engine', 'car-battery', 'wrench', 'car-tire-alert']}
        title={t('system.renderError.title')}
        message={t('system.renderError.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
      />
    </ScrollView>
  );
}

/** Replaces the root layout, so it brings its own theme and language. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const appearance = useAppSelector(selectAppearance);
  const language = useAppSelector(selectLanguageSetting);

  // An error in the first render comes before the root layout hides the splash screen.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <LocaleProvider language={language}>
      <ThemeProvider appearance={appearance}>
        <RenderErrorMessage retry={retry} />
      </ThemeProvider>
    </LocaleProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
