import type { Page } from 'playwright-core';

import { pressButton } from '../harness/actions';
import type { Scenario } from '../harness/scenario';
import { KRIOLU_SPEAKER as storedData, recordSpeech } from '../harness/voiceActions';

const openCapture = (page: Page) => pressButton(page, /^Speak (English|Kriolu)$/);

async function showResult(page: Page): Promise<void> {
  await page.route('**/correct', (route) => route.fulfill({ json: { aiTranscript: 'N kre bai kaza' } }));
  await recordSpeech(page);
  await page.getByTestId('transcript').waitFor();
}

async function showFixForm(page: Page): Promise<void> {
  await showResult(page);
  await pressButton(page, 'Fix it');
}

export const scenarios: Record<string, Scenario> = {
  consent: { run: openCapture },
  listening: { storedData, run: openCapture },
  correcting: {
    storedData,
    run: async (page) => {
      await page.route('**/correct', () => undefined);
      await recordSpeech(page);
    },
  },
  result: { storedData, run: showResult },
  english: { storedData: { voiceConsent: storedData.voiceConsent }, run: showResult },
  offline: { storedData, prepare: ({ connectivity }) => connectivity.setOnline(false), run: showResult },
  fix: { storedData, run: showFixForm },
  rerecord: {
    storedData,
    prepare: ({ speechRecognizer }) => (speechRecognizer.canPersistAudio = false),
    run: showFixForm,
  },
  silence: {
    storedData,
    prepare: ({ speechRecognizer }) => (speechRecognizer.transcripts = {}),
    run: recordSpeech,
  },
  denied: {
    storedData,
    prepare: ({ speechRecognizer }) => (speechRecognizer.isPermitted = false),
    run: openCapture,
  },
  unavailable: {
    prepare: ({ speechRecognizer }) => (speechRecognizer.isInstalled = false),
    run: openCapture,
  },
  language: {
    storedData,
    prepare: ({ speechRecognizer }) => (speechRecognizer.transcripts = {}),
    run: async (page) => {
      await openCapture(page);
      await page.getByText('Listening…').waitFor();
      await page.evaluate(() => standIns.speechRecognizer.fail('languageUnavailable'));
    },
  },
};
