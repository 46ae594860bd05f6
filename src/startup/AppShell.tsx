import { ToastHost } from '../components/ToastHost';
import { RootNavigator } from '../navigation/RootNavigator';
import { useIslandDetection } from './useIslandDetection';
import { useSync } from './useSync';

/** Mounts once the stores are loaded. Hooks that run for the app's whole lifetime belong here. */
export function AppShell() {
  useIslandDetection();
  useSync();
  return (
    <>
      <RootNavigator />
      <ToastHost />
    </>
  );
}
