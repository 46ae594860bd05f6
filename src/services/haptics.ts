import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export type HapticEffect = 'selection' | 'action' | 'success' | 'error';

export interface Haptics {
  play: (effect: HapticEffect) => void;
}

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => impactAsync(ImpactFeedbackStyle.Light),
  action: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  play: (effect) => {
    // A phone without a vibration motor rejects, and the action that it accompanies still succeeds.
    EFFECTS[effect]().catch(() => undefined);
  },
};
