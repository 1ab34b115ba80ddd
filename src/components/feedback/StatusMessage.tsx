import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Button, type ButtonProps } from '../buttons/Button';
import { Panel } from '../panels/Panel';
import type { IconName } from '../primitives/Icon';
import { IconDisc } from '../primitives/IconDisc';
import { useHasLargeText } from '../primitives/largeText';
import { Text } from '../primitives/Text';

interface StatusMessageProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A centred outcome: an error, a search without results, a confirmation. */
export function StatusMessage({
  icon,
  iconColor,
  title,
  message,
  action,
  children,
}: StatusMessageProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Panel style={[styles.panel, hasLargeText && styles.narrowPadding]}>
      <View style={styles.summary}>
        <IconDisc icon={icon} size={hasLargeText ? 44 : 72} color={iconColor} />
        <Text variant="heading" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.xl },
  narrowPadding: { padding: spacing.md },
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
  message: { alignSelf: 'stretch' },
});
