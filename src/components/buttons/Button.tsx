import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, sizes, spacing, useTheme } from '@/theme';

import { ScalePressable } from './ScalePressable';
import { Icon, type IconName } from '../primitives/Icon';
import { Decoration } from '../primitives/largeText';
import { Text } from '../primitives/Text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANTS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'icon', background: 'surface' },
  destructive: { foreground: 'inverse', background: 'error' },
  text: { foreground: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** 44 dp high with a smaller label, for use inside rows and banners. */
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        background && { backgroundColor: colors[background] },
        variant === 'secondary' && { borderWidth: 1, borderColor: colors.border },
        style,
      ]}
    >
      {/* The hidden label keeps the button's size while the spinner shows. */}
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && (
          <Decoration>
            <Icon name={icon} size={20} color={foreground} />
          </Decoration>
        )}
        <Text
          variant={compact ? 'label' : 'bodyMedium'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {loading && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
