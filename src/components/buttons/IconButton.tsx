import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, radii, sizes, spacing, useTheme } from '@/theme';

import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import type { ColorProp } from '../primitives/foreground';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps extends ScalePressableProps {
  icon: IconName;
  /** Read by screen readers. Include `badgeCount` in it. */
  label: string;
  badgeCount?: number;
  /** 'plain' has no disc, for use inside cards and rows. */
  variant?: 'round' | 'plain';
  color?: ColorProp;
}

export function IconButton({
  icon,
  label,
  badgeCount = 0,
  variant = 'round',
  color,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const discStyle = { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };
  return (
    <ScalePressable
      aria-label={label}
      style={[styles.button, variant === 'round' && discStyle, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color={fixedColors.white} maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.red,
  },
});
