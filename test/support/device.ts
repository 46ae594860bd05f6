import { createStandIns } from '../../dev/standIns';
import { createStores } from '../../src/stores/createStores';
import { encodeRow } from '../../src/stores/persistence/rowFormat';
import { createFakeServer } from './fakeServer';
import { DEFAULT_STORED_DATA } from './storedData';

/**
 * Returns the services of one phone: the stand-ins, and a fake server behind `httpClient`.
 * `storedData` holds data by storage key, in format version 1, such as `{ dialect: { current: 'fogo' } }`.
 */
export function createDevice(storedData: Record<string, unknown> = {}) {
  const standIns = createStandIns();
  const server = createFakeServer();
  Object.entries({ ...DEFAULT_STORED_DATA, ...storedData }).forEach(([key, data]) =>
    standIns.storage.rows.set(key, encodeRow(data, [])),
  );
  return { ...standIns, httpClient: server.httpClient, server };
}

export type Device = ReturnType<typeof createDevice>;

/** Returns the app's stores, loaded from `device`, for tests that need no screen. */
export async function loadStores(device: Device = createDevice()) {
  const stores = createStores(device);
  await stores.persistence.load();
  return stores;
}
