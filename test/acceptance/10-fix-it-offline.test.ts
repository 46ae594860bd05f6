import { waitFor } from '@testing-library/react-native';

import { getInput, pressButton, setOnline } from '../support/actions';
import { getFeedbackUploads, getStoredRecords } from '../support/installApi';
import { relaunchApp, renderApp } from '../support/renderApp';
import { createSpeakerDevice, recordSpeech, typeFix } from '../support/voiceActions';

test('acceptance check 10: a fix made offline fills the input, is stored unsynced, and syncs online', async () => {
  const device = await renderApp(createSpeakerDevice());
  await setOnline(device, false);
  const fix = {
    lang: 'kea',
    rawTranscript: 'um cre bai casa',
    finalText: 'N kre bai kaza',
    verdict: 'fixed',
  };

  await recordSpeech();
  await typeFix(fix.finalText);
  await pressButton('Submit fix');

  await waitFor(() => expect(getInput()).toHaveDisplayValue(fix.finalText));
  await relaunchApp(device);
  expect(getStoredRecords(device, 'voiceFeedback')).toMatchObject([{ ...fix, synced: false }]);
  expect(device.server.requests).toEqual([]);

  await setOnline(device, true);

  await waitFor(() => expect(getStoredRecords(device, 'voiceFeedback')).toMatchObject([{ synced: true }]));
  expect(getFeedbackUploads(device)).toMatchObject([{ ...fix, audio: { type: 'audio/wav' } }]);
  expect(device.clipFiles.audioKeys.size).toBe(0);
});
