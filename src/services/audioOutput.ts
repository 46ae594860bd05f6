import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak, stop as stopSpeaking } from 'expo-speech';

export interface Voice {
  identifier: string;
  /** A BCP 47 tag, such as "pt-PT". */
  language: string;
}

export interface PlaybackOptions {
  rate: number;
  signal: AbortSignal;
}

interface SynthesisOptions extends PlaybackOptions {
  /** Has no region: Android replaces a tag such as "pt-PT" with the device's language. */
  language: 'en' | 'pt';
  /** An identifier from `listVoices`. Without it, the language's default voice speaks. */
  voice?: string;
}

/** `playFile` and `speakText` resolve when the sound ends or `signal` aborts, and reject if it fails. */
export interface AudioOutput {
  playFile: (uri: string, options: PlaybackOptions) => Promise<void>;
  speakText: (text: string, options: SynthesisOptions) => Promise<void>;
  listVoices: () => Promise<Voice[]>;
}

/** On iOS the recognizer leaves the session in record mode, and the mute switch silences it by default. */
function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
}

export const deviceAudioOutput: AudioOutput = {
  listVoices: getAvailableVoicesAsync,

  playFile: async (uri, { rate, signal }) => {
    await enterPlaybackMode();
    if (signal.aborted) return;
    // Otherwise iOS deactivates the session after `pause`, under the voice or recording that follows.
    const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    await new Promise<void>((resolve, reject) => {
      let hasStarted = false;
      signal.addEventListener('abort', () => resolve());
      player.addListener(
        'playbackStatusUpdate',
        ({ error, didJustFinish, playing, isBuffering, currentTime }) => {
          // A call, or unplugged headphones, pause the player without finishing it.
          const isInterrupted = hasStarted && !playing && !isBuffering;
          hasStarted ||= playing && currentTime > 0;
          if (error) reject(new Error(`Playback failed: ${error}`));
          else if (didJustFinish || isInterrupted) resolve();
        },
      );
      player.setPlaybackRate(rate);
      player.play();
    }).finally(() => {
      player.pause();
      player.release();
    });
  },

  speakText: async (text, { signal, ...options }) => {
    // The engine queues utterances, so an earlier one must end first.
    await Promise.all([enterPlaybackMode(), stopSpeaking()]);
    if (signal.aborted) return;
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve(stopSpeaking()));
      speak(text, { ...options, onDone: resolve, onStopped: resolve, onError: reject });
    });
  },
};
