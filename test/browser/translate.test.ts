import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';

import { openDialectPicker, pressButton, submitText } from './harness/actions';
import { type Harness, PHONES, startHarness } from './harness/harness';

const SENTENCE = "I don't want to go to the market tomorrow";

let harness: Harness;
before(async () => (harness = await startHarness()));
after(() => harness.stop());

/** Runs `action`, and returns the text of the result that replaces the one on screen. */
async function getNextResult(page: Page, action: () => Promise<void>): Promise<string> {
  await Promise.all([page.waitForResponse((response) => response.request().method() === 'POST'), action()]);
  return page.getByTestId('translation-result').innerText();
}

async function mockResult(page: Page, targetText: string): Promise<void> {
  const json = { targetText, glosses: [], guessedWords: [], unknownWords: [], hasAddressee: false };
  await page.route('**/translate', (route) => route.fulfill({ json }));
}

test('the real engine translates a sentence into Santiago, into Barlavento and back', async () => {
  const page = await harness.openApp({ needsServer: true });

  const santiagoText = await getNextResult(page, () => submitText(page, SENTENCE));
  assert.match(santiagoText, /^N ka kre bai (pa )?merkadu manhan$/);

  await openDialectPicker(page);
  const barlaventoText = await getNextResult(page, () =>
    page.getByRole('radio', { name: 'Barlavento' }).click(),
  );
  assert.match(barlaventoText, /^N ka krê bá (pa )?merkód manhã$/);

  const englishText = await getNextResult(page, () => pressButton(page, 'Swap languages'));
  assert.match(englishText, /^I (don't|do not) want to go to the market tomorrow$/);
});

test('the result scrolls into view on a small phone', async () => {
  const page = await harness.openApp({}, PHONES.small);
  await mockResult(page, 'N ka kre bai merkadu manhan');

  await submitText(page, SENTENCE);

  await page.waitForFunction(() => {
    const copyButton = document.querySelector('[aria-label="Copy translation"]');
    const tabBar = document.querySelector('[role="tablist"]');
    return (
      copyButton && tabBar && copyButton.getBoundingClientRect().bottom <= tabBar.getBoundingClientRect().top
    );
  });
});

test('copy is reachable below a result of 500 characters on a small phone', async () => {
  const page = await harness.openApp({}, PHONES.small);
  const targetText = 'pexi '.repeat(100);
  await mockResult(page, targetText);

  await submitText(page, 'fish '.repeat(100));
  await pressButton(page, 'Copy translation');

  await page.getByText('Copied').waitFor();
  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), targetText);
});

test('dragging the header of a sheet down closes it', async () => {
  const page = await harness.openApp();
  await openDialectPicker(page);
  const heading = page.getByRole('heading', { name: 'Dialect' });

  await heading.hover();
  await page.mouse.down();
  await page.mouse.move(PHONES.regular.width / 2, PHONES.regular.height - 1, { steps: 10 });
  await page.mouse.up();

  await heading.waitFor({ state: 'detached' });
});
