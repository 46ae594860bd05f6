import type { KeyValueStorage } from '../../src/services/storage';

interface StorageStandIn extends KeyValueStorage {
  rows: Map<string, string>;
  /** While a flag is true, the matching operations reject. */
  failures: { read: boolean; write: boolean };
}

export function createStorageStandIn(): StorageStandIn {
  const rows = new Map<string, string>();
  const failures = { read: false, write: false };

  function runOperation<Result>(kind: keyof typeof failures, operation: () => Result): Promise<Result> {
    return failures[kind]
      ? Promise.reject(new Error(`Storage ${kind} failed.`))
      : Promise.resolve(operation());
  }

  return {
    rows,
    failures,
    getAllKeys: () => runOperation('read', () => [...rows.keys()]),
    multiGet: (keys) => runOperation('read', () => keys.map((key) => [key, rows.get(key) ?? null] as const)),
    multiSet: (entries) =>
      runOperation('write', () => entries.forEach(([key, value]) => rows.set(key, value))),
    multiRemove: (keys) => runOperation('write', () => keys.forEach((key) => rows.delete(key))),
  };
}
