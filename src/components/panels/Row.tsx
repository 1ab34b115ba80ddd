import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { PanelRow, type PanelRowProps } from './Panel';
import { Badge } from '../feedback/Badge';
import { Icon, type IconName } from '../primitives/Icon';
import { Decoration, useHasLargeText } from '../primitives/largeText';
import { Text } from '../primitives/Text';

export interface RowProps extends Omit<PanelRowProps, 'children'> {
  label: string;
  description?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with a CategoryIcon. */
  leading?: ReactNode;
  /** Keeps `leading` with large text, which otherwise takes its space. */
  keepsLeading?: boolean;
  /** Secondary text at the end. */
  value?: string;
  /** A neutral badge at the end, such as a tier name. */
  badge?: string;
  /** At the end, and moves below the label when it does not fit. */
  accessory?: ReactNode;
  /** Fixed at the end: a chevron, a switch or an icon button. */
  trailing?: ReactNode;
  emphasis?: 'medium' | 'bold';
  destructive?: boolean;
  loading?: boolean;
  /** Below the description. */
  children?: ReactNode;
}

const LABEL_VARIANTS = { regular: 'body', medium: 'bodyMedium', bold: 'bodyBold' } as const;

export function Row({
  label,
  description,
  icon,
  leading,
  keepsLeading,
  value,
  badge,
  accessory,
  trailing,
  emphasis,
  destructive,
  loading = false,
  disabled,
  children,
  ...props
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const color = destructive ? 'error' : undefined;
  return (
    <PanelRow aria-busy={loading} disabled={disabled || loading} {...props}>
      {(keepsLeading || !hasLargeText) && (leading ?? (icon && <Icon name={icon} color={color} />))}
      <View style={styles.body}>
        <View style={[styles.labels, hasLargeText && styles.wideLabels]}>
          <Text variant={LABEL_VARIANTS[emphasis ?? 'regular']} color={color}>
            {label}
          </Text>
          {description && <Text variant="secondary">{description}</Text>}
          {children && <View style={styles.details}>{children}</View>}
        </View>
        {value && (
          <Text variant="secondary" style={styles.value}>
            {value}
          </Text>
        )}
        {badge && <Badge label={badge} />}
        {accessory}
      </View>
      {loading ? <ActivityIndicator color={colors.icon} /> : trailing}
    </PanelRow>
  );
}

export function LinkRow(props: RowProps): ReactElement {
  return (
    <Row
      trailing={
        <Decoration>
          <Icon name="chevron-right" />
        </Decoration>
      }
      {...props}
    />
  );
}

/** Shows an editable value, such as a time, in a pill. */
export function ValueRow({ value, ...props }: RowProps & { value: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      accessory={
        <View style={[styles.pill, { backgroundColor: colors.fill }]}>
          <Text variant="bodyMedium" color="textSecondary">
            {value}
          </Text>
        </View>
      }
      {...props}
    />
  );
}

interface TimelineRowProps extends Omit<RowProps, 'icon' | 'value'> {
  icon: IconName;
  time?: string;
  state?: 'done' | 'current' | 'pending' | 'failed';
}

const TIMELINE_COLORS = {
  done: 'icon',
  current: 'primary',
  pending: 'textSecondary',
  failed: 'error',
} as const;

export function TimelineRow({
  icon,
  time,
  state = 'done',
  ...props
}: TimelineRowProps): ReactElement {
  return (
    <Row
      accessible
      leading={
        <View style={state === 'pending' && styles.pendingIcon}>
          <Icon name={icon} color={TIMELINE_COLORS[state]} />
        </View>
      }
      emphasis={state === 'current' ? 'medium' : undefined}
      value={time}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: '52%', minWidth: 140 },
  wideLabels: { flexBasis: '100%' },
  details: { alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.xs },
  value: { flexShrink: 1 },
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: spacing.lg },
  pendingIcon: { opacity: 0.45 },
});
