import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/locales';
import { spacing, useTheme } from '@/theme';

import { Illustration, type IllustrationProps } from './Illustration';
import { Button, type ButtonProps } from '../buttons/Button';
import { Badge } from '../feedback/Badge';
import { Panel } from '../panels/Panel';
import { Decoration } from '../primitives/largeText';
import { Text } from '../primitives/Text';

interface EmptyCardProps extends Omit<IllustrationProps, 'children'> {
  title: string;
  message: string;
  action?: ButtonProps;
  /** Above the title. */
  badge?: ReactNode;
  /** Replaces the disc on the illustration's centre card. */
  artwork?: ReactNode;
  /** Below the action. */
  children?: ReactNode;
}

export function EmptyCard({
  title,
  message,
  action,
  badge,
  artwork,
  children,
  ...illustration
}: EmptyCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Panel>
      <View style={styles.top}>
        <View style={styles.heading}>
          {badge}
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
        </View>
        <Decoration>
          <Illustration {...illustration}>{artwork}</Illustration>
        </Decoration>
      </View>
      <View style={[styles.bottom, { backgroundColor: colors.fill }]}>
        <Text>{message}</Text>
        {action && <Button {...action} />}
        {children}
      </View>
    </Panel>
  );
}

interface LockedFeatureProps extends Omit<EmptyCardProps, 'action' | 'badge'> {
  /** The lowest tier with the feature. Display only: entitlements decide access. */
  tier: 'premium' | 'ultimate' | 'business';
}

/** Stands in for a screen's content when the plan lacks the feature. */
export function LockedFeature({ tier, ...props }: LockedFeatureProps): ReactElement {
  const { t } = useTranslation();
  const label = t('common.locked.includedWith', { tier: t(`common.tier.${tier}`) });
  return (
    <EmptyCard
      colour="purple"
      badge={<Badge icon="lock-outline" label={label} />}
      action={{ label: t('common.seePlans'), onPress: () => router.push(`/plans?tier=${tier}`) }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.xl, padding: 20, paddingBottom: spacing.xxl },
  heading: { alignItems: 'flex-start', gap: spacing.sm },
  title: { alignSelf: 'stretch' },
  bottom: { gap: spacing.md, padding: 20, paddingTop: spacing.lg },
});
