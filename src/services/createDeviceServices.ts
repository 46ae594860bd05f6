import { createHttpClient } from '../api/httpClient';
import { deviceAudioOutput } from './audioOutput';
import { deviceAudioRecorder } from './audioRecorder';
import { deviceClipboard } from './clipboard';
import { deviceClipFiles } from './clipFiles';
import { createDeviceConnectivity } from './connectivity';
import { deviceHaptics } from './haptics';
import { deviceLocation } from './location';
import { deviceSecureStorage } from './secureStorage';
import { createServerEvents } from './serverEvents';
import type { Services } from './Services';
import { deviceSharing } from './sharing';
import { deviceSpeechFiles } from './speechFiles';
import type { SpeechRecognizer } from './speechRecognizer';
import { deviceStorage } from './storage';

interface DeviceOptions {
  apiUrl: string;
  speechRecognizer: SpeechRecognizer;
}

export function createDeviceServices({ apiUrl, speechRecognizer }: DeviceOptions): Services {
  return {
    audioOutput: deviceAudioOutput,
    audioRecorder: deviceAudioRecorder,
    clipboard: deviceClipboard,
    clipFiles: deviceClipFiles,
    connectivity: createDeviceConnectivity(),
    haptics: deviceHaptics,
    httpClient: createHttpClient(apiUrl),
    location: deviceLocation,
    secureStorage: deviceSecureStorage,
    serverEvents: createServerEvents(apiUrl),
    sharing: deviceSharing,
    speechFiles: deviceSpeechFiles,
    speechRecognizer,
    storage: deviceStorage,
  };
}
