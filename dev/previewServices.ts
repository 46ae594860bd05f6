import { createHttpClient } from '../src/api/httpClient';
import { deviceAudioOutput } from '../src/services/audioOutput';
import { deviceClipboard } from '../src/services/clipboard';
import { createServerEvents } from '../src/services/serverEvents';
import type { Services } from '../src/services/Services';
import { deviceStorage } from '../src/services/storage';
import { createStandIns, type StandIns } from './standIns';

declare global {
  /** Steers the preview from the browser's console, as in `standIns.connectivity.setOnline(false)`. */
  var standIns: StandIns;
  /** Set by the browser tests before the bundle runs. */
  var previewOptions: { apiUrl?: string; prepare?: (standIns: StandIns) => void } | undefined;
}

/** Returns the browser's own storage, clipboard and player, and stand-ins for the device features that it lacks. */
export function createPreviewServices({ apiUrl }: { apiUrl: string }): Services {
  globalThis.standIns = createStandIns();
  globalThis.standIns.speechRecognizer.levelIntervalMs = 80;
  globalThis.previewOptions?.prepare?.(globalThis.standIns);
  const serverUrl = globalThis.previewOptions?.apiUrl ?? apiUrl;
  return {
    ...globalThis.standIns,
    audioOutput: { ...globalThis.standIns.audioOutput, playFile: deviceAudioOutput.playFile },
    clipboard: deviceClipboard,
    storage: deviceStorage,
    httpClient: createHttpClient(serverUrl),
    serverEvents: createServerEvents(serverUrl),
  };
}
