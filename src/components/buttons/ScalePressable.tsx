import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface ScalePressableProps extends Omit<PressableProps, 'style'> {
  pressScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Shrinks while pressed. With reduced motion it dims instead. */
export function ScalePressable({
  pressScale = motion.pressScale,
  style,
  ...props
}: ScalePressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const restingOpacity = props.disabled && !props['aria-busy'] ? 0.45 : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - (isMotionReduced ? progress.get() * 0.3 : 0),
    transform: [{ scale: isMotionReduced ? 1 : 1 - progress.get() * (1 - pressScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => progress.set(withTiming(1, { duration: motion.pressDuration }))}
      onPressOut={() => progress.set(withSpring(0))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
