import { createAudioOutputStandIn } from './audioOutput';
import { createClipboardStandIn } from './clipboard';
import { createClipFilesStandIn } from './clipFiles';
import { createConnectivityStandIn } from './connectivity';
import { createHapticsStandIn } from './haptics';
import { createLocationStandIn } from './location';
import { createSecureStorageStandIn } from './secureStorage';
import { createServerEventsStandIn } from './serverEvents';
import { createSharingStandIn } from './sharing';
import { createSpeechFilesStandIn } from './speechFiles';
import { createStorageStandIn } from './storage';

/** Returns a steerable stand-in for each device service. The browser preview and the tests use them. */
export function createStandIns() {
  return {
    audioOutput: createAudioOutputStandIn(),
    clipboard: createClipboardStandIn(),
    clipFiles: createClipFilesStandIn(),
    connectivity: createConnectivityStandIn(),
    haptics: createHapticsStandIn(),
    location: createLocationStandIn(),
    secureStorage: createSecureStorageStandIn(),
    serverEvents: createServerEventsStandIn(),
    sharing: createSharingStandIn(),
    speechFiles: createSpeechFilesStandIn(),
    storage: createStorageStandIn(),
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
