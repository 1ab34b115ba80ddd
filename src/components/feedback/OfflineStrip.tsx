import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/locales';
import { useIsOnline } from '@/store';
import { spacing, useTheme } from '@/theme';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const RESTORED_DURATION = 2000;

export function OfflineStrip(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [isVisible, setIsVisible] = useState(false);
  const label = t(isOnline ? 'common.connection.restored' : 'common.connection.offline');

  if (!isOnline && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (!isOnline || !isVisible) return;
    const timer = setTimeout(() => setIsVisible(false), RESTORED_DURATION);
    return () => clearTimeout(timer);
  }, [isOnline, isVisible]);

  useEffect(() => {
    if (isVisible && isFocused) AccessibilityInfo.announceForAccessibility(label);
  }, [isVisible, isFocused, label]);

  if (!isVisible) return null;
  return (
    <View
      style={[styles.strip, { backgroundColor: isOnline ? colors.success : colors.textSecondary }]}
    >
      <Icon name={isOnline ? 'wifi' : 'wifi-off'} size={14} color="inverse" />
      <Text variant="badge" color="inverse">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
});
