import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

export interface Connectivity {
  /** Whether the phone has a connection. It says nothing about the server. */
  isOnline: () => boolean;
  /** Calls `listener` on each change, and returns the function that unsubscribes it. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export function createDeviceConnectivity(): Connectivity {
  const store = createStore(() => true);
  // On iOS the reachability probe polls a Google server, and only `isConnected` is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null until the first measurement, which counts as online.
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { isOnline: store.getState, subscribe: store.subscribe };
}
