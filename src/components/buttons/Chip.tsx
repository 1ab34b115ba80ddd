import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface ChipProps extends ScalePressableProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** Adds a chevron: the chip opens a picker. */
  dropdown?: boolean;
  /** No side padding, for one-letter labels such as weekdays. */
  round?: boolean;
}

export function Chip({
  label,
  selected = false,
  icon,
  dropdown,
  round,
  role = 'button',
  accessibilityLabel = label,
  style,
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = selected ? 'inverse' : 'icon';
  return (
    <ScalePressable
      role={role}
      aria-label={accessibilityLabel}
      {...(role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected })}
      style={[
        styles.chip,
        round && styles.round,
        { backgroundColor: selected ? colors.icon : colors.surface, borderColor: colors.border },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
      {dropdown && <Icon name="chevron-down" size={18} color={foreground} />}
    </ScalePressable>
  );
}

interface ChipRowProps {
  /** Wraps onto several lines. By default the row scrolls from screen edge to screen edge. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ wrap, children }: ChipRowProps): ReactElement {
  if (wrap) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
  },
  round: { paddingHorizontal: 0, borderRadius: radii.pill },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
