import type { AxiosInstance } from 'axios';

import type { components } from './generated/schema';
import { createAuthorizationHeader } from './install';

type Schemas = components['schemas'];

/** With `accessToken`, the install's own fixes apply. */
export async function requestCorrection(
  httpClient: AxiosInstance,
  request: Schemas['CorrectionRequest'],
  { signal, accessToken }: { signal: AbortSignal; accessToken?: string },
): Promise<string> {
  const headers = accessToken ? createAuthorizationHeader(accessToken) : {};
  const { data } = await httpClient.post<Schemas['CorrectionResponse']>('/correct', request, {
    signal,
    headers,
  });
  if (!data.aiTranscript) throw new Error('The response of /correct has no aiTranscript.');
  return data.aiTranscript;
}
