import { createAudioOutputStandIn } from './audioOutput';
import { createAudioRecorderStandIn } from './audioRecorder';
import { createClipboardStandIn } from './clipboard';
import { createClipFilesStandIn } from './clipFiles';
import { createConnectivityStandIn } from './connectivity';
import { createHapticsStandIn } from './haptics';
import { createLocationStandIn } from './location';
import { createSecureStorageStandIn } from './secureStorage';
import { createServerEventsStandIn } from './serverEvents';
import { createSharingStandIn } from './sharing';
import { createSpeechFilesStandIn } from './speechFiles';
import { createSpeechRecognizerStandIn } from './speechRecognizer';
import { createStorageStandIn } from './storage';

/** Returns a steerable stand-in for each device service. The browser preview and the tests use them. */
export function createStandIns() {
  const clipFiles = createClipFilesStandIn();
  return {
    audioOutput: createAudioOutputStandIn(),
    audioRecorder: createAudioRecorderStandIn(clipFiles),
    clipboard: createClipboardStandIn(),
    clipFiles,
    connectivity: createConnectivityStandIn(),
    haptics: createHapticsStandIn(),
    location: createLocationStandIn(),
    secureStorage: createSecureStorageStandIn(),
    serverEvents: createServerEventsStandIn(),
    sharing: createSharingStandIn(),
    speechFiles: createSpeechFilesStandIn(),
    speechRecognizer: createSpeechRecognizerStandIn(clipFiles),
    storage: createStorageStandIn(),
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
