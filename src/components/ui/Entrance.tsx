import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

interface EntranceProps {
  /** How far below its final position the content starts. */
  distance?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fades and lifts its content in. Reanimated skips the animation when the system asks for reduced motion. */
export function Entrance({ distance = 0, style, children }: EntranceProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
