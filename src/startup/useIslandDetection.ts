import { useEffect } from 'react';

import { subscribeToAppState } from '../services/appState';
import { isPermissionMissing } from '../stores/detectionStore';
import { useStores } from '../stores/StoresContext';

/** Detects the island at launch, and when the user returns from granting access in the system's settings. */
export function useIslandDetection(): void {
  const { detection } = useStores();
  useEffect(() => {
    void detection.detectIsland();
    return subscribeToAppState('active', () => {
      if (isPermissionMissing(detection.getState().status)) void detection.detectIsland();
    });
  }, [detection]);
}
