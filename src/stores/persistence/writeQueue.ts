import type { KeyValueStorage } from '../../services/storage';

/** Rows by key. A null row deletes its key. */
export type RowChanges = Map<string, string | null>;

export interface WriteQueue {
  enqueue: (changes: RowChanges) => void;
  /** Writes what is queued, and resolves to whether all of it is stored. */
  flush: () => Promise<boolean>;
}

/** Writes rows in order. The rows of a failed write stay queued, and the next write includes them. */
export function createWriteQueue(storage: KeyValueStorage, onWriteError: () => void): WriteQueue {
  let queuedChanges: RowChanges = new Map();
  let lastWrite = Promise.resolve(true);

  async function writeQueuedChanges(): Promise<boolean> {
    const changes = [...queuedChanges];
    queuedChanges = new Map();
    const removedKeys = changes.filter(([, row]) => row === null).map(([key]) => key);
    const entries = changes.filter((change): change is [string, string] => change[1] !== null);
    try {
      // Removing first frees space on a full disk.
      if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
      if (entries.length > 0) await storage.multiSet(entries);
      return true;
    } catch {
      queuedChanges = new Map([...changes, ...queuedChanges]);
      onWriteError();
      return false;
    }
  }

  function flush(): Promise<boolean> {
    lastWrite = lastWrite.then(writeQueuedChanges);
    return lastWrite;
  }

  return {
    flush,
    enqueue: (changes) => {
      changes.forEach((row, key) => queuedChanges.set(key, row));
      if (changes.size > 0) void flush();
    },
  };
}
