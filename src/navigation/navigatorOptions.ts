import { DarkTheme, type Theme } from '@react-navigation/native';
import type { StackCardStyleInterpolator, StackNavigationOptions } from '@react-navigation/stack';

import { colors } from '../theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  },
};

const interpolateSheetStyle: StackCardStyleInterpolator = ({ current: { progress }, layouts }) => ({
  cardStyle: {
    transform: [
      { translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [layouts.screen.height, 0] }) },
    ],
  },
  overlayStyle: { backgroundColor: colors.scrim, opacity: progress },
});

export function createStackOptions(
  isMotionReduced: boolean,
): Record<'page' | 'sheet', StackNavigationOptions> {
  return {
    page: { headerShown: false, cardStyle: { flex: 1 }, animation: isMotionReduced ? 'none' : 'default' },
    sheet: {
      presentation: 'transparentModal',
      animation: isMotionReduced ? 'none' : 'slide_from_bottom',
      cardOverlayEnabled: true,
      cardStyleInterpolator: interpolateSheetStyle,
      // `Sheet` handles the drag on its header, so that its content can scroll.
      gestureEnabled: false,
    },
  };
}
