import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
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
  height: number;
  radius?: number;
}

export function Skeleton({ width, height, radius = radii.card }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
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
  /** 44 for rows that start with a disc, 22 for rows that start with an icon. */
  leadingSize?: number;
}

export function SkeletonRows({ count = 4, leadingSize = 44 }: SkeletonRowsProps): ReactElement {
  return (
    <Panel>
      {Array.from({ length: count }, (_, index) => (
        <PanelRow key={index}>
          <Skeleton width={leadingSize} height={leadingSize} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '45%' : '60%'} height={14} />
            <Skeleton width={index % 2 ? '70%' : '40%'} height={12} />
          </View>
        </PanelRow>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
