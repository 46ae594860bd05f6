import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, createGlow, radii, sizes } from '../theme';

const ICON_SIZE = 24;

/** The icons that have both a filled and an outline form. */
type TabIconName<Name = IconName> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={color} size={size} />
    ),
  };
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        const color = focused ? colors.accent : colors.textMuted;
        const selectTab = () => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!focused) navigation.navigate(route.name, route.params);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            // Five labels cannot grow side by side; iOS enlarges the one under a long press instead.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={styles.icon}>
              {focused && <View style={styles.halo} />}
              {tabBarIcon?.({ focused, color, size: ICON_SIZE })}
            </View>
            <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
    ...createGlow('tabBar'),
  },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 3 },
  icon: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
    ...createGlow('avatar'),
  },
});
