import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonCard } from '@/components';
import { radii, spacing } from '@/theme';

import { QR_TILE_SIZE, VEHICLE_CARD_HEIGHT } from './VehicleCard';

export function VehicleCardSkeleton(): ReactElement {
  return (
    <SkeletonCard height={VEHICLE_CARD_HEIGHT}>
      <View style={styles.footer}>
        <View style={styles.lines}>
          <Skeleton width={110} height={16} />
          <Skeleton width={84} height={12} />
        </View>
        <Skeleton width={QR_TILE_SIZE} height={QR_TILE_SIZE} radius={radii.tile} />
      </View>
    </SkeletonCard>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  lines: { gap: spacing.sm },
});
