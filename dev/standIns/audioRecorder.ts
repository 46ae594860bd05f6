import type { AudioRecorder } from '../../src/services/audioRecorder';
import type { ClipFilesStandIn } from './clipFiles';

export function createAudioRecorderStandIn(clipFiles: ClipFilesStandIn) {
  const standIn: AudioRecorder & { isRecording: boolean; isFailing: boolean } = {
    isRecording: false,
    isFailing: false,
    startRecording: () => {
      if (standIn.isFailing) return Promise.reject(new Error('The recorder failed to start.'));
      standIn.isRecording = true;
      return Promise.resolve(() => {
        standIn.isRecording = false;
        return Promise.resolve(clipFiles.createRecording());
      });
    },
  };
  return standIn;
}
