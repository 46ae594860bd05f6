import { createContext, use } from 'react';

import type { Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

/** Returns the stores, for their actions. Read state with zustand's `useStore(store, selector)`. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside <App>.');
  return stores;
}
