import type { z } from 'zod';
import { createStore } from 'zustand';

import type { ReadonlyStore } from '../readonlyStore';
import type { Persistence, PersistenceOptions } from './persistence';
import { decodeRow, encodeRow } from './rowFormat';
import type { RowChanges } from './writeQueue';

interface StoredRecord {
  id: string;
  /** From `Date.toISOString`, so that string order is time order. */
  createdAt: string;
}

interface CollectionOptions<Item> extends PersistenceOptions {
  schema: z.ZodType<Item>;
  /** The oldest records beyond this count are deleted. */
  maxRecordCount?: number;
}

/** `records` is sorted newest first. */
export interface CollectionStore<Item> extends ReadonlyStore<{ records: readonly Item[] }> {
  /** Adds `record`, or replaces the record with the same id. */
  put: (record: Item) => void;
  remove: (id: string) => void;
  clear: () => void;
}

type Change<Item> = (records: readonly Item[]) => Item[];

function compareNewestFirst(first: StoredRecord, second: StoredRecord): number {
  return Number(first.createdAt < second.createdAt) - Number(first.createdAt > second.createdAt);
}

/**
 * Creates a store for a list of records. Each record has its own row, because Android cannot read a row of
 * more than about 2 MB, and so that a corrupt record discards no other.
 */
export function createCollectionStore<Item extends StoredRecord>(
  persistence: Persistence,
  { name, schema, maxRecordCount, migrations = [], isRetainedOnReset = false }: CollectionOptions<Item>,
): CollectionStore<Item> {
  const store = createStore<{ records: readonly Item[] }>(() => ({ records: [] }));
  const keyPrefix = `${name}/`;
  // Invalid rows stay in storage until `clear`, since a later version of the app may be able to read them.
  const invalidKeys: string[] = [];
  let changesBeforeLoad: Change<Item>[] | null = [];

  const applyChange = (records: readonly Item[], change: Change<Item>) =>
    change(records).sort(compareNewestFirst).slice(0, maxRecordCount);

  function saveDifference(previousRecords: readonly Item[], records: readonly Item[]): void {
    const removedRecords = new Set(previousRecords);
    const addedRecords = records.filter((record) => !removedRecords.delete(record));
    const changes: RowChanges = new Map();
    removedRecords.forEach(({ id }) => changes.set(keyPrefix + id, null));
    addedRecords.forEach((record) => changes.set(keyPrefix + record.id, encodeRow(record, migrations)));
    persistence.enqueue(changes);
  }

  function update(change: Change<Item>): void {
    const previousRecords = store.getState().records;
    const records = applyChange(previousRecords, change);
    if (changesBeforeLoad) changesBeforeLoad.push(change);
    else saveDifference(previousRecords, records);
    store.setState({ records });
  }

  function clear(): void {
    update(() => []);
    persistence.enqueue(new Map(invalidKeys.splice(0).map((key) => [key, null])));
  }

  async function load(): Promise<void> {
    const keys = (await persistence.storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const storedRecords: Item[] = [];
    for (const [key, row] of await persistence.storage.multiGet(keys)) {
      const result = schema.safeParse(decodeRow(row, migrations));
      if (result.success) storedRecords.push(result.data);
      else invalidKeys.push(key);
    }
    const records = (changesBeforeLoad ?? []).reduce(applyChange, storedRecords.sort(compareNewestFirst));
    changesBeforeLoad = null;
    saveDifference(storedRecords, records);
    store.setState({ records });
  }

  persistence.register({ load, reset: clear, isRetainedOnReset });
  return {
    ...store,
    put: (record) => update((records) => [record, ...records.filter(({ id }) => id !== record.id)]),
    remove: (id) => update((records) => records.filter((record) => record.id !== id)),
    clear,
  };
}
