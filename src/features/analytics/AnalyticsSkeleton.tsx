import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel, Skeleton, SkeletonRows } from '@/components';
import { spacing } from '@/theme';

import { PLOT_HEIGHT } from './DayChart';

const BAR_PROPORTIONS = [0.3, 0.5, 0.2, 0.7, 0.4, 0.9, 0.6, 0.3, 0.5, 1, 0.4, 0.7, 0.2, 0.6, 0.8];

export function AnalyticsSkeleton(): ReactElement {
  return (
    <>
      <Panel padded style={styles.panel}>
        <Skeleton width={96} height={14} />
        <View style={styles.row}>
          {[0, 1].map((index) => (
            <View key={index} style={styles.total}>
              <Skeleton width={56} height={32} radius={spacing.sm} />
              <Skeleton width={80} height={14} />
            </View>
          ))}
        </View>
      </Panel>
      <Panel padded style={styles.panel}>
        <Skeleton width={110} height={16} />
        <Skeleton width={170} height={12} />
        <View style={styles.row}>
          {BAR_PROPORTIONS.map((proportion, index) => (
            <Skeleton key={index} height={proportion * PLOT_HEIGHT} radius={3} style={styles.bar} />
          ))}
        </View>
        <Skeleton width="60%" height={12} />
      </Panel>
      <SkeletonRows count={2} leadingSize={36} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  total: { flex: 1, gap: spacing.sm },
  bar: { flex: 1 },
});
