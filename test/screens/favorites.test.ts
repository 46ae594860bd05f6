import { act, fireEvent, screen } from '@testing-library/react-native';

import { loadDictionary } from '../../src/dictionary/dictionary';
import { getLesson, loadPhrases } from '../../src/guides/guides';
import { deleteRow, getInput, openTab, pressButton, setOnline, submitText } from '../support/actions';
import { createDevice } from '../support/device';
import { createTranslationResponse, respondWithEcho } from '../support/fakeServer';
import { createFavorite, createStoredData } from '../support/records';
import { relaunchApp, renderApp } from '../support/renderApp';

const THREE_FAVORITES = [1, 2, 3].map((index) => createFavorite(index));

const queryRows = () =>
  screen.queryAllByRole('button', { name: /, (Translation|Dictionary|Guide phrase), / });
const getRowSources = () => queryRows().map((row) => row.props['accessibilityLabel'].split(', ')[0]);
const typeQuery = (query: string) => fireEvent.changeText(screen.getByLabelText('Search favorites'), query);

async function openFavorites(favorites = THREE_FAVORITES) {
  const device = await renderApp(createDevice(createStoredData('favorites', favorites)));
  await openTab('Favorites');
  return device;
}

test('favorites are listed newest first', async () => {
  await openFavorites();
  expect(getRowSources()).toEqual(['source 3', 'source 2', 'source 1']);
});

test('deleting the top of three favorites twice leaves the third, also after a relaunch', async () => {
  const device = await openFavorites();
  await deleteRow(queryRows()[0]);
  await deleteRow(queryRows()[0]);
  expect(getRowSources()).toEqual(['source 1']);

  await relaunchApp(device);
  await openTab('Favorites');
  expect(getRowSources()).toEqual(['source 1']);
});

test('Undo restores a favorite at its index', async () => {
  await openFavorites();
  await deleteRow(queryRows()[1]);
  await pressButton('Undo');
  expect(getRowSources()).toEqual(['source 3', 'source 2', 'source 1']);
});

test('a search without matches offers the whole list', async () => {
  await openFavorites();
  await typeQuery('airport');
  expect(queryRows()).toHaveLength(0);
  await pressButton('Show all favorites');
  expect(queryRows()).toHaveLength(3);
});

test('10,000 favorites mount few rows, and search finds the oldest without its accent', async () => {
  const newerFavorites = Array.from({ length: 9_999 }, (_, index) => createFavorite(index + 1));
  await openFavorites([createFavorite(0, { snapshotTarget: 'óia' }), ...newerFavorites]);
  expect(screen.getByText('10,000 saved')).toBeOnTheScreen();
  expect(queryRows().length).toBeLessThan(50);

  await typeQuery('oia');
  expect(getRowSources()).toEqual(['source 0']);
});

test('a translation reopens offline in its own dialect', async () => {
  const device = await openFavorites([createFavorite(1, { dialect: 'fogo' })]);
  await setOnline(device, false);
  await pressButton(/^source 1,/);
  expect(getInput()).toHaveDisplayValue('source 1');
  expect(screen.getByTestId('translation-result')).toHaveTextContent('target 1');
  expect(screen.getByText('Kriolu · Fogo')).toBeOnTheScreen();
});

test('an entry reopens by its id, starred in the dialect that it was saved in', async () => {
  const entry = loadDictionary().findEntry('a.adj');
  await openFavorites([createFavorite(1, { kind: 'entry', refId: entry.id, dialect: 'fogo' })]);
  await pressButton(/^source 1,/);
  expect(await screen.findByText(entry.notes)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

test('a guide phrase reopens its lesson', async () => {
  const [phrase] = loadPhrases();
  await openFavorites([createFavorite(1, { kind: 'guidePhrase', refId: phrase.id })]);
  await pressButton(/^source 1,/);
  expect(await screen.findByText(getLesson(phrase.section).introduction)).toBeOnTheScreen();
});

test.each([
  ['entry', /no longer in the dictionary/],
  ['guidePhrase', /no longer in the guides/],
])('a removed %s reopens as its snapshot', async (kind, notice) => {
  const device = await openFavorites([createFavorite(1, { kind, refId: 'removed-by-an-update' })]);
  const copyText = jest.spyOn(device.clipboard, 'copyText');
  await pressButton(/^source 1,/);
  expect(await screen.findByText(notice)).toBeOnTheScreen();
  await pressButton('Copy the Kriolu');
  expect(copyText).toHaveBeenCalledWith('target 1');
});

test('Practice opens with the favorites', async () => {
  await openFavorites([createFavorite(1, { snapshotSource: 'fish' })]);
  await pressButton('Practice');
  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.getByText('fish')).toBeOnTheScreen();
});

test('Export shares all favorites, whatever the search', async () => {
  const { sharing } = await openFavorites();
  await typeQuery('source 3');
  await pressButton('Export favorites');
  expect(sharing.sharedFiles.get('mantenha-favorites.csv').match(/source \d/g)).toHaveLength(3);
});

test('a failed export is reported', async () => {
  const { sharing } = await openFavorites();
  jest.spyOn(sharing, 'shareCsvFile').mockRejectedValue(new Error('No space left on device.'));
  await pressButton('Export favorites');
  expect(await screen.findByText(/Couldn’t export/)).toBeOnTheScreen();
});

test('a favorite whose write failed is stored by Retry', async () => {
  const device = await renderApp();
  await submitText('fish');
  device.storage.failures.write = true;
  await pressButton('Add to favorites');
  await screen.findByText(/Couldn’t save/);

  device.storage.failures.write = false;
  await pressButton('Retry');

  await relaunchApp(device);
  await openTab('Favorites');
  expect(getRowSources()).toEqual(['fish']);
});

test('after a slow "fish and rice" and a fast "fish", favorite and history pair "fish" with its own result', async () => {
  const { server } = await renderApp();
  let resolveSlowResponse;
  server.setHandler('POST /translate', () => new Promise((resolve) => (resolveSlowResponse = resolve)));
  await submitText('fish and rice');
  server.setHandler('POST /translate', respondWithEcho);
  await submitText('fish');
  await screen.findByText('[santiago] fish');
  await act(async () => resolveSlowResponse(createTranslationResponse('pexi ku arós')));

  await pressButton('Add to favorites');
  await openTab('Favorites');
  expect(queryRows()).toHaveLength(1);
  expect(queryRows()[0]).toHaveAccessibleName(/^fish, \[santiago\] fish,/);
  await openTab('Translate');
  await pressButton('History');
  expect(queryRows()).toHaveLength(1);
  expect(queryRows()[0]).toHaveAccessibleName(/^fish, \[santiago\] fish,/);
});
