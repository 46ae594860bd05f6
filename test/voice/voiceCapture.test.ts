import { createVoiceCapture } from '../../src/voice/voiceCapture';
import { createErrorResponse } from '../support/installApi';
import { advanceTime, launchSync } from '../support/sync';
import { createSpeakerDevice } from '../support/voiceActions';

async function createFixture(storedData = {}) {
  const device = createSpeakerDevice(storedData);
  return { device, capture: createVoiceCapture(device, await launchSync(device)) };
}

test('listening ends by itself after one minute', async () => {
  const { capture } = await createFixture();
  capture.start();
  await advanceTime(59_000);
  expect(capture.getState().status).toBe('listening');
  await advanceTime(1_000);
  expect(capture.getState().status).toBe('result');
});

test('a capture discarded under the permission prompt never opens the microphone', async () => {
  const { device, capture } = await createFixture();
  capture.start();
  capture.discard();
  await advanceTime();
  expect(device.speechRecognizer.requests).toEqual([]);
});

test('a recognizer that throws gives a failure instead of an endless wait', async () => {
  const { device, capture } = await createFixture();
  jest.spyOn(device.speechRecognizer, 'recognize').mockRejectedValue(new Error('Native failure.'));
  capture.start();
  await advanceTime();
  expect(capture.getState()).toMatchObject({ status: 'failed', failure: 'unknown' });
});

test('a fix whose recording was evicted is still queued, without audio', async () => {
  const { device, capture } = await createFixture();
  capture.start();
  await advanceTime(60_000);
  device.clipFiles.recordingUris.clear();
  capture.editText('N kre bai kasa');
  await capture.submit();
  await advanceTime();
  expect(device.server.getBodies('POST /feedback')).toMatchObject([{ verdict: 'fixed' }]);
});

test.each([
  ['the secret is lost', createErrorResponse(403, 'secret_mismatch')],
  ['the database is down', { status: 503 }],
])('a user with fixes still gets a correction when %s', async (_, response) => {
  const { device, capture } = await createFixture({
    'voiceFeedback/fix': {
      id: 'fix',
      createdAt: '2026-01-15T12:00:00.000Z',
      lang: 'kea',
      dialect: 'fogo',
      rawTranscript: 'casa',
      aiTranscript: null,
      finalText: 'kaza',
      verdict: 'fixed',
      audioKey: null,
      synced: true,
    },
  });
  device.server.setHandler('POST /installs', () => response);

  capture.start();
  await advanceTime(60_000);

  expect(capture.getState().aiTranscript).toBe('N kre bai kaza');
});
