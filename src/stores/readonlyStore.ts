import type { StoreApi } from 'zustand';

/** What `useStore` needs. State changes go through the store's own actions. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
