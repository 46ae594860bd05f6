import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';

import { deviceAudioOutput } from '../../src/services/audioOutput';
import { deviceSpeechFiles } from '../../src/services/speechFiles';
import { createClipCache } from '../../src/speech/clipCache';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  })),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => undefined) }));

beforeEach(() => jest.clearAllMocks());

async function startFile() {
  const controller = new AbortController();
  const playback = deviceAudioOutput.playFile('file:///a.mp3', { rate: 0.75, signal: controller.signal });
  await new Promise(setImmediate);
  const player = createAudioPlayer.mock.results[0].value;
  return { controller, playback, player, emitStatus: player.addListener.mock.lastCall[1] };
}

async function startSpeech() {
  const controller = new AbortController();
  const options = { language: 'pt', voice: 'joana', rate: 1.25, signal: controller.signal };
  const playback = deviceAudioOutput.speakText('bom dia', options);
  await new Promise(setImmediate);
  return { controller, playback, callbacks: speak.mock.lastCall[1] };
}

test.each([startFile, startSpeech])('%p leaves record mode and ignores the mute switch', async (start) => {
  await start();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
  );
});

test('a file plays at the given rate', async () => {
  const { player } = await startFile();
  expect(player.setPlaybackRate).toHaveBeenCalledWith(0.75);
  expect(player.play).toHaveBeenCalled();
});

test.each([
  ['the end', ({ emitStatus }) => emitStatus({ didJustFinish: true })],
  [
    'an interruption',
    ({ emitStatus }) => [true, false].forEach((playing) => emitStatus({ playing, currentTime: 0.5 })),
  ],
  ['an abort', ({ controller }) => controller.abort()],
])('%s resolves playFile and releases the player', async (_name, endPlayback) => {
  const started = await startFile();
  endPlayback(started);
  await started.playback;
  expect(started.player.release).toHaveBeenCalledTimes(1);
});

test("the player's error rejects playFile", async () => {
  const { playback, emitStatus } = await startFile();
  emitStatus({ error: 'Source error' });
  await expect(playback).rejects.toThrow('Source error');
});

test('nothing starts after an abort during the change of audio mode', async () => {
  const controller = new AbortController();
  const options = { language: 'en', rate: 1, signal: controller.signal };
  const playbacks = [deviceAudioOutput.playFile('a', options), deviceAudioOutput.speakText('a', options)];
  controller.abort();
  await Promise.all(playbacks);
  expect(createAudioPlayer).not.toHaveBeenCalled();
  expect(speak).not.toHaveBeenCalled();
});

test('speakText empties the queue, then speaks with the given voice and rate', async () => {
  await startSpeech();
  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
  expect(speak.mock.lastCall).toMatchObject(['bom dia', { language: 'pt', voice: 'joana', rate: 1.25 }]);
});

test('an abort stops the engine', async () => {
  const { controller, playback } = await startSpeech();
  controller.abort();
  await playback;
  expect(stop).toHaveBeenCalledTimes(2);
});

test("the engine's error rejects speakText", async () => {
  const { playback, callbacks } = await startSpeech();
  callbacks.onError(new Error('No voice data'));
  await expect(playback).rejects.toThrow('No voice data');
});

test('a clip is an MP3 file in the cache directory until the cache is cleared', () => {
  const cache = createClipCache(deviceSpeechFiles);
  const uri = cache.storeClip('key', { audio: new Uint8Array(3), lexiconVersion: '../v1' });
  expect(uri).toMatch(/cache\/speech\/key-___v1\.mp3$/);
  expect(cache.findClipUri('key')).toBe(uri);
  cache.clear();
  expect(deviceSpeechFiles.listFiles()).toEqual([]);
});
