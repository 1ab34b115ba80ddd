import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { fixedColors, type Gradient, radii, shadows, spacing } from '@/theme';

import { ForegroundContext } from '../primitives/foreground';

interface GradientCardProps extends ViewProps {
  gradient: Gradient;
}

/** Text and icons inside take the gradient's foreground colour. */
export function GradientCard({
  gradient,
  style,
  children,
  ...props
}: GradientCardProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...props}>
      <LinearGradient
        colors={gradient.stops}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.background}
      />
      <ForegroundContext value={gradient.foreground}>{children}</ForegroundContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, boxShadow: shadows.card },
  background: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: fixedColors.cardBorder,
  },
});
