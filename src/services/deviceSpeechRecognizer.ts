import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as nativeRecognizer,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Linking } from 'react-native';

import { createRecordingDirectory } from './clipFiles';
import type {
  RecognitionFailure,
  RecognitionRequest,
  RecognitionResult,
  SpeechRecognizer,
} from './speechRecognizer';

const LEVEL_INTERVAL_MS = 80;
/** `volumechange` ranges from -2 to 10, and anything below 0 is inaudible. */
const MAX_VOLUME = 10;
/** After `stop`, the microphone stays open until the system's service answers, which it may never do. */
const STOP_TIMEOUT_MS = 5000;

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'languageUnavailable',
  network: 'network',
  busy: 'busy',
  'audio-capture': 'busy',
  interrupted: 'interrupted',
};

function createOptions({ locale, contextualStrings }: RecognitionRequest): ExpoSpeechRecognitionOptions {
  return {
    lang: locale,
    contextualStrings,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    // The default mode, `measurement`, lowers the volume of later playback, and expo-audio does not reset it.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
    recordingOptions: {
      persist: nativeRecognizer.supportsRecording(),
      outputDirectory: createRecordingDirectory().uri,
      // With the iOS default, 32-bit samples at 48 kHz, one minute would exceed the server's size limit.
      outputSampleRate: 16_000,
      outputEncoding: 'pcmFormatInt16',
    },
  };
}

function runRecognition(request: RecognitionRequest): Promise<RecognitionResult> {
  const { signal, onStart, onLevel, onTranscript } = request;
  const result: RecognitionResult = { transcript: '', failure: null, recordingUri: null };
  if (signal.aborted) return Promise.resolve(result);
  // From iOS 18 on, each pause finalizes a segment, and the next result holds only the words after it.
  let finalSegments = '';

  return new Promise((resolve) => {
    const abort = () => nativeRecognizer.abort();
    const finish = () => {
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', abort);
      resolve(result);
    };

    nativeRecognizer.start(createOptions(request));
    signal.addEventListener('abort', abort);
    const subscriptions = [
      nativeRecognizer.addListener('start', () => {
        // An abort that arrives while the native side is still starting has no effect.
        if (signal.aborted) abort();
        else onStart();
      }),
      nativeRecognizer.addListener('volumechange', ({ value }) =>
        onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1)),
      ),
      nativeRecognizer.addListener('result', ({ isFinal, results }) => {
        const segment = results[0]?.transcript.trim();
        if (!segment) return;
        result.transcript = `${finalSegments} ${segment}`.trim();
        if (isFinal) finalSegments = result.transcript;
        onTranscript(result.transcript);
      }),
      nativeRecognizer.addListener('audioend', ({ uri }) => {
        result.recordingUri = uri;
      }),
      nativeRecognizer.addListener('error', ({ error }) => {
        result.failure ??= FAILURES[error] ?? 'unknown';
        // iOS sends no `end` when it cannot create the recognizer.
        if (error === 'not-allowed') finish();
      }),
      nativeRecognizer.addListener('end', finish),
    ];
  });
}

export function createDeviceSpeechRecognizer(): SpeechRecognizer {
  let lastRecognition: Promise<unknown> = Promise.resolve();
  return {
    isAvailable: () => nativeRecognizer.isRecognitionAvailable(),
    requestPermission: async () => (await nativeRecognizer.requestPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),
    recognize: (request) => {
      // Events name no session, so the `end` of an aborted recognition must arrive before the next starts.
      const recognition = lastRecognition.then(() => runRecognition(request));
      lastRecognition = recognition.catch(() => undefined);
      return recognition;
    },
    stop: () => {
      nativeRecognizer.stop();
      const timer = setTimeout(() => nativeRecognizer.abort(), STOP_TIMEOUT_MS);
      void lastRecognition.then(() => clearTimeout(timer));
    },
  };
}
