import { isRunningInExpoGo } from 'expo';

import type * as DeviceModule from '../src/services/deviceSpeechRecognizer';
import type { SpeechRecognizer } from '../src/services/speechRecognizer';

const unavailableRecognizer: SpeechRecognizer = {
  isAvailable: () => false,
  requestPermission: () => Promise.resolve(false),
  openSettings: () => Promise.resolve(),
  recognize: () => Promise.resolve({ transcript: '', failure: 'unavailable', recordingUri: null }),
  stop: () => undefined,
};

/** Returns the phone's recognizer in a development build, and one that is unavailable in Expo Go. */
export function createDevSpeechRecognizer(): SpeechRecognizer {
  if (isRunningInExpoGo()) return unavailableRecognizer;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a static import would throw in Expo Go
  const deviceModule = require('../src/services/deviceSpeechRecognizer') as typeof DeviceModule;
  return deviceModule.createDeviceSpeechRecognizer();
}
