import { ToastHost } from '../components/ToastHost';
import { RootNavigator } from '../navigation/RootNavigator';

/** Mounts once the stores are loaded. Hooks that run for the app's whole lifetime belong here. */
export function AppShell() {
  return (
    <>
      <RootNavigator />
      <ToastHost />
    </>
  );
}
