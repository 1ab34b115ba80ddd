import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel, Skeleton } from '@/components';
import { radii, spacing } from '@/theme';

import { QR_TILE_SIZE, VEHICLE_CARD_HEIGHT } from '../shared/VehicleCard';

export function VehicleCardSkeleton(): ReactElement {
  return (
    <Panel padded style={styles.card}>
      <View style={styles.header}>
        <Skeleton width={40} height={40} radius={radii.pill} />
        <Skeleton width="45%" height={20} />
      </View>
      <View style={styles.footer}>
        <View style={styles.lines}>
          <Skeleton width={110} height={16} />
          <Skeleton width={84} height={12} />
        </View>
        <Skeleton width={QR_TILE_SIZE} height={QR_TILE_SIZE} radius={radii.tile} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { height: VEHICLE_CARD_HEIGHT, justifyContent: 'space-between' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  footer: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  lines: { gap: spacing.sm },
});
