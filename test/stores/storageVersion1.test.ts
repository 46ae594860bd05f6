// The fixture is what installed apps hold. Never edit it: when a format changes, add a migration.
import rows from '../fixtures/storageVersion1.json';
import { createDevice, loadStores } from '../support/device';

const getStoredData = (keyPrefix: string) =>
  Object.entries(rows)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, row]) => JSON.parse(row).data);

function loadFixture(extraRows = {}) {
  const device = createDevice();
  Object.entries({ ...extraRows, ...rows }).forEach(([key, row]) => device.storage.rows.set(key, row));
  return loadStores(device);
}

test('version 1 settings load with every field', async () => {
  const { settings } = await loadFixture();
  expect([settings.getState()]).toMatchObject(getStoredData('settings'));
});

describe.each(['favorites', 'history'])('%s', (storeName) => {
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
