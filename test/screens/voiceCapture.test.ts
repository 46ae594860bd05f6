import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getInput, pressButton, setAppState, setOnline, typeInput } from '../support/actions';
import { respondNever } from '../support/fakeServer';
import {
  createInstalledDevice,
  getFeedbackUploads,
  getStoredRecords,
  INSTALL_ID,
} from '../support/installApi';
import { relaunchApp, renderApp } from '../support/renderApp';
import { createSpeakerDevice, recordSpeech, startListening, typeFix } from '../support/voiceActions';

async function launchApp(recognizerFields = {}, storedData = {}) {
  const device = createSpeakerDevice(storedData);
  Object.assign(device.speechRecognizer, recognizerFields);
  return renderApp(device);
}

const countAudioFiles = ({ clipFiles }) => clipFiles.recordingUris.size + clipFiles.audioKeys.size;
const waitForSync = (device) =>
  waitFor(() => expect(getStoredRecords(device, 'voiceFeedback')).toMatchObject([{ synced: true }]));
const waitForInput = (text: string) => waitFor(() => expect(getInput()).toHaveDisplayValue(text));

test('the notice precedes the first recording and no other', async () => {
  const device = await renderApp(createInstalledDevice());
  await pressButton('Speak English');
  await screen.findByText('Before you speak');
  expect(device.speechRecognizer.requests).toEqual([]);
  await pressButton('Agree and speak');
  await screen.findByText('Listening…');

  await relaunchApp(device);
  await startListening();
  expect(device.speechRecognizer.requests).toHaveLength(2);
});

test('English is recognized as en-US and not sent for correction', async () => {
  const { speechRecognizer, server } = await launchApp({}, { settings: {} });
  await recordSpeech();
  expect(screen.getByTestId('transcript')).toHaveTextContent('Good morning');
  expect(speechRecognizer.requests).toMatchObject([{ locale: 'en-US' }]);
  expect(server.requests).toEqual([]);
});

test('Kriolu is recognized as pt-PT and corrected anonymously for the dialect', async () => {
  const { speechRecognizer, server } = await launchApp({}, { dialect: { current: 'fogo' } });
  await recordSpeech();
  expect(screen.getByText('um cre bai casa')).toBeOnTheScreen();
  expect(screen.getByTestId('transcript')).toHaveTextContent('N kre bai kaza');
  expect(speechRecognizer.requests).toMatchObject([{ locale: 'pt-PT' }]);
  expect(server.requests).toMatchObject([{ body: { rawTranscript: 'um cre bai casa', dialect: 'fogo' } }]);
});

test.each([
  ['offline', (device) => setOnline(device, false), /You’re offline/],
  [
    'after an error',
    ({ server }) => server.setHandler('POST /correct', () => ({ status: 500 })),
    /couldn’t check/,
  ],
])('%s the raw transcript is shown alone, with the reason', async (_, arrange, reason) => {
  await arrange(await launchApp());
  await recordSpeech();
  expect(screen.getByTestId('transcript')).toHaveTextContent('um cre bai casa');
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByText('In Kriolu spelling')).toBeNull();
});

test('the raw transcript can be used while the correction hangs', async () => {
  const { server } = await launchApp();
  server.setHandler('POST /correct', respondNever);
  await startListening();
  await pressButton('Stop listening');
  await pressButton('Use without sending');
  await waitForInput('um cre bai casa');
  expect(server.requests[0].config.signal.aborted).toBe(true);
});

test('Correct translates the text, sends it without audio and deletes the recording', async () => {
  const device = await launchApp();
  await recordSpeech();
  await pressButton('Correct');
  await screen.findByText('[santiago] N kre bai kaza');
  await waitForSync(device);
  expect(getFeedbackUploads(device)).toMatchObject([{ verdict: 'correct', finalText: 'N kre bai kaza' }]);
  expect(getFeedbackUploads(device)[0]).not.toHaveProperty('audio');
  expect(countAudioFiles(device)).toBe(0);
});

test('a fix that changes nothing counts as Correct, so no audio is sent', async () => {
  const device = await launchApp();
  await recordSpeech();
  await typeFix(' N kre bai kaza ');
  await pressButton('Submit fix');
  await waitForSync(device);
  expect(device.server.getBodies('POST /feedback')).toMatchObject([{ verdict: 'correct' }]);
});

test('Use without sending keeps the edited text, and stores and sends nothing', async () => {
  const device = await launchApp();
  await recordSpeech();
  await typeFix('N kre bai kasa');
  await pressButton('Use without sending');
  await waitForInput('N kre bai kasa');
  expect(device.server.requests).toMatchObject([{ route: 'POST /correct' }]);
  expect(getStoredRecords(device, 'voiceFeedback')).toEqual([]);
  expect(countAudioFiles(device)).toBe(0);
});

test('after a fix, the recognizer gets its words and the correction gets the token', async () => {
  const device = await launchApp();
  await recordSpeech();
  await typeFix('N kre bai Txada');
  await pressButton('Submit fix');
  await waitForSync(device);

  await recordSpeech();
  expect(device.speechRecognizer.requests[1].contextualStrings).toEqual(['Txada']);
  expect(device.server.requests.at(-1).config.headers.Authorization).toBe(`Bearer token-${INSTALL_ID}`);
});

