import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/locales';
import { radii, spacing, useTheme } from '@/theme';

import { Panel, PanelRow } from '../panels/Panel';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: ViewStyle;
  /** Further skeletons, which show darker on this one. */
  children?: ReactNode;
}

export function Skeleton({
  width,
  height,
  radius = radii.card,
  style,
  children,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]}>
      {children}
    </View>
  );
}

/** Pulses its skeletons together and presents them to screen readers as one "Loading". */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={[styles.group, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonRowsProps {
  count?: number;
  /** 44 for rows that start with a disc, 22 for rows that start with an icon, 0 for fields. */
  leadingSize?: number;
}

export function SkeletonRows({ count = 4, leadingSize = 44 }: SkeletonRowsProps): ReactElement {
  return (
    <Panel>
      {Array.from({ length: count }, (_, index) => (
        <PanelRow key={index}>
          {leadingSize > 0 && (
            <Skeleton width={leadingSize} height={leadingSize} radius={radii.pill} />
          )}
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '45%' : '60%'} height={14} />
            <Skeleton width={index % 2 ? '70%' : '40%'} height={12} />
          </View>
        </PanelRow>
      ))}
    </Panel>
  );
}

interface SkeletonCardProps {
  height: number;
  /** Below the card's disc and title. */
  children?: ReactNode;
}

export function SkeletonCard({ height, children }: SkeletonCardProps): ReactElement {
  return (
    <Panel padded style={[styles.card, { minHeight: height }]}>
      <View style={styles.cardHeader}>
        <Skeleton width={40} height={40} radius={radii.pill} />
        <Skeleton width="45%" height={20} />
      </View>
      {children ?? <Skeleton width="70%" height={14} />}
    </Panel>
  );
}

/** A small card: a disc, then two lines at the bottom. */
export function SkeletonTile({ height }: { height: number }): ReactElement {
  return (
    <Panel padded style={[styles.card, { height }]}>
      <Skeleton width={32} height={32} radius={radii.pill} />
      <View style={styles.tileLines}>
        <Skeleton width="70%" height={14} />
        <Skeleton width="50%" height={12} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  card: { justifyContent: 'space-between' },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  tileLines: { gap: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});
