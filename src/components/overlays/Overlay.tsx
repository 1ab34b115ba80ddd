import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { motion, useTheme } from '@/theme';

import { useOverlayStack } from './OverlayProvider';
import { useBackHandler } from '../layout/useBackHandler';

interface OverlayProps {
  onClose: () => void;
  children: ReactNode;
}

/** A scrim over the whole app. A tap on it, Android Back and the iOS escape gesture close it. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  // A notification can open another screen; the overlay then waits, with its input, for a return.
  const isFocused = useIsFocused();
  const isCovered = useOverlayStack(isFocused);
  useBackHandler(true, onClose);

  useEffect(() => {
    if (isFocused) void KeyboardController.dismiss();
  }, [isFocused]);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(motion.fabDuration)}
        exiting={FadeOut.duration(motion.fabDuration)}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isFocused && styles.hidden]}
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

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
