import type { AxiosInstance } from 'axios';

import type { components } from './generated/schema';

/** Short, because the device's engine can speak instead. */
const SPEECH_TIMEOUT_MS = 4000;

export type SpeechRequest = components['schemas']['SpeechRequest'];

export interface SpeechClip {
  audio: Uint8Array;
  lexiconVersion: string;
}

export async function requestSpeech(
  httpClient: AxiosInstance,
  request: SpeechRequest,
  signal: AbortSignal,
): Promise<SpeechClip> {
  const { data, headers } = await httpClient.post<ArrayBuffer>('/speak', request, {
    signal,
    responseType: 'arraybuffer',
    timeout: SPEECH_TIMEOUT_MS,
  });
  const lexiconVersion: unknown = headers['x-lexicon-version'];
  // A captive portal answers 200 with its own page, which must not be cached as a clip.
  if (typeof lexiconVersion !== 'string') throw new Error('The response of /speak has no X-Lexicon-Version.');
  return { audio: new Uint8Array(data), lexiconVersion };
}
