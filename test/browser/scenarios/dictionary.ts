import type { Page } from 'playwright-core';

import { openTab, pressButton, submitText, typeInput } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

async function openDictionary(page: Page): Promise<void> {
  await openTab(page, 'Dictionary');
  await page.getByText('Words of Cabo Verde').waitFor();
}

async function search(page: Page, query: string, language = 'English'): Promise<void> {
  await openDictionary(page);
  await page.getByRole('radio', { name: language }).click();
  await page.getByRole('searchbox').fill(query);
}

async function openEntry(page: Page, headword: string): Promise<void> {
  await search(page, headword);
  await page
    .getByRole('button', { name: `${headword}, ` })
    .first()
    .click();
  await page.getByText('Across the islands').waitFor();
}

async function showGlosses(page: Page): Promise<void> {
  const glosses = [
    { sourceText: 'Maria', targetText: 'Maria', entryId: null },
    { sourceText: 'sells', targetText: 'ta bende', entryId: 'sell.verb' },
    { sourceText: 'fish', targetText: 'pexi', entryId: 'removed.noun' },
  ];
  const result = {
    targetText: 'Maria ta bende pexi.',
    guessedWords: [],
    unknownWords: [],
    hasAddressee: false,
  };
  await page.route('**/translate', (route) => route.fulfill({ json: { ...result, glosses } }));
  await submitText(page, 'Maria sells fish.');
  await pressButton(page, 'Word by word');
  await page.getByRole('button', { name: 'fish: pexi' }).scrollIntoViewIfNeeded();
}

export const scenarios: Record<string, Scenario> = {
  start: { run: openDictionary },
  letter: {
    run: async (page) => {
      await openDictionary(page);
      await pressButton(page, 'M');
    },
  },
  results: { run: (page) => search(page, 'light') },
  'other-form': { run: (page) => search(page, 'oi', 'Kriolu') },
  similar: { run: (page) => search(page, 'hosue') },
  'other-language': { run: (page) => search(page, 'mudjer') },
  'no-matches': { run: (page) => search(page, 'xqzwv') },
  sentence: {
    prepare: ({ connectivity }) => connectivity.setOnline(false),
    run: async (page) => {
      await typeInput(page, 'my grandmother is cooking xqzwv');
      await pressButton(page, 'Open dictionary');
      await page.getByText('Word by word').waitFor();
    },
  },
  phrases: { run: (page) => search(page, 'how much does it cost') },
  'no-matches-offline': {
    prepare: ({ connectivity }) => connectivity.setOnline(false),
    run: (page) => search(page, 'xqzwv'),
  },
  entry: { run: (page) => openEntry(page, 'woman') },
  'entry-long': { run: (page) => openEntry(page, 'Congratulations on your wedding') },
  'entry-senses': {
    run: async (page) => {
      await openEntry(page, 'light');
      await page.getByRole('button', { name: 'Suggest a correction' }).scrollIntoViewIfNeeded();
    },
  },
  'entry-missing': {
    run: async (page) => {
      await showGlosses(page);
      await pressButton(page, 'fish: pexi');
      await page.getByText('This entry is gone').waitFor();
    },
  },
  'word-by-word': { run: showGlosses },
};
