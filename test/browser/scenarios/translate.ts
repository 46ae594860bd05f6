import type { Page } from 'playwright-core';

import { pressButton, submitText, typeInput } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const MESSAGE = 'I miss you, Grandma. I will call you tomorrow.';
const KRIOLU_MESSAGE = 'Nha netu, modi ki bu sta? Ki dia ki bu ta ben Djarfogu?';

const prepareOffline: Scenario['prepare'] = ({ connectivity }) => connectivity.setOnline(false);

/** Translates `text` with the real server, then calls `run`. */
function createResultScenario(text: string, run?: (page: Page) => Promise<unknown>): Scenario {
  return {
    needsServer: true,
    run: async (page) => {
      await submitText(page, text);
      await page.getByTestId('translation-result').waitFor();
      await run?.(page);
    },
  };
}

export const scenarios: Record<string, Scenario> = {
  empty: {},
  typing: {
    storedData: { dialect: { current: 'barlavento', source: 'manual', auto: false } },
    run: (page) => typeInput(page, 'I miss you, Grandma. I will'),
  },
  'other-language': { run: (page) => typeInput(page, KRIOLU_MESSAGE) },
  limit: { run: (page) => typeInput(page, `${MESSAGE} `.repeat(12)) },
  loading: {
    run: async (page) => {
      await page.route('**/translate', () => undefined);
      await submitText(page, MESSAGE);
    },
  },
  result: createResultScenario(MESSAGE),
  outdated: createResultScenario(MESSAGE, (page) => typeInput(page, 'I miss you, Grandpa.')),
  notices: createResultScenario('My hoverboard needs recalibration.', (page) =>
    page.getByText('We guessed').scrollIntoViewIfNeeded(),
  ),
  copied: createResultScenario(MESSAGE, (page) => pressButton(page, 'Copy translation')),
  'large-text': createResultScenario(MESSAGE, (page) => pressButton(page, 'Show in large text')),
  error: {
    run: async (page) => {
      await page.route('**/translate', (route) => route.fulfill({ status: 500 }));
      await submitText(page, MESSAGE);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  offline: {
    prepare: prepareOffline,
    run: async (page) => {
      await typeInput(page, 'Excuse me, where is the bus stop?');
      await page.getByTestId('headword').getByText('Where is the bus stop?').waitFor();
    },
  },
  'offline-empty': {
    prepare: prepareOffline,
    run: (page) => page.getByText('Phrases that work offline').waitFor(),
  },
};
