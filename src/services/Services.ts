import type { AxiosInstance } from 'axios';

import type { AudioOutput } from './audioOutput';
import type { AudioRecorder } from './audioRecorder';
import type { Clipboard } from './clipboard';
import type { ClipFiles } from './clipFiles';
import type { Connectivity } from './connectivity';
import type { Haptics } from './haptics';
import type { Location } from './location';
import type { SecureStorage } from './secureStorage';
import type { ServerEvents } from './serverEvents';
import type { Sharing } from './sharing';
import type { SpeechFiles } from './speechFiles';
import type { SpeechRecognizer } from './speechRecognizer';
import type { KeyValueStorage } from './storage';

/** Everything outside the app's own code. An entry point creates these and passes them to `<App>`. */
export interface Services {
  audioOutput: AudioOutput;
  audioRecorder: AudioRecorder;
  clipboard: Clipboard;
  clipFiles: ClipFiles;
  connectivity: Connectivity;
  haptics: Haptics;
  httpClient: AxiosInstance;
  location: Location;
  secureStorage: SecureStorage;
  serverEvents: ServerEvents;
  sharing: Sharing;
  speechFiles: SpeechFiles;
  speechRecognizer: SpeechRecognizer;
  storage: KeyValueStorage;
}
