import type { KeyValueStorage } from '../../services/storage';
import type { Migration } from './rowFormat';
import { createWriteQueue, type WriteQueue } from './writeQueue';

export interface PersistenceOptions {
  /** The storage key of a value, or the key prefix of a collection. Renaming it orphans the stored data. */
  name: string;
  /** Append one for each change of format, and never remove one. */
  migrations?: readonly Migration[];
  /** Keeps the data when `Persistence.reset` erases everything else. */
  isRetainedOnReset?: boolean;
}

interface PersistedStore {
  load: () => Promise<void>;
  reset: () => void;
  isRetainedOnReset: boolean;
}

export interface Persistence extends WriteQueue {
  storage: KeyValueStorage;
  register: (store: PersistedStore) => void;
  /** Loads every registered store. Rejects if storage is unreadable, so that no default overwrites it. */
  load: () => Promise<void>;
  /** Erases the user's data from memory and storage, and resolves to whether the write succeeded. */
  reset: () => Promise<boolean>;
}

export function createPersistence(storage: KeyValueStorage, onWriteError: () => void): Persistence {
  const writeQueue = createWriteQueue(storage, onWriteError);
  const stores: PersistedStore[] = [];
  let loading: Promise<unknown> | undefined;

  return {
    ...writeQueue,
    storage,
    register: (store) => stores.push(store),
    load: async () => {
      await (loading ??= Promise.all(stores.map((store) => store.load())));
    },
    reset: () => {
      stores.filter((store) => !store.isRetainedOnReset).forEach((store) => store.reset());
      return writeQueue.flush();
    },
  };
}
