import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isPermissionMissing } from '../stores/detectionStore';
import { useStores } from '../stores/StoresContext';

/** Detects the island at launch, and when the user returns from granting access in the system's settings. */
export function useIslandDetection(): void {
  const { detection } = useStores();
  useEffect(() => {
    void detection.detectIsland();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && isPermissionMissing(detection.getState().status)) {
        void detection.detectIsland();
      }
    });
    return () => subscription.remove();
  }, [detection]);
}
