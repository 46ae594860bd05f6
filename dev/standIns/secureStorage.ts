import type { SecureStorage } from '../../src/services/secureStorage';

export function createSecureStorageStandIn(): SecureStorage & { items: Map<string, string> } {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    deleteItem: (key) => Promise.resolve(void items.delete(key)),
  };
}
