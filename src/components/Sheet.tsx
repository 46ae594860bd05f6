import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, MAX_HEADER_FONT_SCALE, motion, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const DRAG_THRESHOLD = 8;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** The body of a route in the navigator's sheet group. Every way of closing it goes back in the stack. */
export function Sheet({ title, subtitle, children }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const close = () => {
    // A second tap during the closing animation must not also leave the screen below.
    if (navigation.isFocused()) navigation.goBack();
  };
  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_THRESHOLD,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(close);
      dragOffset.set(withSpring(0, motion.spring));
    },
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={close}
        style={[styles.backdrop, { minHeight: insets.top + spacing.md }]}
      />
      <Animated.View aria-modal onAccessibilityEscape={close} style={[styles.panel, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                  {title}
                </AppText>
                {subtitle && (
                  <AppText
                    variant="caption"
                    color={colors.textMuted}
                    maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                  >
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={close} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xxs, paddingHorizontal: spacing.gutter },
});
