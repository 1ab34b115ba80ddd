import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { fixedColors, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

/** 'onCard' and 'onCardAlert' are white pills for gradient cards. */
export type BadgeTone =
  'neutral' | 'primary' | 'success' | 'warning' | 'error' | 'onCard' | 'onCardAlert';

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const [color, backgroundColor] = {
    neutral: [colors.textSecondary, colors.fill],
    primary: [colors.onPrimary, colors.primary],
    success: [colors.success, colors.fill],
    warning: [colors.warning, colors.fill],
    error: [colors.error, colors.fill],
    onCard: [fixedColors.ink, fixedColors.white],
    onCardAlert: [fixedColors.red, fixedColors.white],
  }[tone];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: spacing.lg,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
