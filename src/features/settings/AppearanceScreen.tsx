import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckRow, type IconName, Panel, Screen } from '@/components';
import { useTranslation } from '@/locales';
import { selectAppearance, setAppearance, useAppDispatch, useAppSelector } from '@/store';
import { type Appearance, darkColors, lightColors, useTheme } from '@/theme';

import { AppearancePreview } from './AppearancePreview';

const OPTIONS: { value: Appearance; icon: IconName }[] = [
  { value: 'system', icon: 'cellphone-cog' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
];

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  return (
    <Screen title={t('settings.appearance.title')}>
      <Panel padded aria-hidden style={styles.previews}>
        <AppearancePreview
          label={t('settings.appearance.light')}
          palette={lightColors}
          isActive={!isDark}
          onPress={() => dispatch(setAppearance('light'))}
        />
        <AppearancePreview
          label={t('settings.appearance.dark')}
          palette={darkColors}
          isActive={isDark}
          onPress={() => dispatch(setAppearance('dark'))}
        />
      </Panel>
      <Panel role="radiogroup">
        {OPTIONS.map(({ value, icon }) => (
          <CheckRow
            key={value}
            role="radio"
            icon={icon}
            label={t(`settings.appearance.${value}`)}
            checked={value === appearance}
            onChange={() => dispatch(setAppearance(value))}
          />
        ))}
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row' },
});
