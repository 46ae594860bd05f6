import { createHttpClient } from '../api/httpClient';
import { deviceAudioOutput } from './audioOutput';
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
import { deviceStorage } from './storage';

export function createDeviceServices({ apiUrl }: { apiUrl: string }): Services {
  return {
    audioOutput: deviceAudioOutput,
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
    storage: deviceStorage,
  };
}
