import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, setAppState, setOnline, submitText, typeInput } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { createClipResponse, listPlayingSounds, serveClips } from '../support/speech';

const LISTEN = 'Listen to the translation';
const STOP = 'Stop speaking';

async function showTranslation() {
  const device = await renderApp();
  serveClips(device);
  await submitText('Good morning');
  return device;
}

async function playTranslation(device) {
  await pressButton(LISTEN);
  await waitFor(() => expect(listPlayingSounds(device)).toHaveLength(1));
}

test('the button is busy while the clip loads, then stops it, then is idle after the end', async () => {
  const device = await showTranslation();
  let respond;
  device.server.setHandler('POST /speak', () => new Promise((resolve) => (respond = resolve)));

  await pressButton(LISTEN);
  expect(screen.getByRole('button', { name: STOP })).toBeBusy();
  await act(async () => respond(createClipResponse()));
  expect(screen.getByRole('button', { name: STOP })).not.toBeBusy();
  await act(async () => device.audioOutput.sounds[0].finish());
  expect(screen.getByRole('button', { name: LISTEN })).toBeOnTheScreen();
});

test('three taps give one voice, and leaving the screen gives silence', async () => {
  const device = await showTranslation();
  await playTranslation(device);
  await pressButton(STOP);
  await playTranslation(device);

  await pressButton('Show in large text');

  expect(listPlayingSounds(device)).toEqual([]);
});

test('a clip that arrives after the screen was left does not play', async () => {
  const device = await showTranslation();
  let respond;
  device.server.setHandler('POST /speak', () => new Promise((resolve) => (respond = resolve)));
  await pressButton(LISTEN);

  await pressButton('Show in large text');
  await act(async () => respond(createClipResponse()));

  expect(device.audioOutput.sounds).toEqual([]);
});

test('going to the background stops the voice', async () => {
  const device = await showTranslation();
  await playTranslation(device);
  await setAppState('background');

  expect(listPlayingSounds(device)).toEqual([]);
});

test("the input's button replaces the translation's voice with the English one", async () => {
  const device = await showTranslation();
  await playTranslation(device);

  await pressButton('Listen to your text');

  expect(listPlayingSounds(device)).toMatchObject([{ content: 'Good morning', language: 'en' }]);
});

test('editing the text stops its voice', async () => {
  const device = await showTranslation();
  await pressButton('Listen to your text');

  await typeInput('Good night');

  expect(device.audioOutput.sounds).toMatchObject([{ isPlaying: false }]);
});

test('the large-text view reads the translation', async () => {
  const device = await showTranslation();
  await pressButton('Show in large text');

  await playTranslation(device);

  expect(device.server.getBodies('POST /speak')).toEqual([
    { text: '[santiago] Good morning', dialect: 'santiago' },
  ]);
});

test('offline with no Portuguese voice, the screen explains the silence', async () => {
  const device = await showTranslation();
  device.audioOutput.voices = [{ identifier: 'samantha', language: 'en-US' }];
  await setOnline(device, false);

  await pressButton(LISTEN);

  expect(await screen.findByText(/has no Portuguese voice/)).toBeOnTheScreen();
  expect(device.audioOutput.sounds).toEqual([]);
});
