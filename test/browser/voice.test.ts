import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { pressButton } from './harness/actions';
import { type Backend, startBackend } from './harness/backend';
import { type Harness, startHarness } from './harness/harness';
import { KRIOLU_SPEAKER, openSettingsRow, recordSpeech } from './harness/voiceActions';

const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 300;
const NO_DATA = { feedback: 0, wordCorrections: 0, messages: 0, installs: 0, clips: 0 };

let harness: Harness;
let backend: Backend;
before(async () => {
  harness = await startHarness();
  backend = await startBackend();
});
after(() => Promise.all([harness?.stop(), backend?.stop()]));

async function waitForStoredData(expectedCounts: typeof NO_DATA): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (isDeepStrictEqual(await backend.countStoredData(), expectedCounts)) return;
    await sleep(POLL_INTERVAL_MS);
  }
  assert.deepEqual(await backend.countStoredData(), expectedCounts);
}

test('a fix is uploaded with its clip, changes the next transcript, and is deleted on request', async () => {
  const page = await harness.openApp({ apiUrl: backend.url, storedData: KRIOLU_SPEAKER });

  await recordSpeech(page);
  assert.equal(await page.getByTestId('transcript').innerText(), 'N kre bai kaza');
  await pressButton(page, 'Fix it');
  await page.getByLabel('What you said').fill('N kre bai kasa');
  await pressButton(page, 'Submit fix');
  await waitForStoredData({ feedback: 1, wordCorrections: 1, messages: 0, installs: 1, clips: 1 });

  await recordSpeech(page);
  assert.equal(await page.getByTestId('transcript').innerText(), 'N kre bai kasa');
  await pressButton(page, 'Correct');
  await pressButton(page, 'Suggest a correction');
  await page.getByLabel('How would you say it?').fill('I want to go back home');
  await pressButton(page, 'Send');
  await waitForStoredData({ feedback: 2, wordCorrections: 1, messages: 1, installs: 1, clips: 1 });

  await openSettingsRow(page, 'Delete my data');
  const [socket] = await Promise.all([page.waitForEvent('websocket'), pressButton(page, 'Delete')]);
  await page.getByText('Deletion completed').waitFor();
  assert.match(socket.url(), /\/events$/);
  assert.deepEqual(await backend.countStoredData(), NO_DATA);
});
