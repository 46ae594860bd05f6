import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import type { HapticEffect } from '../services/haptics';
import { useServices } from '../services/ServicesContext';
import { DISABLED_OPACITY, motion, sizes } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_DIMMING = 0.2;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  haptic?: HapticEffect;
  /** A full-width row shrinks less than a control. */
  feedback?: keyof typeof motion.pressedScale;
}

/** The base of everything tappable: a role, a 44-point target, press feedback and a haptic. */
export function Touchable({
  onPress,
  style,
  disabled,
  haptic = 'selection',
  feedback = 'control',
  ...props
}: TouchableProps) {
  const { haptics } = useServices();
  const pressProgress = useSharedValue(0);
  const scaleReduction = useReducedMotion() ? 0 : 1 - motion.pressedScale[feedback];
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - PRESSED_DIMMING * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      onPress={() => {
        haptics.play(haptic);
        onPress();
      }}
      style={[styles.target, style, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
