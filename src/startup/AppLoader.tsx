import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { iconFontAssets } from '../components/Icon';
import { useServices } from '../services/ServicesContext';
import { createStores } from '../stores/createStores';
import { StoresContext } from '../stores/StoresContext';
import { fontAssets } from '../theme';

/** Creates the stores, and keeps the splash screen up until their data and the fonts are loaded. */
export function AppLoader({ children }: { children: ReactNode }) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [stores] = useState(() => createStores(services));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void Promise.all([loadAsync({ ...fontAssets, ...iconFontAssets }), stores.persistence.load()])
      .then(() => setIsLoaded(true), showBoundary)
      .finally(hideSplashScreen);
  }, [showBoundary, stores]);

  return isLoaded && <StoresContext value={stores}>{children}</StoresContext>;
}
