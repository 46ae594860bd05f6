import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion, spacing } from '../theme';

/** A view that fades and rises into place when it mounts. */
export function FadeIn({ style, ...props }: ViewProps) {
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: spacing.sm * (1 - progress.get()) }],
  }));
  useEffect(() => progress.set(withTiming(1, { duration: motion.fadeMs })), [progress]);
  return <Animated.View {...props} style={[style, fadeStyle]} />;
}
