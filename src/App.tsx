import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from './locales/i18n';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { AppLoader } from './startup/AppLoader';
import { AppShell } from './startup/AppShell';

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <AppLoader>
                <AppShell />
              </AppLoader>
            </ErrorBoundary>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
