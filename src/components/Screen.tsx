import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { colors } from '../theme';

interface ScreenProps {
  header?: ReactNode;
  /** A `ScreenScrollView`, or a list with the props from `useScrollContentProps`. */
  children: ReactNode;
}

export function Screen({ header, children }: ScreenProps) {
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <LinearGradient colors={[colors.background, colors.backgroundEnd]} style={styles.body}>
        {children}
      </LinearGradient>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
});
