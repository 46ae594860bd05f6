export type RecognitionFailure =
  | 'noSpeech'
  | 'denied'
  | 'unavailable'
  | 'languageUnavailable'
  | 'network'
  | 'busy'
  | 'interrupted'
  | 'unknown';

export interface RecognitionRequest {
  locale: string;
  /** Words that the recognizer should prefer. */
  contextualStrings: string[];
  /** Cancels the recognition. Its result still resolves, so that the caller can delete the recording. */
  signal: AbortSignal;
  onStart: () => void;
  /** `level` ranges from 0 to 1. */
  onLevel: (level: number) => void;
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
}

export interface RecognitionResult {
  /** May hold the words that preceded a failure. */
  transcript: string;
  failure: RecognitionFailure | null;
  /** Null where the recognizer cannot persist audio. */
  recordingUri: string | null;
}

/** The implementation has its own module, because importing expo-speech-recognition throws in Expo Go. */
export interface SpeechRecognizer {
  isAvailable: () => boolean;
  /** Prompts if the system still allows it, and resolves to whether the app may listen. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Resolves after a pause in the speech, a failure, `stop` or an abort. */
  recognize: (request: RecognitionRequest) => Promise<RecognitionResult>;
  /** Ends the recognition in progress with what was said so far. */
  stop: () => void;
}
