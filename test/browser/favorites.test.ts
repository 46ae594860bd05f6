import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';

import { createFavorite, createStoredData } from '../support/records';
import { dragLeft, openTab, pressButton } from './harness/actions';
import { type Harness, startHarness } from './harness/harness';

let harness: Harness;
before(async () => (harness = await startHarness()));
after(() => harness.stop());

async function openThreeFavorites(): Promise<Page> {
  const favorites = [1, 2, 3].map((index) => createFavorite(index));
  const page = await harness.openApp({ storedData: createStoredData('favorites', favorites) });
  await openTab(page, 'Favorites');
  return page;
}

async function swipeRow(page: Page, name: RegExp): Promise<void> {
  await dragLeft(page, name);
  await page.mouse.up();
  await page.getByRole('button', { name }).waitFor({ state: 'detached' });
}

async function getRowSources(page: Page): Promise<string[]> {
  const sources = page.getByText(/^source \d$/);
  await sources.first().waitFor();
  return sources.allInnerTexts();
}

test('swiping the top of three favorites twice leaves the third, also after a reload', async () => {
  const page = await openThreeFavorites();
  await swipeRow(page, /^source 3,/);
  await swipeRow(page, /^source 2,/);
  assert.deepEqual(await getRowSources(page), ['source 1']);

  await page.reload();
  await openTab(page, 'Favorites');
  assert.deepEqual(await getRowSources(page), ['source 1']);
});

test('a row restored by Undo can be swiped again', async () => {
  const page = await openThreeFavorites();
  await swipeRow(page, /^source 2,/);
  await pressButton(page, 'Undo');
  assert.deepEqual(await getRowSources(page), ['source 3', 'source 2', 'source 1']);

  await swipeRow(page, /^source 2,/);
  assert.deepEqual(await getRowSources(page), ['source 3', 'source 1']);
});