test.each([
  ['listening', startListening],
  ['showing the result', recordSpeech],
])('closing the sheet while %s ends the capture and deletes the audio', async (_, openSheet) => {
  const device = await launchApp();
  await openSheet();
  await pressButton('Close');
  await waitForInput('');
  expect(device.speechRecognizer.isListening).toBe(false);
  expect(countAudioFiles(device)).toBe(0);
});

test('Speak again deletes the earlier recording', async () => {
  const device = await launchApp();
  await recordSpeech();
  await pressButton('Speak again');
  await screen.findByText('Listening…');
  expect(countAudioFiles(device)).toBe(0);
});

test('closing an edited fix asks first, and keeps text and recording if declined', async () => {
  const device = await launchApp();
  await recordSpeech();
  await typeFix('N kre bai kasa');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('What you said')).toHaveDisplayValue('N kre bai kasa');
  expect(countAudioFiles(device)).toBe(1);
});

test('typed text that a transcript replaces comes back with Undo', async () => {
  await launchApp();
  await typeInput('Bon dia');
  await recordSpeech();
  await pressButton('Use without sending');
  await pressButton('Undo');
  await waitForInput('Bon dia');
});

test('where the recognizer cannot persist audio, the fix carries a second recording', async () => {
  const device = await launchApp({ canPersistAudio: false });
  await recordSpeech();
  await typeFix('N kre bai kasa');
  for (const label of ['Record', 'Stop recording', 'Record again', 'Stop recording'])
    await pressButton(label);
  await screen.findByText('Your recording is ready.');
  await pressButton('Submit fix');
  await waitForSync(device);
  expect(getFeedbackUploads(device)[0]).toHaveProperty('audio');
  expect(countAudioFiles(device)).toBe(0);
});

test('a failed second recording still lets the text be submitted', async () => {
  const device = await launchApp({ canPersistAudio: false });
  device.audioRecorder.isFailing = true;
  await recordSpeech();
  await typeFix('N kre bai kasa');
  await pressButton('Record');
  await screen.findByText(/Couldn’t record/);
  await pressButton('Submit fix');
  await waitForSync(device);
  expect(device.server.getBodies('POST /feedback')).toMatchObject([{ verdict: 'fixed' }]);
});

test('closing the sheet stops the second recorder and deletes its file', async () => {
  const device = await launchApp({ canPersistAudio: false });
  await recordSpeech();
  await pressButton('Fix it');
  await pressButton('Record');
  await pressButton('Close');
  await waitFor(() => expect(device.audioRecorder.isRecording).toBe(false));
  expect(countAudioFiles(device)).toBe(0);
});

test.each([
  ['noSpeech', 'We didn’t hear anything'],
  ['languageUnavailable', /Add Portuguese \(Portugal\)/],
  ['network', 'Dictation needs internet'],
  ['busy', 'The microphone is busy'],
])('the failure %s is explained, leaves no audio and can be retried', async (failure, text) => {
  const device = await launchApp({ transcripts: {} });
  await startListening();
  await act(async () => device.speechRecognizer.fail(failure));
  await screen.findByText(text);
  expect(countAudioFiles(device)).toBe(0);
  await pressButton('Try again');
  expect(await screen.findByText('Listening…')).toBeOnTheScreen();
});

test('words heard before an interruption are kept', async () => {
  const { speechRecognizer } = await launchApp();
  await startListening();
  await act(async () => speechRecognizer.fail('interrupted'));
  expect(await screen.findByTestId('transcript')).toHaveTextContent('N kre bai kaza');
});

test('a denied microphone links to Settings', async () => {
  const { speechRecognizer } = await launchApp({ isPermitted: false });
  await pressButton('Speak Kriolu');
  await pressButton('Open Settings');
  expect(speechRecognizer).toMatchObject({ settingsOpenCount: 1, requests: [] });
});

test('a phone without a recognizer says so instead of asking for consent', async () => {
  await launchApp({ isInstalled: false }, { voiceConsent: {} });
  await pressButton('Speak Kriolu');
  expect(await screen.findByText('Voice input isn’t available')).toBeOnTheScreen();
});

test.each([
  ['background', false],
  ['inactive', true],
])('the app state %s leaves isListening %s', async (appState, isListening) => {
  const { speechRecognizer } = await launchApp();
  await startListening();
  await setAppState(appState);
  expect(speechRecognizer.isListening).toBe(isListening);
});

test('listening ends by itself at the character limit', async () => {
  await launchApp({ transcripts: { 'en-US': 'fish '.repeat(120) } }, { settings: {} });
  await pressButton('Speak English');
  expect(await screen.findByTestId('transcript')).toHaveTextContent('fish '.repeat(100).trim());
});

test('starting a capture stops playback', async () => {
  const { audioOutput } = await launchApp({}, { settings: {} });
  await typeInput('Good morning');
  await fireEvent.press(screen.getByRole('button', { name: /^Listen/ }));
  await waitFor(() => expect(audioOutput.sounds).toMatchObject([{ isPlaying: true }]));
  await startListening();
  expect(audioOutput.sounds).toMatchObject([{ isPlaying: false }]);
});
