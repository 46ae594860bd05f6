import type { Page } from 'playwright-core';

import { pressButton, typeInput } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

async function speakKriolu(page: Page): Promise<void> {
  await pressButton(page, 'Swap languages');
  await typeInput(page, 'N ten sodadi di bo.');
  await pressButton(page, 'Listen to your text');
}

export const scenarios: Record<string, Scenario> = {
  loading: {
    run: async (page) => {
      await page.route('**/speak', () => undefined);
      await speakKriolu(page);
    },
  },
  playing: { prepare: ({ connectivity }) => connectivity.setOnline(false), run: speakKriolu },
  'no-voice': {
    prepare: ({ audioOutput, connectivity }) => {
      audioOutput.voices = [];
      connectivity.setOnline(false);
    },
    run: speakKriolu,
  },
};
