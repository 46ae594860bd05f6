import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';

import { createDevSpeechRecognizer } from '../../dev/speechRecognizer';
import { createDeviceSpeechRecognizer } from '../../src/services/deviceSpeechRecognizer';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn(() => false) }));
jest.mock('expo-speech-recognition', () => {
  const emitter = new (jest.requireActual('node:events').EventEmitter)();
  return {
    ExpoSpeechRecognitionModule: {
      emitter,
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      isRecognitionAvailable: () => true,
      supportsRecording: jest.fn(() => true),
      addListener: (name, listener) => {
        emitter.on(name, listener);
        return { remove: () => emitter.off(name, listener) };
      },
    },
  };
});

const { emitter } = nativeModule;
const emitResult = (transcript, isFinal = false) =>
  emitter.emit('result', { isFinal, results: [{ transcript }] });

async function startRecognition(recognizer = createDeviceSpeechRecognizer()) {
  const controller = new AbortController();
  const request = {
    locale: 'pt-PT',
    contextualStrings: ['kaza'],
    signal: controller.signal,
    onStart: jest.fn(),
    onLevel: jest.fn(),
    onTranscript: jest.fn(),
  };
  const result = recognizer.recognize(request);
  await new Promise(setImmediate);
  return { controller, request, result, recognizer };
}

beforeEach(() => {
  jest.clearAllMocks();
  emitter.removeAllListeners();
});

test.each([true, false])('recordingOptions.persist follows supportsRecording() = %s', async (persist) => {
  nativeModule.supportsRecording.mockReturnValueOnce(persist);
  await startRecognition();
  expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
    lang: 'pt-PT',
    contextualStrings: ['kaza'],
    interimResults: true,
    volumeChangeEventOptions: { enabled: true },
    recordingOptions: { persist, outputDirectory: expect.stringContaining('/cache/') },
  });
});

test('iOS records in the default session mode, which keeps later playback at full volume', async () => {
  await startRecognition();
  expect(nativeModule.start.mock.lastCall[0].iosCategory.mode).toBe('default');
});

test('a stop that the system never answers is aborted, and keeps the transcript', async () => {
  const { recognizer, result } = await startRecognition();
  nativeModule.abort.mockImplementationOnce(() => emitter.emit('end'));
  jest.useFakeTimers();
  emitResult('um cre');

  recognizer.stop();
  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({ transcript: 'um cre' });
});

test('a stop that the system answers aborts no later recognition', async () => {
  const { recognizer } = await startRecognition();
  jest.useFakeTimers();
  recognizer.stop();
  emitter.emit('end');

  await startRecognition(recognizer);
  await jest.runAllTimersAsync();

  expect(nativeModule.abort).not.toHaveBeenCalled();
});

test('the result joins final segments, holds the recording and removes every listener', async () => {
  const { result } = await startRecognition();
  emitResult('um');
  emitResult('um cre', true);
  emitResult(' bai');
  emitResult(' bai casa', true);
  emitter.emit('result', { isFinal: true, results: [] });
  emitter.emit('audioend', { uri: 'file:///recording.wav' });
  emitter.emit('end');
  expect(await result).toEqual({
    transcript: 'um cre bai casa',
    failure: null,
    recordingUri: 'file:///recording.wav',
  });
  expect(emitter.eventNames()).toEqual([]);
});

test('volumes from -2 to 10 become levels from 0 to 1', async () => {
  const { request } = await startRecognition();
  [-2, 5, 10].forEach((value) => emitter.emit('volumechange', { value }));
  expect(request.onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
});

test.each([
  ['no-speech', 'noSpeech'],
  ['service-not-allowed', 'unavailable'],
  ['language-not-supported', 'languageUnavailable'],
  ['network', 'network'],
  ['busy', 'busy'],
  ['interrupted', 'interrupted'],
  ['client', 'unknown'],
])('the error %s gives the failure %s', async (error, failure) => {
  const { result } = await startRecognition();
  emitter.emit('error', { error });
  emitter.emit('end');
  expect(await result).toMatchObject({ failure });
});

test('not-allowed resolves without an end event', async () => {
  const { result } = await startRecognition();
  emitter.emit('error', { error: 'not-allowed' });
  expect(await result).toMatchObject({ failure: 'denied' });
});

test('a recognition starts only after the aborted one has ended', async () => {
  const { controller, recognizer } = await startRecognition();
  controller.abort();
  await startRecognition(recognizer);
  expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  expect(nativeModule.start).toHaveBeenCalledTimes(1);

  emitter.emit('end');
  await new Promise(setImmediate);
  expect(nativeModule.start).toHaveBeenCalledTimes(2);
});

test('a start that follows the abort is aborted again', async () => {
  const { controller, request } = await startRecognition();
  controller.abort();
  emitter.emit('start');
  expect(nativeModule.abort).toHaveBeenCalledTimes(2);
  expect(request.onStart).not.toHaveBeenCalled();
});

test.each([true, false])('the dev recognizer is unavailable only in Expo Go (%s)', (isExpoGo) => {
  jest.requireMock('expo').isRunningInExpoGo.mockReturnValueOnce(isExpoGo);
  expect(createDevSpeechRecognizer().isAvailable()).toBe(!isExpoGo);
});
