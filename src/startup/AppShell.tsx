import { useStore } from 'zustand';

import { ToastHost } from '../components/ToastHost';
import { RootNavigator } from '../navigation/RootNavigator';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { useStores } from '../stores/StoresContext';
import { useIslandDetection } from './useIslandDetection';
import { useSync } from './useSync';

/** Mounts once the stores are loaded. Hooks that run for the app's whole lifetime belong here. */
export function AppShell() {
  const isOnboarded = useStore(useStores().onboarding, (state) => state.isComplete);
  useIslandDetection();
  useSync();
  return (
    <>
      {isOnboarded ? <RootNavigator /> : <OnboardingScreen />}
      <ToastHost />
    </>
  );
}
