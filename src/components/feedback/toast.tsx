import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { getErrorMessage } from '@/api';
import { useIsOnline } from '@/store';
import { motion, radii, shadows, sizes, spacing, useTheme } from '@/theme';

import { haptics } from './haptics';
import { Icon, type IconName } from '../primitives/Icon';
import { FixedArea } from '../primitives/largeText';
import { Text } from '../primitives/Text';

type ToastTone = 'success' | 'error' | 'info';

const TOAST_ICONS: Record<ToastTone, IconName> = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
};

/** Shows and announces `message`. The success and error tones also play their haptic. */
export function showToast(
  message: string,
  tone: ToastTone = 'success',
  onPress?: () => void,
): void {
  Toast.show({
    type: tone,
    text1: message,
    visibilityTime: tone === 'success' ? 3000 : 6000,
    onPress,
  });
  AccessibilityInfo.announceForAccessibility(message);
  if (tone !== 'info') haptics[tone]();
}

/** Shows the cause of a request's `error`, or `successMessage` if it has none. */
export function showResultToast(error: unknown, successMessage: string): void {
  if (error) showToast(getErrorMessage(error), 'error');
  else showToast(successMessage);
}

function ToastCard({ type, text1, isVisible, onPress }: ToastConfigParams<unknown>): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="alert"
      aria-hidden={!isVisible}
      onPress={() => {
        Toast.hide();
        onPress();
      }}
      style={[styles.card, { backgroundColor: type === 'error' ? colors.error : colors.text }]}
    >
      <Icon name={TOAST_ICONS[type as ToastTone]} color="inverse" />
      <Text variant="label" color="inverse" style={styles.message}>
        {text1}
      </Text>
    </Pressable>
  );
}

function renderToast(params: ToastConfigParams<unknown>): ReactElement | null {
  return params.text1 ? (
    <FixedArea>
      <ToastCard {...params} />
    </FixedArea>
  ) : null;
}

const toastConfig = { success: renderToast, error: renderToast, info: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const duration = useReducedMotion() ? 0 : motion.overlayDuration;
  return (
    <Toast
      config={toastConfig}
      // Below the header and the offline strip, so that the back button stays within reach.
      topOffset={insets.top + sizes.touchTarget + 2 * spacing.md + (isOnline ? 0 : spacing.xl)}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
