import { createStore } from 'zustand';

import type { ReadonlyStore } from './readonlyStore';

interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastStore extends ReadonlyStore<{ current: Toast | null }> {
  /** Replaces the toast on screen, if any. */
  show: (toast: Toast) => void;
  dismiss: () => void;
}

export function createToastStore(): ToastStore {
  const store = createStore<{ current: Toast | null }>(() => ({ current: null }));
  return {
    ...store,
    show: (toast) => store.setState({ current: toast }),
    dismiss: () => store.setState({ current: null }),
  };
}
