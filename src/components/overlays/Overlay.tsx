import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { motion, useTheme } from '@/theme';

import { useModalOverlay } from './OverlayProvider';

interface OverlayProps {
  onClose: () => void;
  children: ReactNode;
}

/** A scrim over the whole app. A tap on it, Android Back and the iOS escape gesture close it. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useModalOverlay(true);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(motion.fabDuration)}
        exiting={FadeOut.duration(motion.fabDuration)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          accessible={false}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </Animated.View>
    </Portal>
  );
}
