import type { ClipFiles } from '../../src/services/clipFiles';

/** The header of a mono, 8-bit, 8 kHz WAV file with `SAMPLE_COUNT` samples. */
const WAV_HEADER_BASE64 = 'UklGRmQfAABXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YUAfAAA=';
const SAMPLE_COUNT = 8000;
const SILENT_SAMPLE = 128;

function createSilentClip(): Blob {
  const header = Uint8Array.from(atob(WAV_HEADER_BASE64), (character) => character.charCodeAt(0));
  return new Blob([header, new Uint8Array(SAMPLE_COUNT).fill(SILENT_SAMPLE)], { type: 'audio/wav' });
}

export interface ClipFilesStandIn extends ClipFiles {
  recordingUris: Set<string>;
  audioKeys: Set<string>;
  /** Adds a recording of one second of silence, and returns its URI. */
  createRecording: () => string;
}

export function createClipFilesStandIn(): ClipFilesStandIn {
  const recordingUris = new Set<string>();
  const audioKeys = new Set<string>();
  let recordingCount = 0;
  return {
    recordingUris,
    audioKeys,
    createRecording: () => {
      const recordingUri = `recording-${++recordingCount}.wav`;
      recordingUris.add(recordingUri);
      return recordingUri;
    },
    deleteRecording: (recordingUri) => recordingUris.delete(recordingUri),
    retainRecording: (recordingUri) => {
      if (!recordingUris.delete(recordingUri)) return Promise.reject(new Error(`No file ${recordingUri}.`));
      audioKeys.add(recordingUri);
      return Promise.resolve(recordingUri);
    },
    getUploadPart: (audioKey) => (audioKeys.has(audioKey) ? createSilentClip() : null),
    deleteClip: (audioKey) => audioKeys.delete(audioKey),
    deleteAllExcept: (retainedKeys) => {
      recordingUris.clear();
      audioKeys.forEach((audioKey) => retainedKeys.includes(audioKey) || audioKeys.delete(audioKey));
    },
  };
}
