import type { Page } from 'playwright-core';

import type { Favorite } from '../../../src/stores/favoritesStore';
import { createFavorite, createStoredData } from '../../support/records';
import { dragLeft, openTab, pressButton } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const FAVORITE_FIELDS: Partial<Favorite>[] = [
  {
    snapshotSource: 'I miss you, Grandma. I will call you tomorrow, when the boat arrives in Praia.',
    snapshotTarget: 'N tene sodadi di bo, Dóna. N ta txoma-bu manhan, óras ki barku txiga na Praia.',
  },
  { kind: 'entry', snapshotSource: 'woman', snapshotTarget: 'amdjer', dialect: 'barlavento' },
  {
    kind: 'guidePhrase',
    refId: 'tereza-good-morning',
    snapshotSource: 'Good morning',
    snapshotTarget: 'Bon dia',
    dialect: 'fogo',
  },
  { snapshotSource: 'Modi ki bu sta?', snapshotTarget: 'How are you?', sourceLang: 'kea' },
  { kind: 'entry', snapshotSource: 'fish', snapshotTarget: 'pexi' },
  { snapshotSource: 'Where is the market?', snapshotTarget: 'Undi ki merkadu ta fika?' },
];

const storedData = createStoredData(
  'favorites',
  FAVORITE_FIELDS.map((fields, index) => createFavorite(-index, fields)),
);

function createScenario(run?: (page: Page) => Promise<unknown>): Scenario {
  return { storedData, run: (page) => openTab(page, 'Favorites').then(() => run?.(page)) };
}

export const scenarios: Record<string, Scenario> = {
  empty: { run: (page) => openTab(page, 'Favorites') },
  list: createScenario(),
  search: createScenario((page) => page.getByLabel('Search favorites').fill('dona')),
  'no-matches': createScenario((page) => page.getByLabel('Search favorites').fill('airport')),
  swiping: createScenario((page) => dragLeft(page, /^woman,/)),
  deleted: createScenario((page) => dragLeft(page, /^woman,/).then(() => page.mouse.up())),
  practice: createScenario((page) => pressButton(page, 'Practice')),
  'other-dialect': createScenario((page) => pressButton(page, /^Good morning,/)),
  snapshot: createScenario((page) => pressButton(page, /^woman,/)),
};
