import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useHasLargeFont } from '../hooks/useHasLargeFont';
import { useServices } from '../services/ServicesContext';
import { useStores } from '../stores/StoresContext';
import { colors, createGlow, MAX_HEADER_FONT_SCALE, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;
const TONE_ICONS = { success: 'checkmark-circle', error: 'alert-circle' } as const;

/** Shows the toast store's current toast above the tab bar and the keyboard. */
export function ToastHost() {
  const { toast } = useStores();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const hasLargeFont = useHasLargeFont();
  const current = useStore(toast, (state) => state.current);

  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    if (current.tone) haptics.play(current.tone);
    const timer = setTimeout(toast.dismiss, current.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [current, haptics, toast]);

  const runAction = () => {
    toast.dismiss();
    current?.action?.onPress();
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {current && (
        <FadeIn
          style={[
            styles.toast,
            hasLargeFont && styles.stackedToast,
            { marginBottom: insets.bottom + sizes.tabBar + spacing.md },
          ]}
        >
          {current.tone && !hasLargeFont && (
            <Icon name={TONE_ICONS[current.tone]} color={colors[current.tone]} />
          )}
          <AppText variant="bodySmall" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.message}>
            {current.message}
          </AppText>
          {current.action && <Button variant="text" label={current.action.label} onPress={runAction} />}
        </FadeIn>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    ...createGlow('hero', colors.shadow),
  },
  stackedToast: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingRight: spacing.lg },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
});
