import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, motion, radii } from '../theme';

const MIN_OPACITY = 0.45;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. Label the group of blocks, not each block. */
export function Skeleton({ height, width = '100%', radius = radii.badge }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: motion.pulseMs }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceNeutralStrong },
        pulseStyle,
      ]}
    />
  );
}
