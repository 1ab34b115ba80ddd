import { useField } from 'formik';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Vehicle } from '@/api';
import { Button, haptics, Panel, ScalePressable, SelectField, Sheet, Text } from '@/components';
import { useTranslation } from '@/locales';
import { type GradientName, gradients, radii, spacing, useTheme } from '@/theme';

import { VehicleDisc } from '../common/VehicleDisc';

const COLOURS = Object.keys(gradients) as GradientName[];

export function ColourField(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [{ value }, , helpers] = useField<Vehicle['colour']>('colour');
  const [isOpen, setIsOpen] = useState(false);

  function selectColour(colour: Vehicle['colour']): void {
    haptics.select();
    setIsOpen(false);
    void helpers.setValue(colour, false);
  }

  return (
    <>
      <SelectField
        label={t('vehicles.form.colour')}
        text={value ? t(`vehicles.colour.${value}`) : undefined}
        placeholder={t('vehicles.form.optional')}
        trailing={value && <VehicleDisc colour={value} size={32} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('vehicles.form.colour')} onClose={() => setIsOpen(false)}>
        <Panel role="radiogroup" style={styles.grid}>
          {COLOURS.map((colour) => (
            <ScalePressable
              key={colour}
              role="radio"
              aria-label={t(`vehicles.colour.${colour}`)}
              aria-checked={colour === value}
              onPress={() => selectColour(colour)}
              style={[styles.swatch, colour === value && { backgroundColor: colors.fill }]}
            >
              <VehicleDisc
                colour={colour}
                size={48}
                icon={colour === value ? 'check' : undefined}
              />
              <Text variant="badge" align="center" maxFontSizeMultiplier={1.3}>
                {t(`vehicles.colour.${colour}`)}
              </Text>
            </ScalePressable>
          ))}
        </Panel>
        {value && (
          <Button
            label={t('vehicles.form.clearColour')}
            variant="secondary"
            onPress={() => selectColour(null)}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  swatch: {
    width: '25%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
});
