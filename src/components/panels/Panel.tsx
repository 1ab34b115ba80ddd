import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/theme';

interface PanelProps extends ViewProps {
  /** Pads free content. Rows bring their own padding. */
  padded?: boolean;
}

/** The rounded surface that joins rows and fields. */
export function Panel({ padded, style, ...props }: PanelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.panel,
        padded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...props}
    />
  );
}

interface PanelSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list. Consecutive slices look like a single Panel. */
export function PanelSlice({ isFirst, isLast, children }: PanelSliceProps): ReactElement {
  return (
    <Panel style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>{children}</Panel>
  );
}

export interface PanelRowProps extends Omit<PressableProps, 'children' | 'style'> {
  style?: ViewProps['style'];
  children: ReactNode;
}

/**
 * The base of every row; pressable when it has `onPress`. Each row draws a hairline just above
 * itself and the Panel clips the first one, so rows may be conditional or nested in fragments.
 */
export function PanelRow({ style, children, ...props }: PanelRowProps): ReactElement {
  const { colors } = useTheme();
  const divider = <View style={[styles.divider, { backgroundColor: colors.border }]} />;
  if (!props.onPress) {
    return (
      <View {...(props as ViewProps)} style={[styles.row, style]}>
        {divider}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.fill },
        props.disabled && !props['aria-busy'] && styles.disabled,
        style,
      ]}
    >
      {divider}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  openTop: { paddingTop: 1, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  divider: { position: 'absolute', top: -1, left: spacing.lg, right: spacing.lg, height: 1 },
  disabled: { opacity: 0.5 },
});
