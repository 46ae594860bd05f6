import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../theme';
import { MAX_RING_SCALE, styles } from '../styles/StopButton.styles';

const RING_PERIOD_MS = 1600;

function Ring({ delayMs }: { delayMs: number }) {
  const progress = useSharedValue(0);
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + (MAX_RING_SCALE - 1) * progress.get() }],
  }));
  useEffect(
    () => progress.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: RING_PERIOD_MS }), -1))),
    [delayMs, progress],
  );
  return <Animated.View style={[styles.ring, ringStyle]} />;
}

interface StopButtonProps {
  status: 'starting' | 'listening' | 'stopping';
  onPress: () => void;
}

/** An accent microphone that turns into a red stop button while the microphone is open. */
export function StopButton({ status, onPress }: StopButtonProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const isListening = status === 'listening';

  return (
    <View style={styles.container}>
      {isListening && <View style={styles.halo} />}
      {isListening &&
        !isMotionReduced &&
        [0, RING_PERIOD_MS / 2].map((delayMs) => <Ring key={delayMs} delayMs={delayMs} />)}
      <Touchable
        aria-label={t('voice.stop')}
        haptic="action"
        disabled={!isListening}
        onPress={onPress}
        style={[styles.disc, isListening && styles.listeningDisc]}
      >
        {status === 'starting' && <Icon name="mic" size={34} color={colors.textOnAccent} />}
        {isListening && <Icon name="stop" size={30} color={colors.text} />}
        {status === 'stopping' && <ActivityIndicator color={colors.textOnAccent} />}
      </Touchable>
    </View>
  );
}
