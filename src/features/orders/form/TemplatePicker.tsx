import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Artwork, LabelPreview, StickerPalette, StickerTemplate } from '@/api';
import { haptics, ScalePressable, Section, Text } from '@/components';
import { useTranslation } from '@/locales';
import { radii, spacing, useTheme } from '@/theme';

import { StickerArtwork } from '../artwork/StickerArtwork';

/** Below this width, in dp at the normal font size, four names do not fit side by side. */
const MIN_SINGLE_ROW_WIDTH = 280;

interface TemplatePickerProps {
  artworks: Artwork[];
  palette: StickerPalette;
  labelLayers: LabelPreview['layers'] | undefined;
}

export function TemplatePicker({
  artworks,
  palette,
  labelLayers,
}: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [{ value }, , { setValue }] = useField<StickerTemplate>('template');
  const flexBasis = width / fontScale < MIN_SINGLE_ROW_WIDTH ? '40%' : '20%';
  const selectedArtwork = artworks.find(({ template }) => template === value);
  const size = t('orders.design.size', {
    width: selectedArtwork?.width ?? 0,
    height: selectedArtwork?.height ?? 0,
  });

  return (
    <Section title={`${t('orders.design.template')} · ${size}`}>
      <View role="radiogroup" aria-label={t('orders.design.template')} style={styles.row}>
        {artworks.map((artwork) => {
          const isSelected = artwork === selectedArtwork;
          const name = t(`orders.template.${artwork.template}`);
          const borderColor = isSelected ? colors.primary : colors.border;
          return (
            <ScalePressable
              key={artwork.template}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => {
                haptics.select();
                void setValue(artwork.template);
              }}
              style={[styles.tile, { flexBasis, borderColor, backgroundColor: colors.surface }]}
            >
              <View style={styles.thumbnail}>
                <StickerArtwork
                  artwork={artwork}
                  palette={palette}
                  labelLayer={labelLayers?.[artwork.template]}
                />
              </View>
              <Text variant="badge" align="center" color={isSelected ? 'primary' : 'text'}>
                {name}
              </Text>
            </ScalePressable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  thumbnail: { height: 56, marginHorizontal: spacing.xs },
});
