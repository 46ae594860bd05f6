import { screen } from '@testing-library/react-native';

import { loadDictionary } from '../../src/dictionary/dictionary';
import { groupByDay } from '../../src/screens/History/groupByDay';
import { deleteRow, getInput, pressButton, setOnline } from '../support/actions';
import { createDevice } from '../support/device';
import { createHistoryItem, createStoredData } from '../support/records';
import { renderApp } from '../support/renderApp';

const TWO_ITEMS = [createHistoryItem(1), createHistoryItem(2)];

async function openHistory(items = TWO_ITEMS, settings = {}) {
  const device = await renderApp(createDevice({ ...createStoredData('history', items), settings }));
  await pressButton('History');
  return device;
}

test('items are grouped at local midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });
  const items = [
    '2027-01-10T11:00',
    '2027-01-10T00:01',
    '2027-01-09T23:59',
    '2027-01-08T12:00',
    '2026-01-08T12:00',
  ].map((localTime, index) => createHistoryItem(index, { createdAt: new Date(localTime).toISOString() }));

  expect(groupByDay(items).map(({ key, data }) => [key, data.length])).toEqual([
    ['Today', 2],
    ['Yesterday', 1],
    ['Friday, January 8', 1],
    ['January 8, 2026', 1],
  ]);
});

test('a row shows its local time under its day', async () => {
  await openHistory([createHistoryItem(1, { createdAt: new Date(2025, 2, 4, 9, 5).toISOString() })]);
  expect(screen.getByRole('heading', { name: 'March 4, 2025' })).toBeOnTheScreen();
  expect(screen.getByText(/9.05/)).toBeOnTheScreen();
});

test('a translation reopens offline', async () => {
  const device = await openHistory();
  await setOnline(device, false);
  await pressButton(/^query 1,/);
  expect(getInput()).toHaveDisplayValue('query 1');
  expect(screen.getByTestId('translation-result')).toHaveTextContent('result 1');
});

test('a look-up reopens its entry', async () => {
  const entry = loadDictionary().findEntry('a.adj');
  await openHistory([createHistoryItem(1, { kind: 'dictionary', entryId: entry.id })]);
  await pressButton(/^query 1,/);
  expect(await screen.findByText(entry.notes)).toBeOnTheScreen();
});

test('a look-up of a removed entry reopens as a search', async () => {
  await openHistory([createHistoryItem(1, { kind: 'dictionary', query: 'fish', entryId: 'removed' })]);
  await pressButton(/^fish,/);
  expect(await screen.findByRole('searchbox')).toHaveDisplayValue('fish');
});

test("a row's delete button deletes only that item", async () => {
  await openHistory();
  await pressButton('Delete “query 1”');
  expect(screen.queryByText('query 1')).not.toBeOnTheScreen();
  expect(screen.getByText('query 2')).toBeOnTheScreen();
});

test('Undo restores a deleted item', async () => {
  await openHistory();
  await deleteRow(screen.getByRole('button', { name: /^query 1,/ }));
  expect(screen.queryByText('query 1')).not.toBeOnTheScreen();
  await pressButton('Undo');
  expect(screen.getByText('query 1')).toBeOnTheScreen();
});

test('cancelling Clear all keeps the items', async () => {
  await openHistory();
  await pressButton('Clear all');
  await pressButton('Cancel');
  expect(screen.getAllByText(/^query/)).toHaveLength(2);
});

test.each([
  ['no items', []],
  ['earlier items', TWO_ITEMS],
])('with history off and %s, the screen says so and turns it on', async (_, items) => {
  await openHistory(items, { historyEnabled: false });
  expect(screen.getByText('History is off')).toBeOnTheScreen();
  expect(screen.queryAllByText(/^query/)).toHaveLength(items.length);
  await pressButton('Turn on history');
  expect(screen.queryByText('History is off')).not.toBeOnTheScreen();
});
