import type { AxiosInstance } from 'axios';

import type { components } from './generated/schema';

export type Addressee = components['schemas']['Addressee'];
export type TranslationResult = components['schemas']['TranslationResponse'];

export async function requestTranslation(
  httpClient: AxiosInstance,
  request: components['schemas']['TranslationRequest'],
  signal: AbortSignal,
): Promise<TranslationResult> {
  const { data } = await httpClient.post<TranslationResult>('/translate', request, { signal });
  // A captive portal answers 200 with its own page.
  if (typeof data.targetText !== 'string') throw new Error('The response of /translate has no targetText.');
  return data;
}
