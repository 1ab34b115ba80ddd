import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useTranslation } from '@/locales';
import { motion, radii, spacing, useTheme } from '@/theme';

import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Button } from '../buttons/Button';
import type { IconName } from '../primitives/Icon';
import { IconDisc } from '../primitives/IconDisc';
import { Decoration, FixedArea } from '../primitives/largeText';
import { Text } from '../primitives/Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and blocks dismissal. */
  loading?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
  /** Below the message. Inputs belong in a Sheet, which avoids the keyboard. */
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  icon = destructive ? 'alert-outline' : 'help-circle-outline',
  loading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!visible) return null;
  return (
    <Overlay onClose={() => !loading && onCancel()}>
      <View style={styles.centre}>
        <Animated.View
          role="alertdialog"
          aria-label={title}
          entering={FadeInDown.duration(motion.overlayDuration)}
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <FixedArea>
            <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
              <Decoration>
                <IconDisc icon={icon} size={52} color={destructive ? 'error' : 'icon'} />
              </Decoration>
              <OverlayTitle>{title}</OverlayTitle>
              <Text color="textSecondary">{message}</Text>
              {children}
            </ScrollView>
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              disabled={loading}
              onPress={onCancel}
            />
          </FixedArea>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    width: '92%',
    maxWidth: 344,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.md, paddingBottom: spacing.lg },
});
