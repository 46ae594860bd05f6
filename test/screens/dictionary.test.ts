import { screen } from '@testing-library/react-native';

import { getLoadedDictionary, loadDictionary } from '../../src/dictionary/dictionary';
import { STARTER_ENTRY_IDS } from '../../src/screens/Dictionary/listItems';
import { getInput, openTab, pressButton, pressRadio, setOnline, typeInput } from '../support/actions';
import { createDevice, loadStores } from '../support/device';
import { listEntries, listHeadwords, openDictionary, typeQuery } from '../support/dictionary';
import { renderApp } from '../support/renderApp';

async function launchDictionary(dialect = 'santiago') {
  const device = await renderApp(createDevice({ dialect: { current: dialect } }));
  await openDictionary();
  return device;
}

// This test is first, because the dictionary stays loaded for the rest of the file.
test('the dictionary loads on first use, behind a skeleton', async () => {
  await renderApp();
  jest.useFakeTimers();
  await openTab('Dictionary');

  expect(getLoadedDictionary()).toBeUndefined();
  expect(screen.getByRole('progressbar', { name: 'Opening the dictionary' })).toBeOnTheScreen();
  expect(await screen.findByText('Words of Cabo Verde')).toBeOnTheScreen();
});

test('every entry of the start state exists', () => {
  const entryIds = Object.values(STARTER_ENTRY_IDS).flat();
  expect(entryIds.filter((id) => !loadDictionary().findEntry(id))).toEqual([]);
});

test('a look-up typed letter by letter and opened makes one history row', async () => {
  const device = await launchDictionary();
  for (const query of ['h', 'ho', 'hou', 'hous', 'house']) await typeQuery(query);

  await pressButton('house, noun, kaza');

  expect((await loadStores(device)).history.getState().records).toMatchObject([
    { kind: 'dictionary', query: 'house', resultPreview: 'kaza', entryId: 'house.noun' },
  ]);
});

test('the start state lists an opened entry under Recent', async () => {
  await launchDictionary();
  await typeQuery('woman');
  await pressButton('woman, noun, mudjer');
  await pressButton('Back');

  await pressButton('Clear search');

  expect(screen.getByText('Recent')).toBeOnTheScreen();
  expect(listEntries()[0].id).toBe('woman.noun');
});

test('the Kriolu headword follows the dialect', async () => {
  await launchDictionary('barlavento');
  await pressRadio('Kriolu');
  await typeQuery('mudjer');
  expect(screen.getByRole('button', { name: 'amdjer, noun, woman, Santiago: mudjer' })).toBeOnTheScreen();
});

test('a row names the variant that matched', async () => {
  await launchDictionary();
  await pressRadio('Kriolu');
  await typeQuery('mulher');
  expect(screen.getByRole('button', { name: 'mudjer, noun, woman, Also: mulher' })).toBeOnTheScreen();
});

test("a Kriolu letter lists the current dialect's forms", async () => {
  await launchDictionary('barlavento');
  await pressRadio('Kriolu');
  await pressButton('O');
  expect(listEntries().map(({ kriolu }) => kriolu.barlavento)).toContain('óia');
});

test('a letter renders only its first rows', async () => {
  await launchDictionary();
  await pressButton('S');
  expect(listHeadwords().length).toBeLessThan(listEntries().length / 10);
});

test('a second tap on a letter returns to the start state', async () => {
  await launchDictionary();
  await pressButton('M');
  await pressButton('M');
  expect(screen.getByText('Words of Cabo Verde')).toBeOnTheScreen();
});

test('a vulgar entry is labelled', async () => {
  await launchDictionary();
  await typeQuery('asshole');
  expect(screen.getAllByText('vulgar')).not.toHaveLength(0);
});

test('an inflected form is listed under its own label', async () => {
  await launchDictionary();
  await typeQuery('went');
  expect(screen.getByText('Similar words')).toBeOnTheScreen();
  expect(listHeadwords()).toContain('go');
});

test("a sentence's unknown word is named", async () => {
  await launchDictionary();
  await typeQuery('my xqzwv');
  expect(screen.getByText('“xqzwv” isn’t in the dictionary')).toBeOnTheScreen();
});

test('a query without matches leads to its translation', async () => {
  await launchDictionary();
  await typeQuery('xqzwv');
  expect(screen.getByText('No matches — translate instead?')).toBeOnTheScreen();

  await pressButton('Translate this');

  expect(await screen.findByText('[santiago] xqzwv')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('xqzwv');
});

test('a word of the other language offers that language', async () => {
  await launchDictionary();
  await typeQuery('mudjer');
  await pressButton('Search Kriolu');
  expect(listHeadwords()[0]).toBe('mudjer');
});

test('a word of the other language is translated from that language', async () => {
  const { server } = await launchDictionary();
  await typeQuery('mudjer');
  await pressButton('Translate this');
  expect(server.getBodies('POST /translate')).toMatchObject([{ text: 'mudjer', sourceLang: 'kea' }]);
});

describe('after the offline link', () => {
  beforeEach(async () => {
    await setOnline(await renderApp(), false);
    await typeInput('bread');
    await pressButton('Open dictionary');
    await typeQuery('water');
    await openTab('Translate');
  });

  test('returning by the tab keeps the edited query', async () => {
    await openTab('Dictionary');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('water');
  });

  test('the link fills in the same input again', async () => {
    await pressButton('Open dictionary');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('bread');
  });
});
