import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PageTheme, useListPageThemesQuery, useUpdateVehicleMutation } from '@/api';
import {
  CheckRow,
  LockedFeature,
  Panel,
  QueryState,
  Screen,
  Section,
  SkeletonRows,
  useOptimisticData,
} from '@/components';
import { VehicleScope, type VehicleScreenProps } from '@/features/vehicles';
import { useTranslation } from '@/locales';
import { radii, useTheme } from '@/theme';

import { ThemePreviews, ThemePreviewsSkeleton } from './ThemePreviews';

const SWATCH_SIZE = 32;

function ThemeSkeleton(): ReactElement {
  return (
    <>
      <ThemePreviewsSkeleton />
      <SkeletonRows count={6} leadingSize={SWATCH_SIZE} />
    </>
  );
}

function Swatch({ theme }: { theme: PageTheme }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.swatch,
        { backgroundColor: theme.backgroundColor, borderColor: colors.border },
      ]}
    >
      <View style={[styles.swatchHalf, { backgroundColor: theme.primaryColor }]} />
    </View>
  );
}

function VehicleThemes({ vehicle, vehicleQuery, frame }: VehicleScreenProps): ReactElement {
  const { t, language } = useTranslation();
  const themesQuery = useListPageThemesQuery({ vehicleId: vehicle.id, language });
  const { query, saveChange } = useOptimisticData(vehicleQuery);
  const [updateVehicle] = useUpdateVehicleMutation();
  const selectedId = (query.data ?? vehicle).themeId;

  function selectTheme(themeId: number): void {
    saveChange(
      (current) => ({ ...current, themeId }),
      () => updateVehicle({ vehicleId: vehicle.id, vehicleUpdate: { themeId } }).unwrap(),
    );
  }

  return (
    <Screen {...frame} onRefresh={themesQuery.refetch}>
      <QueryState query={themesQuery} skeleton={<ThemeSkeleton />}>
        {({ items: themes }) => (
          <>
            <ThemePreviews theme={themes[selectedId]} />
            <Section footer={t('pageTheme.footer')}>
              <Panel role="radiogroup">
                {themes.map((theme) => (
                  <CheckRow
                    key={theme.id}
                    role="radio"
                    keepsLeading
                    leading={<Swatch theme={theme} />}
                    label={t(`pageTheme.names.${theme.name}`)}
                    checked={theme.id === selectedId}
                    onChange={() => selectTheme(theme.id)}
                  />
                ))}
              </Panel>
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function PageThemeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VehicleScope
      title={t('pageTheme.title')}
      feature="pageThemes"
      emptyMessage={t('pageTheme.pitch.message')}
      skeleton={<ThemeSkeleton />}
      lockedContent={
        <LockedFeature
          tier="ultimate"
          icon="palette"
          tileIcons={['traffic-cone', 'highway', 'flower', 'lightning-bolt']}
          title={t('pageTheme.pitch.title')}
          message={t('pageTheme.pitch.message')}
        />
      }
      renderScreen={(props) => <VehicleThemes {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'flex-end',
    borderWidth: 1,
    borderRadius: radii.pill,
    overflow: 'hidden',
    transform: [{ rotate: '45deg' }],
  },
  swatchHalf: { flex: 1, width: '50%' },
});
