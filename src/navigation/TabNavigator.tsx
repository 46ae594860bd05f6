import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { DictionaryScreen } from '../screens/Dictionary/DictionaryScreen';
import { FavoritesScreen } from '../screens/Favorites/FavoritesScreen';
import { GuidesScreen } from '../screens/Guides/GuidesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TranslateScreen } from '../screens/Translate/TranslateScreen';
import type { TabParamList } from './routes';
import { createTabOptions, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Translate"
        component={TranslateScreen}
        options={createTabOptions(t('translate.title'), 'language')}
      />
      <Tab.Screen
        name="Dictionary"
        component={DictionaryScreen}
        options={createTabOptions(t('dictionary.title'), 'book')}
      />
      <Tab.Screen
        name="Guides"
        component={GuidesScreen}
        options={createTabOptions(t('guides.title'), 'people')}
      />
      <Tab.Screen
        name="Favorites"
        component={FavoritesScreen}
        options={createTabOptions(t('favorites.title'), 'star')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), 'settings')}
      />
    </Tab.Navigator>
  );
}
