import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Returns the gutters, bottom inset and keyboard behavior of a screen's ScrollView or list. */
export function useScrollContentProps() {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      gap: spacing.md,
      paddingTop: spacing.lg,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.section + (hasTabBar ? 0 : insets.bottom),
    },
  } as const;
}
