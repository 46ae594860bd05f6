import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Records a phrase again where the recognizer cannot persist audio, as on Android before 13. */
export interface AudioRecorder {
  /** Resolves once it records, to the function that stops it and resolves to the URI of the M4A file. */
  startRecording: () => Promise<() => Promise<string | null>>;
}

export const deviceAudioRecorder: AudioRecorder = {
  startRecording: async () => {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    const { android, ios, web, ...options } = RecordingPresets.HIGH_QUALITY;
    // Unlike `useAudioRecorder`, the constructor takes the platform's options at the top level.
    const recorder = new AudioModule.AudioRecorder({
      ...options,
      ...Platform.select<object>({ android, ios }),
      numberOfChannels: 1,
    });
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      recorder.release();
      throw error;
    }
    return async () => {
      try {
        await recorder.stop();
        return recorder.uri;
      } finally {
        recorder.release();
      }
    };
  },
};
