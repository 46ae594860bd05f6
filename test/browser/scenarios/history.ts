import { subHours } from 'date-fns/subHours';
import type { Page } from 'playwright-core';

import type { HistoryItem } from '../../../src/stores/historyStore';
import { createHistoryItem, createStoredData } from '../../support/records';
import { pressButton } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const FIELDS_BY_AGE_HOURS: [number, Partial<HistoryItem>][] = [
  [0, { query: 'I will call you tomorrow.', resultPreview: 'N ta txoma-bu manhan.' }],
  [0.4, { kind: 'dictionary', query: 'woman', resultPreview: 'amdjer', dialect: 'barlavento' }],
  [24, { query: 'Modi ki bu sta?', resultPreview: 'How are you?', lang: 'kea' }],
  [75, { query: 'Where is the market?', resultPreview: 'Undi ki merkadu ta fika?' }],
  [75.2, { kind: 'dictionary', query: 'fish', resultPreview: 'pexi', dialect: 'fogo' }],
];

const storedData = createStoredData(
  'history',
  FIELDS_BY_AGE_HOURS.map(([ageHours, fields], index) =>
    createHistoryItem(index, { ...fields, createdAt: subHours(new Date(), ageHours).toISOString() }),
  ),
);
const settings = { historyEnabled: false };

const openHistory = (page: Page) => pressButton(page, 'History');

export const scenarios: Record<string, Scenario> = {
  empty: { run: openHistory },
  list: { storedData, run: openHistory },
  'clear-all': { storedData, run: (page) => openHistory(page).then(() => pressButton(page, 'Clear all')) },
  off: { storedData: { settings }, run: openHistory },
  'off-with-items': { storedData: { ...storedData, settings }, run: openHistory },
};
