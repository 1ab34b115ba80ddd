import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StickerBackground, StickerPalette } from '@/api';
import { ChipRow, haptics, Icon, ScalePressable, Section } from '@/components';
import { useTranslation } from '@/locales';
import { radii, sizes, useTheme } from '@/theme';

export function BackgroundPicker({ palettes }: { palettes: StickerPalette[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [{ value }, , { setValue }] = useField<StickerBackground>('background');
  const title = t('orders.design.background');
  return (
    <Section title={`${title} · ${t(`vehicles.colour.${value}`)}`}>
      <View role="radiogroup" aria-label={title}>
        <ChipRow>
          {palettes.map(({ background, colours }) => (
            <ScalePressable
              key={background}
              role="radio"
              aria-label={t(`vehicles.colour.${background}`)}
              aria-checked={background === value}
              onPress={() => {
                haptics.select();
                void setValue(background);
              }}
              style={[
                styles.swatch,
                { backgroundColor: colours.background, borderColor: colors.control },
              ]}
            >
              {background === value && <Icon name="check-bold" color={colours.onBackground} />}
            </ScalePressable>
          ))}
        </ChipRow>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
