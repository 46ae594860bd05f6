import { useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
