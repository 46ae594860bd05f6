import type { AudioOutput, PlaybackOptions, Voice } from '../../src/services/audioOutput';

interface Sound {
  /** The URI of a file, or the text given to the speech engine. */
  content: string;
  rate: number;
  language?: string;
  voice?: string;
  isPlaying: boolean;
  finish: () => void;
  fail: () => void;
}

interface AudioOutputStandIn extends AudioOutput {
  voices: Voice[];
  sounds: Sound[];
}

/** Makes no sound. Each of `sounds` plays until it is aborted, or its `finish` or `fail` is called. */
export function createAudioOutputStandIn(): AudioOutputStandIn {
  function startSound(content: string, { signal, ...options }: PlaybackOptions): Promise<void> {
    return new Promise((resolve, reject) => {
      const sound: Sound = {
        ...options,
        content,
        isPlaying: true,
        finish: () => {
          sound.isPlaying = false;
          resolve();
        },
        fail: () => {
          sound.isPlaying = false;
          reject(new Error('Playback failed.'));
        },
      };
      standIn.sounds.push(sound);
      signal.addEventListener('abort', sound.finish);
    });
  }

  const standIn: AudioOutputStandIn = {
    voices: [{ identifier: 'joana', language: 'pt-PT' }],
    sounds: [],
    listVoices: () => Promise.resolve(standIn.voices),
    playFile: startSound,
    speakText: startSound,
  };
  return standIn;
}
