import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components';
import { useTranslation } from '@/locales';
import { radii, spacing, useTheme } from '@/theme';

import { StickerArtwork, type StickerArtworkProps } from './StickerArtwork';

const PREVIEW_HEIGHT = 232;

interface StickerPreviewProps extends StickerArtworkProps {
  /** The label's text, for screen readers. */
  label?: string;
  height?: number;
}

export function StickerPreview({
  label,
  height = PREVIEW_HEIGHT,
  ...props
}: StickerPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const description = [
    t('orders.design.preview'),
    t(`orders.template.${props.artwork.template}`),
    t(`vehicles.colour.${props.palette.background}`),
    label,
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={description.filter(Boolean).join(', ')}
      style={[styles.stage, { height, backgroundColor: colors.fill }]}
    >
      <StickerArtwork {...props} />
    </View>
  );
}

export function StickerPreviewSkeleton(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.stage, { height: PREVIEW_HEIGHT, backgroundColor: colors.fill }]}>
      <Skeleton width={160} style={styles.skeletonSticker}>
        <Skeleton width={104} height={14} />
        <Skeleton width={104} height={104} radius={radii.tile} />
        <Skeleton width={72} height={10} />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { padding: spacing.lg, borderRadius: radii.card },
  skeletonSticker: {
    flex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});
