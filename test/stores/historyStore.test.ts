import { createDevice, loadStores } from '../support/device';
import { createHistoryItem, createStoredData } from '../support/records';

const LOOKUP = {
  query: 'light',
  lang: 'en',
  dialect: 'santiago',
  resultPreview: 'lus',
  entryId: 'light.noun',
};

/** Runs `action`, and resolves when the translation that it starts has settled. */
function waitForTranslation({ translation }, action: () => void) {
  const settled = new Promise((resolve) => translation.onSettled(resolve));
  action();
  return settled;
}

function translateText(stores, text: string) {
  stores.translation.fillInput(text);
  return waitForTranslation(stores, stores.translation.translate);
}

test('a translation is recorded with its whole result', async () => {
  const stores = await loadStores();
  const text = 'fish '.repeat(99).trim();
  await translateText(stores, text);
  expect(stores.history.getState().records).toMatchObject([
    { kind: 'translate', query: text, lang: 'en', dialect: 'santiago', resultPreview: `[santiago] ${text}` },
  ]);
});

test('a failed translation is not recorded', async () => {
  const device = createDevice();
  device.server.setHandler('POST /translate', () => ({ status: 500 }));
  const stores = await loadStores(device);
  await translateText(stores, 'fish');
  expect(stores.history.getState().records).toEqual([]);
});

test('changes of dialect and addressee update one item', async () => {
  const stores = await loadStores();
  await translateText(stores, 'fish');
  await waitForTranslation(stores, () => stores.dialect.chooseDialect('fogo'));
  await waitForTranslation(stores, () => stores.translation.chooseAddressee('plural'));
  expect(stores.history.getState().records).toMatchObject([
    { dialect: 'fogo', resultPreview: '[fogo] fish' },
  ]);
});

test('a query repeated on the same day moves to the top', async () => {
  const stores = await loadStores();
  for (const text of ['fish', 'rice', 'fish']) await translateText(stores, text);
  expect(stores.history.getState().records.map(({ query }) => query)).toEqual(['fish', 'rice']);
});

test('a query repeated on a later day keeps the earlier item', async () => {
  const earlierItem = createHistoryItem(1, { query: 'fish' });
  const stores = await loadStores(createDevice(createStoredData('history', [earlierItem])));
  await translateText(stores, 'fish');
  expect(stores.history.getState().records).toMatchObject([{ query: 'fish' }, earlierItem]);
});

test('reopening a stored translation records nothing', async () => {
  const { translation, history } = await loadStores();
  translation.reopen({ sourceText: 'fish', sourceLang: 'en', targetText: 'pexi', dialect: 'fogo' });
  expect(history.getState().records).toEqual([]);
});

test('two senses of one headword are separate look-ups', async () => {
  const { history } = await loadStores();
  history.recordLookup(LOOKUP);
  history.recordLookup({ ...LOOKUP, entryId: 'light.adj' });
  expect(history.getState().records).toMatchObject([
    { kind: 'dictionary', entryId: 'light.adj' },
    { kind: 'dictionary', entryId: 'light.noun' },
  ]);
});

test('nothing is recorded while history is off', async () => {
  const stores = await loadStores(createDevice({ settings: { historyEnabled: false } }));
  await translateText(stores, 'fish');
  stores.history.recordLookup(LOOKUP);
  expect(stores.history.getState().records).toEqual([]);
});

test('the 501st item deletes the oldest from storage', async () => {
  const items = Array.from({ length: 500 }, (_, index) => createHistoryItem(index));
  const device = createDevice(createStoredData('history', items));
  const { history, persistence } = await loadStores(device);

  history.recordLookup(LOOKUP);
  await persistence.flush();

  const { records } = (await loadStores(device)).history.getState();
  expect(records).toMatchObject([LOOKUP, ...items.slice(1).reverse()]);
});
