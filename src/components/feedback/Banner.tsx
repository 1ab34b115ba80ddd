import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/locales';
import { type ColorName, spacing } from '@/theme';

import { Button, type ButtonProps } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Panel } from '../panels/Panel';
import { Icon, type IconName } from '../primitives/Icon';
import { Decoration } from '../primitives/largeText';
import { Text } from '../primitives/Text';

type BannerTone = 'info' | 'success' | 'warning' | 'error';

const TONES: Record<BannerTone, { icon: IconName; color: ColorName }> = {
  info: { icon: 'information-outline', color: 'primary' },
  success: { icon: 'check-circle-outline', color: 'success' },
  warning: { icon: 'alert-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'error' },
};

interface BannerProps {
  message: string;
  title?: string;
  /** An error banner is announced when it appears. */
  tone?: BannerTone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'loading'>;
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const isError = tone === 'error';

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <Panel style={styles.banner}>
      <Decoration>
        <View style={[styles.icon, Boolean(action ?? title) && styles.topIcon]}>
          <Icon name={icon} color={TONES[tone].color} />
        </View>
      </Decoration>
      <View style={[styles.body, !onDismiss && styles.bodyWithoutDismiss]}>
        <View accessible role={isError ? 'alert' : undefined}>
          {title && <Text variant="bodyMedium">{title}</Text>}
          <Text variant="secondary" color={title ? 'textSecondary' : isError ? 'error' : 'text'}>
            {message}
          </Text>
        </View>
        {action && <Button {...action} variant="text" compact style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton icon="close" label={t('common.dismiss')} variant="plain" onPress={onDismiss} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  icon: { paddingRight: spacing.md },
  topIcon: { alignSelf: 'flex-start', paddingTop: spacing.md },
  body: { flex: 1, paddingVertical: spacing.md },
  bodyWithoutDismiss: { paddingRight: spacing.md },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.lg, marginBottom: -spacing.sm },
});
