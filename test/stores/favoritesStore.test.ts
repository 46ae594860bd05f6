import { findFavorite } from '../../src/stores/favoritesStore';
import { createDevice, loadStores } from '../support/device';
import { createFavorite, createStoredData } from '../support/records';

// As set in app.config.ts.
const ANDROID_DATABASE_LIMIT_BYTES = 100 * 1024 ** 2;

const lightNoun = createFavorite(1, { kind: 'entry', refId: 'light.noun', snapshotSource: 'light' });

test('toggling the same source, target and dialect removes the favorite', async () => {
  const { favorites } = await loadStores();
  favorites.toggle(createFavorite(1));
  favorites.toggle(createFavorite(1, { refId: 'another-request' }));
  expect(favorites.getState().records).toEqual([]);
});

test.each([{ snapshotSource: 'other' }, { snapshotTarget: 'other' }, { dialect: 'fogo' }])(
  'a translation that differs by %o is a separate favorite',
  async (difference) => {
    const { favorites } = await loadStores();
    favorites.toggle(createFavorite(1));
    favorites.toggle(createFavorite(1, difference));
    expect(favorites.getState().records).toHaveLength(2);
  },
);

test('starring light (noun) leaves light (adjective) unstarred, even with identical text', () => {
  expect(findFavorite([lightNoun], { ...lightNoun, refId: 'light.adj' })).toBeUndefined();
});

test('an entry stays starred when an update respells it', () => {
  expect(findFavorite([lightNoun], { ...lightNoun, snapshotTarget: 'respelled' })).toBe(lightNoun);
});

test('a translation with the text of a starred guide phrase is the same favorite', () => {
  const phrase = createFavorite(1, { kind: 'guidePhrase', refId: 'tereza-good-morning' });
  expect(findFavorite([phrase], createFavorite(1))).toBe(phrase);
});

test('restore adds no duplicate of content that was starred again', async () => {
  const { favorites } = await loadStores();
  favorites.toggle(createFavorite(1));
  favorites.restore(createFavorite(1));
  expect(favorites.getState().records).toHaveLength(1);
});

test('a reset deletes the exported file', async () => {
  const device = createDevice();
  const { persistence } = await loadStores(device);
  await device.sharing.shareCsvFile('favorites.csv', 'content');
  await persistence.reset();
  expect(device.sharing.sharedFiles.size).toBe(0);
});

test('with 10,000 favorites, one more writes one row and prunes none', async () => {
  const records = Array.from({ length: 10_000 }, (_, index) => createFavorite(index));
  const device = createDevice(createStoredData('favorites', records));
  const { favorites, persistence } = await loadStores(device);
  await persistence.flush();
  const multiSet = jest.spyOn(device.storage, 'multiSet');

  favorites.toggle(lightNoun);
  await persistence.flush();

  expect(multiSet.mock.calls.flatMap(([entries]) => entries)).toHaveLength(1);
  expect((await loadStores(device)).favorites.getState().records).toHaveLength(10_001);
});

test("10,000 rows of 500 four-byte characters in each language fit Android's database", async () => {
  const device = createDevice();
  const { favorites, persistence } = await loadStores(device);
  const text = '🙏'.repeat(500);

  favorites.put(createFavorite(1, { snapshotSource: text, snapshotTarget: text }));
  await persistence.flush();

  const rowSize = Buffer.byteLength(device.storage.rows.get('favorites/id-1'));
  expect(rowSize * 10_000).toBeLessThan(ANDROID_DATABASE_LIMIT_BYTES);
});
