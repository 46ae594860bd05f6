import type { Page } from 'playwright-core';

import type { TranslationResult } from '../../../src/api/translation';
import { openDialectPicker, pressButton, submitText, typeInput } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const MESSAGE = 'I miss you, Grandma. I will call you tomorrow.';
const RESULT: TranslationResult = {
  targetText: 'N ten sodadi di bo, Vovó. N ta txoma-bu manhan.',
  glosses: [],
  guessedWords: [],
  unknownWords: [],
  hasAddressee: true,
};

async function showResult(page: Page, text = MESSAGE, result = RESULT): Promise<void> {
  await page.route('**/translate', (route) => route.fulfill({ json: result }));
  await submitText(page, text);
  await page.getByTestId('translation-result').waitFor();
}

export const scenarios: Record<string, Scenario> = {
  empty: {},
  typing: {
    storedData: { dialect: { current: 'barlavento', source: 'manual', auto: false } },
    run: (page) => typeInput(page, 'I miss you, Grandma. I will'),
  },
  limit: { run: (page) => typeInput(page, `${MESSAGE} `.repeat(12)) },
  loading: {
    run: async (page) => {
      await page.route('**/translate', () => undefined);
      await submitText(page, MESSAGE);
    },
  },
  result: { run: (page) => showResult(page) },
  notices: {
    run: async (page) => {
      await showResult(page, 'The vaccination is at the kiosk.', {
        ...RESULT,
        targetText: 'Vasinason e na kiosk.',
        guessedWords: ['vaccination'],
        unknownWords: ['kiosk'],
        hasAddressee: false,
      });
      await page.getByText('We guessed').scrollIntoViewIfNeeded();
    },
  },
  copied: {
    run: async (page) => {
      await showResult(page);
      await pressButton(page, 'Copy translation');
    },
  },
  error: {
    run: async (page) => {
      await page.route('**/translate', (route) => route.fulfill({ status: 500 }));
      await submitText(page, MESSAGE);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  offline: {
    prepare: ({ connectivity }) => connectivity.setOnline(false),
    run: (page) => typeInput(page, MESSAGE),
  },
  'large-text': {
    run: async (page) => {
      await showResult(page);
      await pressButton(page, 'Show in large text');
    },
  },
  'dialect-picker': { run: openDialectPicker },
};
