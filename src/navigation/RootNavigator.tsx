import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '../screens/About/AboutScreen';
import { DialectPickerScreen } from '../screens/DialectPicker/DialectPickerScreen';
import { EntryScreen } from '../screens/Entry/EntryScreen';
import { FavoriteSnapshotScreen } from '../screens/Favorites/FavoriteSnapshotScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { GuideDetailScreen } from '../screens/GuideDetail/GuideDetailScreen';
import { LargeTextScreen } from '../screens/LargeText/LargeTextScreen';
import { MessageScreen } from '../screens/Message/MessageScreen';
import { PracticeScreen } from '../screens/Practice/PracticeScreen';
import { VoiceCaptureScreen } from '../screens/VoiceCapture/VoiceCaptureScreen';
import { createStackOptions, navigationTheme } from './navigatorOptions';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const options = createStackOptions(useReducedMotion());
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={options.page}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="GuideDetail" component={GuideDetailScreen} />
        <Stack.Screen name="Entry" component={EntryScreen} />
        <Stack.Screen name="LargeText" component={LargeTextScreen} />
        <Stack.Screen name="Message" component={MessageScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Group screenOptions={options.sheet}>
          <Stack.Screen name="DialectPicker" component={DialectPickerScreen} />
          <Stack.Screen name="VoiceCapture" component={VoiceCaptureScreen} />
          <Stack.Screen name="FavoriteSnapshot" component={FavoriteSnapshotScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
