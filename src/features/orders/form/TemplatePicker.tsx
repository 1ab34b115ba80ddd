import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Artwork, LabelPreview, StickerPalette, StickerTemplate } from '@/api';
import { haptics, ScalePressable, Section, Text } from '@/components';
import { useTranslation } from '@/locales';
import { radii, spacing, useTheme } from '@/theme';

import { StickerArtwork } from '../artwork/StickerArtwork';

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
  const [{ value }, , { setValue }] = useField<StickerTemplate>('template');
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
              style={[styles.tile, { borderColor, backgroundColor: colors.surface }]}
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
    // Four share a row, and a name that large text widens wraps the row instead of breaking.
    flexGrow: 1,
    minWidth: '22%',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  thumbnail: { width: 58, height: 56, alignSelf: 'center' },
});
