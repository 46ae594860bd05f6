import type {
  RecognitionFailure,
  RecognitionRequest,
  SpeechRecognizer,
} from '../../src/services/speechRecognizer';
import type { ClipFilesStandIn } from './clipFiles';

const INITIAL_LEVEL_COUNT = 40;

interface SpeechRecognizerStandIn extends SpeechRecognizer {
  isInstalled: boolean;
  isPermitted: boolean;
  canPersistAudio: boolean;
  /** What the next recognition hears, by locale. */
  transcripts: Record<string, string>;
  /** Keeps the waveform moving at this interval. */
  levelIntervalMs: number | null;
  requests: RecognitionRequest[];
  isListening: boolean;
  settingsOpenCount: number;
  /** Ends the recognition in progress. */
  fail: (failure: RecognitionFailure) => void;
}

/** A repeatable sequence that rises and falls like syllables. */
const getLevel = (index: number) => Math.abs(Math.sin(index * 0.19) * (0.65 + 0.35 * Math.sin(index * 2.3)));

export function createSpeechRecognizerStandIn(clipFiles: ClipFilesStandIn): SpeechRecognizerStandIn {
  let finishRecognition: ((failure: RecognitionFailure | null) => void) | undefined;

  const standIn: SpeechRecognizerStandIn = {
    isInstalled: true,
    isPermitted: true,
    canPersistAudio: true,
    transcripts: { 'en-US': 'Good morning', 'pt-PT': 'um cre bai casa' },
    levelIntervalMs: null,
    requests: [],
    isListening: false,
    settingsOpenCount: 0,
    isAvailable: () => standIn.isInstalled,
    requestPermission: () => Promise.resolve(standIn.isPermitted),
    openSettings: () => Promise.resolve(void standIn.settingsOpenCount++),
    stop: () => finishRecognition?.(null),
    fail: (failure) => finishRecognition?.(failure),
    recognize: (request) =>
      new Promise((resolve) => {
        const transcript = standIn.transcripts[request.locale] ?? '';
        let levelCount = 0;
        const emitLevel = () => request.onLevel(getLevel(levelCount++));
        const timer = standIn.levelIntervalMs ? setInterval(emitLevel, standIn.levelIntervalMs) : undefined;

        finishRecognition = (failure) => {
          finishRecognition = undefined;
          clearInterval(timer);
          standIn.isListening = false;
          const recordingUri = standIn.canPersistAudio ? clipFiles.createRecording() : null;
          resolve({ transcript, failure, recordingUri });
        };
        request.signal.addEventListener('abort', standIn.stop);
        standIn.requests.push(request);
        standIn.isListening = true;
        request.onStart();
        while (levelCount < INITIAL_LEVEL_COUNT) emitLevel();
        request.onTranscript(transcript);
      }),
  };
  return standIn;
}
