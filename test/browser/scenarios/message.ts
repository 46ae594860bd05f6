import { pressButton, submitText } from '../harness/actions';
import type { Scenario } from '../harness/scenario';
import { openSettingsRow } from '../harness/voiceActions';

const TRANSLATION = {
  targetText: 'Undi ki merkadu ta fika?',
  glosses: [],
  guessedWords: [],
  unknownWords: [],
};
const REFUSED_MESSAGE = {
  id: 'refused',
  createdAt: '2026-01-05T10:00:00.000Z',
  subject: { kind: 'feedback' },
  text: 'Please add more words about fishing.',
  isRefused: true,
};

export const scenarios: Record<string, Scenario> = {
  feedback: { run: (page) => openSettingsRow(page, 'Send feedback') },
  correction: {
    run: async (page) => {
      await page.route('**/translate', (route) => route.fulfill({ json: TRANSLATION }));
      await submitText(page, 'Where is the market?');
      await pressButton(page, 'Suggest a correction');
      await page.getByLabel('How would you say it?').fill('In Praia we say “Undi ki merkadu sta?”');
      await page.evaluate(() => standIns.connectivity.setOnline(false));
    },
  },
  discard: {
    run: async (page) => {
      await openSettingsRow(page, 'Send feedback');
      await page.getByLabel('Your message').fill(REFUSED_MESSAGE.text);
      await pressButton(page, 'Back');
    },
  },
  refused: {
    storedData: { 'messages/refused': REFUSED_MESSAGE },
    run: async (page) => {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('button', { name: 'Open message' }).scrollIntoViewIfNeeded();
    },
  },
};
