import { createStore } from 'zustand';

import type { Connectivity } from '../../src/services/connectivity';

export function createConnectivityStandIn(): Connectivity & { setOnline: (isOnline: boolean) => void } {
  const store = createStore(() => true);
  return { isOnline: store.getState, subscribe: store.subscribe, setOnline: store.setState };
}
