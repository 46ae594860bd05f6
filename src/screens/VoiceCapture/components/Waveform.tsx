import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MAX_BAR_HEIGHT, MIN_BAR_HEIGHT, styles } from '../styles/Waveform.styles';

const TRANSITION_MS = 80;

function Bar({ level }: { level: number }) {
  const height = MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height, { duration: TRANSITION_MS }) }));
  return <Animated.View style={[styles.bar, heightStyle]} />;
}

/** One bar for each of `levels`, which range from 0 to 1. */
export function Waveform({ levels }: { levels: readonly number[] }) {
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <Bar key={index} level={level} />
      ))}
    </View>
  );
}
