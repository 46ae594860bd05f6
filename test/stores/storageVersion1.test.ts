// The fixture is what installed apps hold. Never edit a row: when a format changes, add a migration.
import rows from '../fixtures/storageVersion1.json';
import { createDevice, loadStores } from '../support/device';

const VALUE_STORE_NAMES = ['dialect', 'onboarding', 'progress', 'settings', 'voiceConsent'];
const COLLECTION_STORE_NAMES = ['deletions', 'favorites', 'history', 'messages', 'voiceFeedback'];

const getStoredData = (keyPrefix: string) =>
  Object.entries(rows)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, row]) => JSON.parse(row).data);

function loadFixture(extraRows = {}) {
  const device = createDevice();
  Object.entries({ ...extraRows, ...rows }).forEach(([key, row]) => device.storage.rows.set(key, row));
  return loadStores(device);
}

test('the fixture covers every persisted store', async () => {
  const persistedNames = Object.entries(await loadStores())
    .filter(([, store]) => 'update' in store || 'put' in store)
    .map(([name]) => name);
  expect(new Set(persistedNames)).toEqual(new Set([...VALUE_STORE_NAMES, ...COLLECTION_STORE_NAMES]));
});

test.each(VALUE_STORE_NAMES)('the version 1 row of %s loads with every field', async (storeName) => {
  const stores = await loadFixture();
  expect([stores[storeName].getState()]).toMatchObject(getStoredData(storeName));
});

describe.each(COLLECTION_STORE_NAMES)('%s', (storeName) => {
  test('every version 1 record loads with every field', async () => {
    const { records } = (await loadFixture())[storeName].getState();
    expect(records).toHaveLength(3);
    expect(records).toMatchObject(getStoredData(storeName));
  });

  test.each(['{"version":1,"data":{"id":"x","ki', '{"version":1,"data":{"id":"x","dialect":"sal"}}'])(
    'the corrupt row %s discards no other record',
    async (corruptRow) => {
      const stores = await loadFixture({ [`${storeName}/x`]: corruptRow });
      expect(stores[storeName].getState().records).toMatchObject(getStoredData(storeName));
    },
  );
});
