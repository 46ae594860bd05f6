import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useServices } from '../services/ServicesContext';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A list's `windowSize`, in viewport heights. Each row has gesture handlers, so the default of 21 is costly. */
export const SWIPEABLE_LIST_WINDOW_SIZE = 7;

const ACTION_WIDTH = 100;

function DeleteAction({ progress }: { progress: SharedValue<number> }) {
  // At rest the fill would show through the antialiased corners of the row.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <>
      <Animated.View style={[styles.actionFill, visibilityStyle]} />
      <View style={styles.action}>
        <Icon name="trash" size={24} color={colors.text} />
      </View>
    </>
  );
}

const renderDeleteAction = (progress: SharedValue<number>) => <DeleteAction progress={progress} />;

interface SwipeableRowProps {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Runs after a left swipe or the accessibility action, without confirmation, so it must offer Undo. */
  onDelete: () => void;
  /** A button beside the pressable area, where a screen reader can reach it. */
  trailing: ReactNode;
  children: ReactNode;
}

export function SwipeableRow({ label, onPress, onDelete, trailing, children }: SwipeableRowProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  return (
    <Swipeable
      renderRightActions={renderDeleteAction}
      rightThreshold={ACTION_WIDTH}
      // The row never claims a right swipe, which is the stack's back gesture on iOS.
      dragOffsetFromLeft={width}
      onSwipeableWillOpen={() => {
        haptics.play('action');
        onDelete();
      }}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      <Touchable
        feedback="row"
        aria-label={label}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
        onPress={onPress}
        style={styles.content}
      >
        {children}
      </Touchable>
      {trailing}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    gap: 2,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  actionFill: { position: 'absolute', inset: 0, backgroundColor: colors.errorFill },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
